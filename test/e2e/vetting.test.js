import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plainPicture, sendApplication } from '../support/applications.js';
import {
  control,
  DESKTOP,
  field,
  sees,
  sheet,
  startBrowserTest,
  tap,
  type,
} from '../support/browser.js';
import { ok } from '../support/httpClient.js';

const { server, openApp } = await startBrowserTest();
const reviewer = await server.addReviewer();
const picture = await plainPicture().png().toBuffer();

const addApplicant = displayName => server.addClient({ role: 'psychologist', displayName });
const applicationOf = psychologist => ok(psychologist.get('/me/application'));

const attach = async (page, label, buffer) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, label)]);
  await chooser.setFiles({ name: 'scan.png', mimeType: 'image/png', buffer });
};

const decide = async (desk, decision, reason) => {
  await tap(desk, decision);
  if (reason) await type(desk, 'Reason', reason);
  await tap(sheet(desk), decision);
};

test('a psychologist applies, is rejected with a reason and applies again', async t => {
  const applicant = await addApplicant('Inês Duarte');
  const page = await openApp(t, { as: applicant, path: 'application' });
  await type(page, 'Registration number', 'OPP 4455');
  await type(page, 'Bio', 'I work with grief.');
  await tap(page, 'Grief', 'checkbox');
  await tap(page, 'Gestalt', 'radio');
  await type(page, 'Price per session (USD)', '120,50');
  await tap(page, 'Send application');
  await sees(page, 'Please choose a file.');

  await attach(page, /^Photo/, picture);
  await attach(page, /^Credential/, Buffer.from('Not a picture'));
  await tap(page, 'Send application');
  await sees(page, "This isn't a PDF, JPEG or PNG file.");
  assert.equal(await field(page, 'Bio').inputValue(), 'I work with grief.');

  await attach(page, /^Credential/, picture);
  await tap(page, 'Send application');
  await control(page, 'See your application').waitFor();
  assert.equal((await applicationOf(applicant)).priceCents, 12050);

  const desk = await openApp(t, { as: reviewer, viewport: DESKTOP });
  await tap(desk, /Inês Duarte/);
  await control(desk, 'Credential', 'img').waitFor();
  await decide(desk, 'Reject', 'The number is cut off.');
  await sees(desk, 'Nothing is waiting for review');

  await page.reload();
  await sees(page, 'Reason: The number is cut off.');
  await tap(page, 'Apply again');
  await type(page, 'Registration number', 'OPP 44556');
  await tap(page, 'Apply again');
  await control(page, 'See your application').waitFor();
  assert.equal((await applicationOf(applicant)).registrationNumber, 'OPP 44556');
});

test('a reviewer sees a late edit before approving, then suspends and reinstates', async t => {
  const applicant = await addApplicant('Rui Matos');
  await ok(sendApplication(applicant, { credential: picture, photo: picture }));
  const desk = await openApp(t, { as: reviewer, viewport: DESKTOP });
  await tap(desk, /Rui Matos/);
  await control(desk, 'Approve').waitFor();

  await ok(sendApplication(applicant, { registrationNumber: 'LATE-9' }));
  await decide(desk, 'Approve');
  await sees(desk, 'This application changed after you opened it');
  await sees(desk, 'LATE-9');
  assert.equal((await applicationOf(applicant)).status, 'pending');
  await decide(desk, 'Approve');

  await tap(desk, 'Approved', 'tab');
  await tap(desk, /Rui Matos/);
  await decide(desk, 'Suspend', 'Licence lapsed.');

  await tap(desk, 'Suspended', 'tab');
  await tap(desk, /Rui Matos/);
  await sees(desk, 'Licence lapsed.');
  await decide(desk, 'Reinstate');
  await sees(desk, 'Nobody is suspended');
  assert.equal((await applicationOf(applicant)).status, 'approved');
});
