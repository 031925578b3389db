import assert from 'node:assert/strict';
import { test } from 'node:test';
import { control, sees, shown, startBrowserTest, tap } from '../support/browser.js';
import { keptOnDevice } from '../support/deviceStorage.js';

const { server, openApp } = await startBrowserTest();

const HOME = "Start when you're ready";
const BROKEN = "This didn't load";

const isApi = url => !url.pathname.startsWith('/app/');
const leaveUnanswered = () => {};

test('a returning user sees Home before any reply, and a wrong device clock is still corrected', async t => {
  const [client, psychologist] = await Promise.all([
    server.addClient(),
    server.addPsychologist({ displayName: 'Ana Serra' }),
  ]);
  await server.addSession({ client, psychologist, startsAt: '2027-02-01T08:05:00Z' });
  const page = await openApp(t, { as: client });
  await sees(page, 'Ana Serra');
  await keptOnDevice(page, ['"upcoming"', 'server-lead']);

  await page.route(isApi, leaveUnanswered);
  await page.routeWebSocket(isApi, leaveUnanswered);
  await page.reload();
  await sees(page, 'Ana Serra');
  // Only by the server's clock is the session about to start.
  await page.getByRole('button', { name: /^Join/, disabled: false }).waitFor();
  assert.equal(await shown(page, "You're offline").count(), 0);
});

test('a screen whose file cannot be fetched offline leaves the rest working, and opens later', async t => {
  const page = await openApp(t, { as: await server.addClient() });
  await sees(page, HOME);
  await page.context().setOffline(true);
  await tap(page, 'Profile', 'tab');
  await sees(page, BROKEN);
  await tap(page, 'Try again');
  await sees(page.getByRole('status'), "You're offline");
  await tap(page, 'Home', 'tab');
  await sees(page, HOME);

  await page.context().setOffline(false);
  await tap(page, 'Profile', 'tab');
  await tap(page, 'Try again');
  await control(page, 'Sign out').waitFor();
});

test('a dictionary that did not arrive is apologised for in words, and fetched again', async t => {
  const page = await openApp(t, { as: await server.addClient() });
  await sees(page, HOME);
  await page.route('**/assets/start-*.js', route => route.fulfill({ status: 404 }));
  await page.reload();
  await sees(page, 'Something went wrong');

  await page.unrouteAll();
  await tap(page, 'Try again');
  await sees(page, HOME);
});

test('the skeleton pulses without rendering, which would starve its screen on a slow device', async t => {
  const page = await openApp(t, { as: await server.addClient(), reducedMotion: 'no-preference' });
  await sees(page, HOME);
  await page.route('**/assets/Profile-*.js', leaveUnanswered);
  await tap(page, 'Profile', 'tab');
  const skeleton = control(page, 'Loading', 'progressbar');
  assert.equal(await skeleton.evaluate(element => element.getAnimations().length), 1);
  assert.equal(await skeleton.getAttribute('style'), null);
});
