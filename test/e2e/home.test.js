import assert from 'node:assert/strict';
import { test } from 'node:test';
import { control, sees, shown, startBrowserTest } from '../support/browser.js';

const { server, openApp } = await startBrowserTest();

test('acceptance check 1: a new client is invited to find a psychologist', async t => {
  const page = await openApp(t, { as: await server.addClient() });
  await sees(page, "Start when you're ready");
  assert.equal(await control(page, 'Find a psychologist').count(), 1);
  assert.equal(await shown(page, 'Your next session').count(), 0);
});
