import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { control, sees, shown, startBrowserTest, tap, type } from '../support/browser.js';
import { ok } from '../support/httpClient.js';
import { addFullRecords } from '../support/privacy/fullRecords.js';
import { enterMailedCode } from '../support/signUp.js';

const { server, openApp } = await startBrowserTest();

// Runs in the page.
const storedKeys = async () => {
  const resultOf = request => new Promise(done => (request.onsuccess = () => done(request.result)));
  const keys = Object.keys(localStorage);
  for (const { name } of await indexedDB.databases()) {
    const database = await resultOf(indexedDB.open(name));
    for (const store of database.objectStoreNames) {
      keys.push(...(await resultOf(database.transaction(store).objectStore(store).getAllKeys())));
    }
  }
  return keys.join();
};

test('acceptance check 12: after a deletion, sign-in finds no profile, mood or results', async t => {
  const { client, reviewer, words } = await addFullRecords(server);
  const page = await openApp(t, { as: client, path: 'profile' });
  await tap(page, 'Request data deletion');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, /Everything we hold/),
  ]);
  const copy = JSON.parse(await readFile(await download.path()));
  assert.equal(copy.moodEntries[0].note, words.moodNote);

  for (const withdraws of [true, false]) {
    await tap(page, 'Request deletion');
    await tap(page, 'Yes, delete my data');
    await sees(page, 'erased by 1 March 2027');
    if (withdraws) await tap(page, 'Withdraw my request');
  }
  assert.ok((await page.evaluate(storedKeys)).includes(client.id));

  const desk = await openApp(t, { as: reviewer, path: 'deletions' });
  await sees(desk, /2[89] days left/);
  await tap(control(desk, words.clientName, 'group'), 'Complete');
  await tap(desk, 'Erase for good');
  await sees(desk, 'No requests are waiting');
  await tap(desk, 'Dismiss');
  await tap(desk, 'Staff record');
  await sees(desk, 'Account erased');
  assert.equal(await shown(desk, words.clientName).count(), 0);

  // The open app learns of the erasure by itself.
  await tap(page, 'Sign in');
  await tap(page, 'With a code', 'tab');
  await type(page, 'E-mail', client.email);
  await enterMailedCode(server, page, client.email);
  await sees(page, 'What brings you here?');
  assert.ok(!(await page.evaluate(storedKeys)).includes(client.id));

  const returning = await server.signIn(client.email);
  await ok(returning.post('/me', { ...copy.profile, consent: true }));
  assert.deepEqual((await ok(returning.get('/mood'))).items, []);
  assert.deepEqual((await ok(returning.get('/assessments/results'))).items, []);
});

const PIN = '2749';

const enterPin = async (page, title, pin) => {
  await page.locator(':focus', { hasText: title }).waitFor();
  await page.keyboard.type(pin);
};

const openWithLock = async t => {
  const client = await server.addClient({ displayName: 'Marisol', timeZone: 'America/Sao_Paulo' });
  const page = await openApp(t, { as: client, path: 'privacy/lock' });
  await tap(page, 'Turn on app lock');
  await enterPin(page, 'Choose a PIN', PIN);
  await enterPin(page, 'Type it once more', PIN);
  await sees(page, 'App lock is on');
  return page;
};

// Runs in the page before the app, and notes all text that is ever laid out.
const noteShownText = () => {
  window.everShown = '';
  new MutationObserver(() => (window.everShown += document.body?.innerText)).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
  });
};

test('a new tab shows only the lock and crisis help, and locking one tab locks all', async t => {
  const first = await openWithLock(t);
  const second = await first.context().newPage();
  await second.addInitScript(noteShownText);
  await second.goto(`${server.url}/app/profile`);
  await second.getByText('Marisol').waitFor({ state: 'attached' });
  await tap(second, 'Get help now');
  await sees(second, '188');
  await tap(second, 'Back');
  assert.doesNotMatch(await second.evaluate('everShown'), /Marisol|Sessions/);

  await enterPin(second, 'Enter your PIN', PIN);
  await sees(second, 'Marisol');
  assert.match(await second.evaluate('everShown'), /Marisol/);

  await tap(first, 'Lock now');
  await tap(second, 'Forgot your PIN?');
  await tap(second, 'Sign out');
  for (const page of [first, second]) await control(page, 'Create an account').waitFor();
});

test('turning the lock off takes the PIN', async t => {
  const page = await openWithLock(t);
  await tap(page, 'Turn off app lock');
  await enterPin(page, 'Enter your current PIN', '1111');
  await sees(page, '4 tries left');
  await enterPin(page, 'Enter your current PIN', PIN);
  await control(page, 'Turn on app lock').waitFor();
  await page.reload();
  await control(page, 'Turn on app lock').waitFor();
});
