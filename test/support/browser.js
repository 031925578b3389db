import assert from 'node:assert/strict';
import { after } from 'node:test';
import { launchChromium } from '../../dev/chromium.js';
import { startTestServer } from './testServer.js';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

/** A server and a Chromium for one test file, closed when it ends. */
export const startBrowserTest = async serverOptions => {
  const [server, browser] = await Promise.all([startTestServer(serverOptions), launchChromium()]);
  after(async () => {
    await browser.close();
    await server.close();
  });

  /**
   * Opens the app on a new device, signed in `as` a person or signed out. Other options are
   * Playwright's for a context. An uncaught error in the page fails the test `t`.
   */
  const openApp = async (
    t,
    { as: person, path = '', url = server.url, initScript, ...options } = {},
  ) => {
    const context = await browser.newContext({
      viewport: PHONE,
      locale: 'en-GB',
      timezoneId: person?.timeZone ?? 'UTC',
      reducedMotion: 'reduce',
      serviceWorkers: 'block',
      ...options,
    });
    const uncaught = [];
    context.on('weberror', failure => uncaught.push(failure.error().stack));
    t.after(async () => {
      await context.close();
      assert.deepEqual(uncaught, []);
    });
    if (initScript) await context.addInitScript(initScript);
    const page = await context.newPage();
    const address = new URL(`/app/${path}`, url);
    if (person) address.searchParams.set('as', person.email);
    await page.goto(address.href);
    return page;
  };

  return { server, browser, openApp };
};

const named = name => ({ name, exact: typeof name === 'string' });

/** `scope` is a page or a locator. Screens behind the current one are ignored. */
export const control = (scope, name, role = 'button') => scope.getByRole(role, named(name));
export const tap = (scope, name, role) => control(scope, name, role).click();
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const type = (scope, label, text) => field(scope, label).fill(text);
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });
export const sees = (scope, text) => shown(scope, text).first().waitFor();
export const stopsSeeing = (scope, text) =>
  shown(scope, text).first().waitFor({ state: 'detached' });
export const sheet = page => page.getByRole('dialog');
