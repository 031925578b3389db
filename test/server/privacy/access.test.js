import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createRouter } from '../../../server/app.js';
import { PASSWORD } from '../../support/accounts.js';
import { ok, refused } from '../../support/httpClient.js';
import { dumpOf, tablesHolding } from '../../support/privacy/dump.js';
import { addFullRecords } from '../../support/privacy/fullRecords.js';
import { callRoute, routesOf } from '../../support/privacy/routeCalls.js';
import { validWrites } from '../../support/privacy/validWrites.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);
const routes = routesOf(server);
const readsFirst = routes.toSorted((a, b) => (b.method === 'GET') - (a.method === 'GET'));

const PUBLIC_ROUTES = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /calendar/:secret.ics',
  'GET /health',
  'GET /installation',
  'GET /openapi.json',
  'GET /photos/:id',
  'GET /reachable',
  'GET /videos/:id',
  'POST /auth/code',
  'POST /auth/code/request',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/sign-out',
];

// A stranger's call is well formed, so only the question of whose record it is can refuse it.
const inputs = {};
for (const [name, prepare] of Object.entries(validWrites(server, await addFullRecords(server)))) {
  inputs[name] = await prepare();
}

test('every route starts with an access rule, and only the known few are public', () => {
  for (const { route } of createRouter(server.services).stack) {
    assert.ok(route.stack[0].handle.contract?.access, `${route.path} declares no access rule`);
  }
  const open = routes.filter(route => route.access === 'anyone');
  assert.deepEqual(open.map(route => route.name).sort(), PUBLIC_ROUTES);
});

const idsOf = (...sections) => sections.map(([first]) => first.id);

/** New people, with the ids and words of their records by who may see them. */
const addTargets = async () => {
  const records = await addFullRecords(server);
  const { words, client, psychologist, session } = records;
  const held = await ok(client.get('/me/export'));
  const devices = await ok(client.get('/me/devices'));
  const { files } = await ok(psychologist.get('/me/export'));
  return {
    ...records,
    clientAlone: {
      ids: idsOf(held.moodEntries, held.assessmentResults, held.notifications, devices.items),
      words: [words.moodNote, words.moodTag, words.plan, client.email],
    },
    bothPeople: {
      ids: [client.id, session.id, ...idsOf(held.series)],
      words: [words.clientName, words.bookingNote, words.clientReason, words.psychologistReason],
    },
    vetting: {
      ids: idsOf(files.filter(file => file.purpose === 'credential')),
      words: [words.credential, psychologist.email],
    },
  };
};

const refusalAtDoor = ({ access }, person) => {
  if (access === 'anyone') return null;
  if (!person) return 401;
  return access === 'signedIn' || access.includes(person.role) ? null : 403;
};

/** Calls every route. No answer may hold a hidden thing, or tell a hidden id from an unknown one. */
const walkAs = async (person, { psychologist }, ...hiddenGroups) => {
  const hiddenIds = hiddenGroups.flatMap(group => group.ids);
  const hidden = [...hiddenIds, ...hiddenGroups.flatMap(group => group.words)];

  const statusOf = async (route, id) => {
    const as = person ?? server.visitor;
    const { status, body } = await callRoute(route, { ...inputs[route.name], as, id });
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    const shown = hidden.filter(secret => text.includes(secret));
    assert.deepEqual(shown, [], `${route.name} showed ${shown}`);
    return status;
  };

  for (const route of readsFirst) {
    const refusal = refusalAtDoor(route, person);
    const forUnknownId = await statusOf(route, randomUUID());
    if (refusal) assert.equal(forUnknownId, refusal, route.name);
    if (refusal || !route.path.includes(':')) continue;

    for (const id of hiddenIds) assert.equal(await statusOf(route, id), forUnknownId, route.name);
    await statusOf(route, psychologist.id);
  }
};

const exportsOf = (...people) => Promise.all(people.map(person => ok(person.get('/me/export'))));

const STRANGERS = {
  'someone signed out': () => null,
  'another client': server.addClient,
  'an unrelated psychologist': server.addPsychologist,
};

for (const [who, add] of Object.entries(STRANGERS)) {
  test(`no route lets ${who} see or change a private record`, async () => {
    const targets = await addTargets();
    const { client, psychologist, clientAlone, bothPeople, vetting } = targets;
    const before = await exportsOf(client, psychologist);
    await walkAs(await add(), targets, clientAlone, bothPeople, vetting);
    assert.deepEqual(await exportsOf(client, psychologist), before);
  });
}

const wellbeingOf = async client => {
  const [{ moodEntries, assessmentResults, safetyPlan }] = await exportsOf(client);
  return { moodEntries, assessmentResults, safetyPlan };
};

test("no route shows a client's own psychologist their mood, results, plan or address", async () => {
  const targets = await addTargets();
  const { client, psychologist, session, words } = targets;
  const { clientNote } = await ok(psychologist.get(`/appointments/${session.id}`));
  assert.equal(clientNote, words.bookingNote);

  const before = await wellbeingOf(client);
  await walkAs(psychologist, targets, targets.clientAlone);
  assert.deepEqual(await wellbeingOf(client), before);
});

test("no route shows a reviewer a client's well-being, sessions or notes", async () => {
  const targets = await addTargets();
  const before = await wellbeingOf(targets.client);
  await walkAs(targets.reviewer, targets, targets.clientAlone, targets.bothPeople);
  assert.deepEqual(await wellbeingOf(targets.client), before);
});

test("someone else's id in a body reaches nothing of theirs", async () => {
  const { client, session, clientAlone } = await addTargets();
  const [moodId, resultId, throughId] = clientAlone.ids;
  const [other, unrelated] = [await server.addClient(), await server.addPsychologist()];
  const before = await exportsOf(client);

  const cancellation = { reason: 'Not mine', appointmentIds: [session.id] };
  await refused(unrelated.post('/me/cancellations', cancellation), 404, 'not_found');
  const day = { id: moodId, date: '2027-02-01' };
  assert.equal((await ok(other.put('/mood', { ...day, score: 5 }))).userId, other.id);
  await other.delete('/mood', day);
  const result = { id: resultId, definitionId: 'anxiety7', answers: Array(7).fill(0) };
  assert.equal((await ok(other.post('/assessments/results', result))).total, 0);
  await other.post('/notifications/read', { throughId });

  assert.deepEqual(await exportsOf(client), before);
});

test('the database holds no private text, and the log nothing personal at all', async () => {
  const { words, client, psychologist } = await addFullRecords(server);
  const search = randomUUID();
  await ok(client.get(`/psychologists?q=${search}`));
  await server.mailTo(client.email);
  const { clientName, psychologistName, registration, bio, ...sealed } = words;
  const secrets = [
    ...Object.values(sealed),
    search,
    PASSWORD,
    client.accessToken,
    client.refreshToken,
  ];

  const dump = await dumpOf(server.db);
  assert.deepEqual(tablesHolding(dump, clientName), ['users']);
  for (const secret of secrets) assert.deepEqual(tablesHolding(dump, secret), [], secret);

  const log = server.logLines.join('');
  assert.match(log, /"route":"\/psychologists"/);
  const personal = [...secrets, clientName, client.email, client.id, psychologist.id, '127.0.0.1'];
  assert.deepEqual(
    personal.filter(text => log.includes(text)),
    [],
  );
});
