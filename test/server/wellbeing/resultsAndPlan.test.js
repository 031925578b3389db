import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { personalData } from '../../../server/wellbeing/personalData.js';
import { ok, refused } from '../../support/httpClient.js';
import { START, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

const RESULTS = '/assessments/results';
const TWELVE = { definitionId: 'depression9', answers: [2, 2, 2, 2, 1, 1, 1, 1, 0] };
const PLAN = {
  warningSigns: 'I stop answering.',
  whatHelps: 'A walk.',
  contacts: [{ name: 'Marta', phone: '+44 7700 900123' }],
};
const CHECK_IN = {
  id: randomUUID(),
  date: '2027-02-01',
  score: 2,
  tags: ['lonely'],
  note: 'Rainy',
};

const addClientWithRecords = async () => {
  const client = await server.addClient();
  const entry = await ok(client.put('/mood', CHECK_IN));
  const result = await ok(client.post(RESULTS, TWELVE));
  const plan = await ok(client.put('/safety-plan', PLAN));
  return { client, entry, result, plan };
};

test('the server scores the answers, whatever the caller claims', async () => {
  const client = await server.addClient();
  const claims = { total: 0, band: 'minimal', riskFlagged: true };
  const result = await ok(client.post(RESULTS, { ...TWELVE, ...claims }));
  assert.deepEqual(result, {
    ...TWELVE,
    id: result.id,
    userId: client.id,
    total: 12,
    band: 'moderate',
    riskFlagged: false,
    takenAt: START,
  });

  const risky = await ok(client.post(RESULTS, { ...TWELVE, answers: [0, 0, 0, 0, 0, 0, 0, 0, 1] }));
  assert.deepEqual([risky.band, risky.riskFlagged], ['minimal', true]);
  assert.deepEqual((await ok(client.get(RESULTS))).items, [risky, result]);
});

test('missing, extra or impossible answers give no result', async () => {
  const client = await server.addClient();
  const eight = TWELVE.answers.slice(1);
  const mistakes = [
    { answers: eight },
    { answers: [...eight, null] },
    { answers: [...eight, 4] },
    { answers: [...eight, -1] },
    { answers: undefined },
    { definitionId: 'anxiety7' },
    { definitionId: 'constructor' },
    { definitionId: undefined },
  ];
  for (const mistake of mistakes) {
    await refused(client.post(RESULTS, { ...TWELVE, ...mistake }), 400, 'invalid_input');
  }
  assert.deepEqual((await ok(client.get(RESULTS))).items, []);
});

test('a retried submission leaves one result, which its owner can delete', async () => {
  const client = await server.addClient();
  const submission = { ...TWELVE, id: randomUUID() };
  await Promise.all([1, 2, 3].map(() => ok(client.post(RESULTS, submission))));
  assert.equal((await ok(client.get(RESULTS))).items.length, 1);

  await ok(client.delete(`${RESULTS}/${submission.id}`));
  await refused(client.get(`${RESULTS}/${submission.id}`), 404, 'not_found');
});

test("results are paged newest first, and filtered by dates in the client's zone", async () => {
  const client = await server.addClient({ timeZone: 'Pacific/Honolulu' });
  const taken = [];
  while (taken.length < 23) taken.unshift(await ok(client.post(RESULTS, TWELVE)));

  const first = await ok(client.get(`${RESULTS}?from=2027-01-31&to=2027-01-31`));
  const second = await ok(client.get(`${RESULTS}?after=${first.next}`));
  assert.deepEqual([[...first.items, ...second.items], second.next], [taken, null]);
  assert.deepEqual((await ok(client.get(`${RESULTS}?from=2027-02-01`))).items, []);
});

test("the questionnaires come in the client's language", async () => {
  const client = await server.addClient({ language: 'pt-BR' });
  const [depression] = (await ok(client.get('/assessments'))).items;
  assert.deepEqual(
    depression.items.filter(item => item.riskFlag),
    [
      {
        text: 'Pensar em se ferir de alguma maneira ou que seria melhor estar morto/a',
        riskFlag: true,
      },
    ],
  );
});

test('a safety plan takes a pasted phone number, and an empty plan is deleted', async () => {
  const client = await server.addClient();
  const noPlan = await ok(client.get('/safety-plan'));
  const withPhone = phone =>
    client.put('/safety-plan', { ...PLAN, contacts: [{ name: 'Rui', phone }] });

  await ok(withPhone('\u202a+55\u00a0(11) 5555\u20110100\u202c'));
  const { fields } = await refused(withPhone('ask Marta'), 400, 'invalid_input');
  assert.deepEqual(fields, { 'contacts.0.phone': 'invalid_phone' });
  assert.equal((await ok(client.get('/safety-plan'))).contacts[0].phone, '+55 (11) 5555-0100');

  await ok(client.put('/safety-plan', { warningSigns: ' ', whatHelps: '', contacts: [] }));
  assert.deepEqual(await ok(client.get('/safety-plan')), noPlan);
});

test('nobody but the client can reach mood, results or the plan', async () => {
  const { client, result } = await addClientWithRecords();
  const psychologist = await server.addPsychologist();
  await server.addSession({ client, psychologist, startsAt: '2027-02-03T10:00:00Z' });
  for (const staff of [psychologist, await server.addReviewer()]) {
    for (const path of ['/mood', RESULTS, `${RESULTS}/${result.id}`, '/safety-plan']) {
      await refused(staff.get(path), 403, 'forbidden');
    }
  }
  const other = await server.addClient();
  await refused(other.get(`${RESULTS}/${result.id}`), 404, 'not_found');
  await refused(other.delete(`${RESULTS}/${result.id}`), 404, 'not_found');
  await ok(other.post(RESULTS, { ...TWELVE, id: result.id, answers: Array(9).fill(3) }));
  assert.deepEqual(await ok(client.get(`${RESULTS}/${result.id}`)), result);
});

test('the database shows no score, tag, note, answer, band or plan', async () => {
  const { client } = await addClientWithRecords();
  const row = await server.db.one(sql`
    SELECT * FROM mood_months JOIN assessment_results USING (user_id) JOIN safety_plans USING (user_id)
    WHERE user_id = ${client.id}`);
  assert.doesNotMatch(
    Object.entries(row).flat().join(' '),
    /score|lonely|Rainy|depression|answer|total|moderate|Marta/,
  );
});

test('the export holds every record, opened', async () => {
  const { client, entry, result, plan } = await addClientWithRecords();
  const sections = JSON.parse(JSON.stringify(await personalData(server.services, client)));
  assert.deepEqual(sections, {
    moodEntries: [entry],
    assessmentResults: [result],
    safetyPlan: plan,
  });
});
