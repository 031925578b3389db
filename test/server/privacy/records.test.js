import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { ok } from '../../support/httpClient.js';
import { addFullRecords } from '../../support/privacy/fullRecords.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);
const { client, psychologist, reviewer, words } = await addFullRecords(server);

// Read as bytes, because decoding a response as text drops the byte order mark.
const download = async ({ accessToken }, path) => {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return Buffer.from(await (await fetch(server.url + path, { headers })).arrayBuffer()).toString();
};

test("a client's export holds all that they wrote, opened, and nothing that signs in", async () => {
  const text = await download(client, '/me/export');
  const { clientName, moodNote, moodTag, plan, bookingNote, clientReason } = words;
  for (const own of [
    client.email,
    clientName,
    moodNote,
    moodTag,
    plan,
    bookingNote,
    clientReason,
  ]) {
    assert.ok(text.includes(own), own);
  }
  const { assessmentResults, savedContent, series, waitlists, deviceTokens } = JSON.parse(text);
  for (const section of [assessmentResults, savedContent, series, waitlists, deviceTokens]) {
    assert.equal(section.length, 1);
  }
  const feed = await ok(client.get('/me/calendar-feed'));
  for (const secret of ['$argon2', client.refreshToken, feed.url, psychologist.email]) {
    assert.ok(!text.includes(secret), secret);
  }
});

test("a psychologist's export holds their files, and what reviewers decided", async () => {
  const { files, staffActions } = await ok(psychologist.get('/me/export'));
  const credential = files.find(file => file.purpose === 'credential');
  assert.ok(Buffer.from(credential.base64, 'base64').includes(words.credential));
  assert.equal(staffActions[0].action, 'application_approved');
});

test('the mood spreadsheet keeps accents, quotes and lines, and defuses formulas', async () => {
  const writer = await server.addClient();
  const notes = ['=1+1', 'Coração, "leve"', 'One\nTwo', null];
  for (const [index, note] of notes.entries()) {
    const day = { id: randomUUID(), date: `2027-01-1${index}`, score: 3, note };
    await ok(writer.put('/mood', { ...day, tags: note ? [] : ['@calm', 'tired'] }));
  }
  assert.deepEqual((await download(writer, '/me/export/mood.csv')).split('\r\n'), [
    '\ufeffdate,score,tags,note',
    "2027-01-10,3,,'=1+1",
    '2027-01-11,3,,"Coração, ""leve"""',
    '2027-01-12,3,,"One\nTwo"',
    `2027-01-13,3,"'@calm, tired",`,
    '',
  ]);
});

test("the scores spreadsheet is oldest first, in the profile's zone", async () => {
  const taker = await server.addClient({ timeZone: 'Pacific/Honolulu' });
  const header = '\ufeffdate,time,questionnaire,total,band,answers';
  assert.equal(await download(taker, '/me/export/scores.csv'), `${header}\r\n`);

  for (const answer of [2, 0]) {
    const answers = Array(7).fill(answer);
    await ok(taker.post('/assessments/results', { definitionId: 'anxiety7', answers }));
  }
  assert.deepEqual((await download(taker, '/me/export/scores.csv')).split('\r\n'), [
    header,
    '2027-01-31,22:00,anxiety7,14,moderate,2 2 2 2 2 2 2',
    '2027-01-31,22:00,anxiety7,0,minimal,0 0 0 0 0 0 0',
    '',
  ]);
});

test('the staff record lists every view of a credential, newest first', async () => {
  const { credentialFileUrl } = await ok(reviewer.get(`/review/applications/${psychologist.id}`));
  for (let count = 0; count < 20; count += 1) await ok(reviewer.get(credentialFileUrl));

  const told = ({ items }) =>
    items.map(entry => [entry.reviewerName, entry.action, entry.subjectName]);
  const first = await ok(reviewer.get('/review/staff-actions'));
  const view = ['Robin Vale', 'credential_viewed', words.psychologistName];
  assert.deepEqual(told(first), Array(20).fill(view));
  assert.deepEqual(told(await ok(reviewer.get(`/review/staff-actions?after=${first.next}`))), [
    ['Robin Vale', 'content_published', 'A slower morning'],
    ['Robin Vale', 'content_edited', 'A slower morning'],
    ['Robin Vale', 'application_approved', words.psychologistName],
  ]);
});

test('the database refuses to change or remove a staff action', async () => {
  for (const change of [
    sql`UPDATE staff_actions SET reviewer_id = NULL`,
    sql`DELETE FROM staff_actions`,
    sql`TRUNCATE staff_actions`,
  ]) {
    await assert.rejects(server.db.run(change), /append-only/);
  }
});
