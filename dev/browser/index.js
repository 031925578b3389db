import { installPorts } from '../../src/ports/index.js';
import { beginSignIn, restoreSignIn } from '../../src/store/account.js';
import { openBrowserApp } from '../../web/openBrowserApp.jsx';
import { browserPorts } from '../../web/ports.js';

// /app/?as=client@alento.test opens the app signed in with that address.
const signInFromAddress = async () => {
  const address = new URL(location.href);
  const email = address.searchParams.get('as');
  if (!email) return;
  const answer = await fetch('/dev/sign-in', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email }),
  });
  if (!answer.ok) throw new Error(await answer.text());
  installPorts(browserPorts);
  await restoreSignIn();
  await beginSignIn(await answer.json());
  address.searchParams.delete('as');
  history.replaceState(null, '', address);
};

// After a rebuild, a reload fetches a new service worker; show what it brought at once.
if (navigator.serviceWorker.controller) {
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
}

signInFromAddress().then(() => openBrowserApp(browserPorts));
