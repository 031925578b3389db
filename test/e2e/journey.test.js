import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bothFiles } from '../support/applications.js';
import { DESKTOP, sees, sheet, startBrowserTest, tap, type } from '../support/browser.js';
import { ok } from '../support/httpClient.js';
import { february } from '../support/scheduling.js';
import { enterMailedCode, signUp } from '../support/signUp.js';
import { RELEASE_BUILD } from '../support/testServer.js';

const { server, openApp } = await startBrowserTest({ browserAppDirectory: RELEASE_BUILD });

const attach = async (page, label, file) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, label)]);
  await chooser.setFiles(file);
};

const apply = async page => {
  const { credential, photo } = await bothFiles();
  await tap(page, 'Start your application');
  await type(page, 'Registration number', 'CRP 06/123456');
  await attach(page, /Credential/, {
    name: 'licence.pdf',
    mimeType: 'application/pdf',
    buffer: credential,
  });
  await attach(page, /Photo/, { name: 'me.png', mimeType: 'image/png', buffer: photo });
  await type(page, 'Bio', 'I work with adults who worry.');
  await tap(page, 'Anxiety', 'checkbox');
  await tap(page, /CBT/, 'radio');
  await tap(page, 'Portuguese', 'checkbox');
  await type(page, /^Price per session/, '120,50');
  await tap(page, 'Send application');
  await sees(page, 'Your application is pending');
};

const approve = async (page, email) => {
  await tap(page, 'Sign in');
  await tap(page, /code/i, 'tab');
  await type(page, 'E-mail', email);
  await enterMailedCode(server, page, email);
  await tap(page, /José Amaral/);
  await tap(page, 'Approve');
  await tap(sheet(page), 'Approve');
  await sees(page, "We've told José Amaral");
};

const setHours = async page => {
  await tap(page, 'Set my hours');
  await tap(page, 'Thursday: add hours');
  await type(page, 'Thursday: from', '9:00');
  await tap(page, 'Thursday: copy to other days');
  await tap(sheet(page), 'Friday', 'checkbox');
  await tap(sheet(page), 'Copy hours');
  await tap(page, 'Save changes');
  await sees(page, 'Your availability is saved.');
};

const findAndBook = async page => {
  await tap(page, 'Find a psychologist');
  await type(page, 'Name or keyword', 'jose');
  await tap(page, /José Amaral/);
  await sees(page, '$120.50');
  // 09:00 in São Paulo.
  await tap(page, '13:00');
  await sees(page, '13:00 – 13:50');
  await page.goBack();
  await tap(page, '14:00');
  await tap(page, 'Confirm booking');
  await sees(page, 'Thursday, 4 February, 14:00');
};

const rescheduleAndCancel = async page => {
  await tap(page, 'Reschedule');
  await tap(page, /^Friday, 5 February/, 'radio');
  await tap(page, '15:00');
  await tap(sheet(page), 'Move session');
  await sees(page, 'Your session was moved.');
  await page.reload();
  await sees(page, 'Friday, 5 February, 15:00');
  await tap(page, 'Cancel');
  await type(sheet(page), 'Reason', 'Something came up.');
  await tap(sheet(page), 'Cancel session');
  await sees(page, 'You have no session booked.');
};

test('on the release build: apply, approve, set hours, find, book, reschedule and cancel', async t => {
  const practice = await openApp(t, { timezoneId: 'America/Sao_Paulo' });
  await signUp(server, practice, {
    email: 'jose@example.test',
    role: 'psychologist',
    displayName: 'José Amaral',
  });
  await apply(practice);
  await approve(await openApp(t, { viewport: DESKTOP }), (await server.addReviewer()).email);
  await setHours(practice);

  const phone = await openApp(t, { timezoneId: 'Europe/Berlin' });
  await signUp(server, phone, { email: 'ana@example.test' });
  await findAndBook(phone);
  await rescheduleAndCancel(phone);

  const { items } = await ok((await server.signIn('jose@example.test')).get('/appointments'));
  assert.deepEqual(
    items.map(({ startsAt, status, priceCents }) => [startsAt, status, priceCents]),
    [
      [february(4, '13:00'), 'cancelled_client', 12050],
      [february(5, '14:00'), 'cancelled_client', 12050],
    ],
  );
});
