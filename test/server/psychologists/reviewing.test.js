import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { bothFiles, pdfSaying, PROFILE, sendApplication } from '../../support/applications.js';
import { ok, refused } from '../../support/httpClient.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const [reviewer, client, files] = await Promise.all([
  server.addReviewer(),
  server.addClient(),
  bothFiles(),
]);
after(server.close);

const decide = ({ id }, decision, body) =>
  reviewer.post(`/review/applications/${id}/${decision}`, body);
const publicProfile = ({ id }) => client.get(`/psychologists/${id}`);

const addPending = async details => {
  const applicant = await server.addClient({ ...details, role: 'psychologist' });
  await ok(sendApplication(applicant, files));
  return applicant;
};

const addApproved = async details => {
  const psychologist = await addPending(details);
  await ok(decide(psychologist, 'approve'));
  return psychologist;
};

const namesIn = async (queue, q) => {
  const { items } = await ok(
    reviewer.get(`/review/applications?${new URLSearchParams({ queue, q })}`),
  );
  return items.map(item => item.displayName);
};

const noticesOf = async psychologist =>
  (await ok(psychologist.get('/notifications'))).items.map(notice => notice.kind).sort();

const recordOf = async ({ id }) => {
  const rows = await server.db.many(sql`
    SELECT action FROM staff_actions WHERE subject_id = ${id} AND reviewer_id = ${reviewer.id}`);
  return rows.map(row => row.action).sort();
};

test('approval lists the psychologist, tells them and goes on record with the view', async () => {
  const applicant = await addPending();
  const { credentialFileUrl, version } = await ok(
    reviewer.get(`/review/applications/${applicant.id}`),
  );
  await ok(reviewer.get(credentialFileUrl));
  await ok(applicant.get(credentialFileUrl));
  await ok(decide(applicant, 'approve', { version }));

  assert.equal((await ok(publicProfile(applicant))).priceCents, PROFILE.priceCents);
  assert.deepEqual(await noticesOf(applicant), ['application_approved']);
  assert.deepEqual(await recordOf(applicant), ['application_approved', 'credential_viewed']);
});

test('a rejection needs a reason, and the psychologist can apply again', async () => {
  const applicant = await addPending();
  const { fields } = await refused(
    decide(applicant, 'reject', { reason: ' ' }),
    400,
    'invalid_input',
  );
  assert.deepEqual(fields, { reason: 'required' });

  await ok(decide(applicant, 'reject', { reason: 'The scan is cut off.' }));
  const rejected = await ok(applicant.get('/me/application'));
  assert.deepEqual(
    [rejected.status, rejected.rejectionReason],
    ['rejected', 'The scan is cut off.'],
  );
  assert.deepEqual(await noticesOf(applicant), ['application_rejected']);

  const again = await ok(sendApplication(applicant, { credential: pdfSaying('Whole') }));
  assert.deepEqual([again.status, again.rejectionReason], ['pending', null]);
});

test('a reviewer cannot approve a version that they have not seen', async () => {
  const applicant = await addPending();
  const edits = [
    () => sendApplication(applicant, { registrationNumber: 'Another' }),
    () => applicant.patch('/me', { displayName: 'Another Name' }),
  ];
  for (const edit of edits) {
    const { version } = await ok(reviewer.get(`/review/applications/${applicant.id}`));
    await ok(edit());
    await refused(decide(applicant, 'approve', { version }), 409, 'application_changed');
  }
  await refused(publicProfile(applicant), 404, 'not_found');
});

test('each state takes only its own decisions', async () => {
  const closedDecisions = {
    pending: ['suspend', 'reinstate'],
    approved: ['approve', 'reject', 'reinstate'],
    rejected: ['approve', 'reject', 'suspend', 'reinstate'],
    suspended: ['approve', 'reject', 'suspend'],
  };
  for (const [status, decisions] of Object.entries(closedDecisions)) {
    const psychologist = await server.addPsychologist({ status });
    for (const decision of decisions) {
      await refused(decide(psychologist, decision, { reason: 'Why' }), 409, 'decision_not_open');
    }
  }
  await refused(decide({ id: randomUUID() }, 'approve'), 404, 'not_found');
});

test('only a reviewer decides', async () => {
  const applicant = await addPending();
  await refused(applicant.post(`/review/applications/${applicant.id}/approve`), 403, 'forbidden');
});

test('of two decisions made at once, one stands', async () => {
  const applicant = await addPending();
  const answers = await Promise.all([
    decide(applicant, 'approve'),
    decide(applicant, 'reject', { reason: 'No' }),
  ]);
  assert.deepEqual(answers.map(answer => answer.status).sort(), [200, 409]);
  assert.equal((await recordOf(applicant)).length, 1);
});

test('a new number waits for review while the rest of an edit shows at once', async () => {
  const psychologist = await addApproved({ displayName: 'Rita Revised' });
  const credential = pdfSaying('Renewed');
  await ok(sendApplication(psychologist, { registrationNumber: 'NEW-2', credential }));
  await ok(sendApplication(psychologist, { registrationNumber: 'NEW-2', bio: 'New words.' }));

  const meanwhile = await ok(publicProfile(psychologist));
  assert.deepEqual(
    [meanwhile.registrationNumber, meanwhile.bio],
    [PROFILE.registrationNumber, 'New words.'],
  );
  assert.deepEqual(await namesIn('waiting', 'new-2'), ['Rita Revised']);

  const { credentialFileUrl } = await ok(decide(psychologist, 'approve'));
  assert.equal((await ok(publicProfile(psychologist))).registrationNumber, 'NEW-2');
  assert.deepEqual(await ok(psychologist.get(credentialFileUrl)), credential);
  assert.deepEqual(await namesIn('waiting', 'rita'), []);
  assert.deepEqual(await noticesOf(psychologist), ['application_approved', 'revision_approved']);
});

test('a rejected revision is dropped and leaves the approved profile live', async () => {
  const psychologist = await addApproved();
  const { revision } = await ok(
    sendApplication(psychologist, { credential: pdfSaying('Blurred') }),
  );
  const decided = await ok(decide(psychologist, 'reject', { reason: 'Unreadable' }));

  assert.deepEqual(
    [decided.status, decided.revision, decided.rejectionReason],
    ['approved', null, 'Unreadable'],
  );
  assert.deepEqual(await ok(psychologist.get(decided.credentialFileUrl)), files.credential);
  await refused(psychologist.get(revision.credentialFileUrl), 404, 'not_found');
  assert.deepEqual(await recordOf(psychologist), ['application_approved', 'revision_rejected']);
});

test('putting the approved number back withdraws its revision', async () => {
  const psychologist = await addApproved();
  await ok(sendApplication(psychologist, { registrationNumber: 'Typo' }));
  assert.equal((await ok(sendApplication(psychologist))).revision, null);
});

test('suspension cancels future sessions without telling clients why, and can be lifted', async () => {
  const psychologist = await server.addPsychologist();
  const slot = { psychologistId: psychologist.id, startsAt: '2027-02-02T09:00:00.000Z' };
  const { id } = await ok(client.post('/appointments', slot));

  await ok(decide(psychologist, 'suspend', { reason: 'Licence lapsed' }));
  const session = await ok(client.get(`/appointments/${id}`));
  assert.deepEqual([session.status, session.cancelReason], ['cancelled_psychologist', null]);
  assert.deepEqual(await noticesOf(client), ['booked', 'cancelled']);
  await refused(publicProfile(psychologist), 404, 'not_found');
  assert.equal((await ok(psychologist.get('/me/application'))).suspensionReason, 'Licence lapsed');

  await ok(decide(psychologist, 'reinstate'));
  assert.equal((await ok(publicProfile(psychologist))).nextFreeAt, slot.startsAt);
  assert.deepEqual(await recordOf(psychologist), [
    'psychologist_reinstated',
    'psychologist_suspended',
  ]);
});

test('neither applying again nor an approved revision lifts a suspension', async () => {
  const psychologist = await addApproved();
  await ok(decide(psychologist, 'suspend', { reason: 'A complaint' }));
  assert.equal((await ok(sendApplication(psychologist, files))).status, 'suspended');
  assert.equal((await ok(decide(psychologist, 'approve'))).status, 'suspended');
});

test('queues hold the oldest first, and an edit keeps its place', async () => {
  const first = await addPending({ displayName: 'Zoé Fila' });
  await server.moveClock('2027-02-01T09:00:00.000Z');
  const second = await addPending({ displayName: 'Abel Fila' });
  await server.moveClock('2027-02-01T10:00:00.000Z');
  await ok(sendApplication(first, { bio: 'Better words.' }));
  assert.deepEqual(await namesIn('waiting', 'fila'), ['Zoé Fila', 'Abel Fila']);

  await ok(decide(second, 'reject', { reason: 'No' }));
  assert.deepEqual(await namesIn('waiting', 'fila'), ['Zoé Fila']);
  assert.deepEqual(await namesIn('rejected', 'fila'), ['Abel Fila']);
});

test('a long queue continues on a second page', async () => {
  await Promise.all(
    Array.from({ length: 21 }, () =>
      server.addPsychologist({ displayName: 'Paged', status: 'pending' }),
    ),
  );
  const first = await ok(reviewer.get('/review/applications?q=paged'));
  const second = await ok(reviewer.get(`/review/applications?q=paged&after=${first.next}`));
  assert.equal(new Set([...first.items, ...second.items].map(item => item.id)).size, 21);
  assert.deepEqual([second.items.length, second.next], [1, null]);
});
