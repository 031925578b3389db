// Runs in the service worker. A tap goes to an open tab of the app, or else opens the inbox.
const openApp = async data => {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow('inbox');
  tab.postMessage({ type: 'notification-tap', data });
  return tab.focus();
};

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data));
});
