// Runs in the service worker. A tap goes to a tab of the app, which is opened if there is none.
const openApp = async data => {
  const [openTab] = await self.clients.matchAll({ type: 'window' });
  // Some browsers open the tab without handing it over. The inbox then shows the notice.
  const tab = openTab ?? (await self.clients.openWindow('inbox'));
  tab?.postMessage({ type: 'notification-tap', data });
  await openTab?.focus();
};

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data));
});
