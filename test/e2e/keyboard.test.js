import assert from 'node:assert/strict';
import { test } from 'node:test';
import { axeFindings, layoutFindings } from '../support/accessibility.js';
import { control, DESKTOP, field, sees, sheet, startBrowserTest } from '../support/browser.js';
import { february, upcomingOf } from '../support/scheduling.js';

const { server, openApp } = await startBrowserTest();
const psychologist = await server.addPsychologist();

const MOST_TABS = 60;
const holdsFocus = target => target.evaluate(node => node.contains(document.activeElement));

const tabTo = async (page, target) => {
  for (let presses = 0; !(await holdsFocus(target)); presses += 1) {
    assert.ok(presses < MOST_TABS, `The keyboard never reached ${target}`);
    await page.keyboard.press('Tab');
  }
};

const press = async (page, name, role, key = 'Enter') => {
  await tabTo(page, control(page, name, role));
  await page.keyboard.press(key);
};

test('a session can be booked by keyboard alone, and the result is announced', async t => {
  const client = await server.addClient();
  const page = await openApp(t, { as: client, viewport: DESKTOP });
  await press(page, 'Find', 'tab');
  await press(page, /Helena Prado/);
  await press(page, /^Friday, 5 February/, 'radio', 'Space');
  await press(page, '11:00');
  await tabTo(page, field(page, 'Note for the psychologist'));
  await page.keyboard.type('By keyboard');
  await press(page, 'Confirm booking');
  await sees(page.getByRole('status'), 'Your session is booked.');
  const [{ startsAt, clientNote }] = await upcomingOf(client);
  assert.deepEqual([startsAt, clientNote], [february(5, '11:00'), 'By keyboard']);
});

test('a sheet takes the focus, holds it, and gives it back', async t => {
  const client = await server.addClient();
  await server.addSession({ client, psychologist, startsAt: february(4, '10:00') });
  const page = await openApp(t, { as: client, path: 'sessions' });
  await press(page, 'Cancel');
  for (const key of [...Array(7).fill('Tab'), ...Array(7).fill('Shift+Tab')]) {
    assert.ok(await holdsFocus(sheet(page)));
    await page.keyboard.press(key);
  }
  assert.deepEqual(await axeFindings(page), []);
  await page.keyboard.press('Escape');
  await control(page, 'Cancel').and(page.locator(':focus')).waitFor();
});

test('a room can be joined and muted by keyboard alone, and passes axe', async t => {
  const client = await server.addClient();
  await server.addSession({ client, psychologist, startsAt: february(1, '08:05') });
  const page = await openApp(t, { as: client, permissions: ['camera', 'microphone'] });
  await press(page, 'Join');
  await press(page, 'Join now');
  await control(page, 'Leave').waitFor();
  await press(page, 'Mute');
  await control(page, 'Unmute').waitFor();
  assert.deepEqual([...(await axeFindings(page)), ...(await layoutFindings(page))], []);
});
