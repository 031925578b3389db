import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { datesFromTo } from '@alento/domain/time.js';
import { ok, refused } from '../../support/httpClient.js';
import { START, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);
beforeEach(() => server.services.clock.set(START));

const TODAY = '2027-02-01';
const at = time => `${TODAY}T${time}:00.000Z`;
const checkIn = fields => ({ id: randomUUID(), date: TODAY, score: 3, tags: [], ...fields });
const save = (client, fields) => client.put('/mood', checkIn(fields));
const scoresOf = async (client, search = '') =>
  (await ok(client.get(`/mood${search}`))).items.map(({ date, score }) => [date, score]);

test('a second save of a date edits its entry, with the same id or a new one', async () => {
  const client = await server.addClient();
  const first = await ok(save(client, { score: 2, note: 'Slow start' }));
  await ok(save(client, { score: 4, id: first.id }));
  await ok(save(client, { score: 2, id: first.id, note: 'Slow start' }));
  assert.deepEqual((await ok(client.get('/mood'))).items, [first]);

  const edited = await ok(save(client, { score: 5, editedAt: START }));
  assert.deepEqual(edited, { ...first, score: 5, note: null });
  assert.deepEqual((await ok(client.get('/mood'))).items, [edited]);
});

test('tags are any short text, and are tidied like the note', async () => {
  const client = await server.addClient();
  const entry = await ok(
    save(client, { tags: [' saudade ', 'Work  stress', 'saudade'], note: ' one\r\ntwo 🌧 ' }),
  );
  assert.deepEqual([entry.tags, entry.note], [['saudade', 'Work stress'], 'one\ntwo 🌧']);
});

test('bad input names its field and changes nothing', async () => {
  const client = await server.addClient();
  const mistakes = [
    { score: 0 },
    { score: 6 },
    { score: 2.5 },
    { date: '2027-02-30' },
    { note: 'a'.repeat(2001) },
    { note: 'nul\u0000' },
    { timeZone: 'Europe/Atlantis' },
    { editedAt: 'yesterday' },
    { id: '7' },
  ];
  for (const mistake of mistakes) {
    const { fields } = await refused(save(client, mistake), 400, 'invalid_input');
    assert.deepEqual(Object.keys(fields), Object.keys(mistake));
  }
  await refused(client.get('/mood?from=2027-02-01&to=2027-01-01'), 400, 'invalid_input');
  await refused(client.get('/mood?after=nonsense'), 400, 'invalid_input');
  assert.deepEqual(await scoresOf(client), []);
});

test('an entry saved in Auckland keeps its date in Los Angeles, where that date is still to come', async () => {
  server.services.clock.set(at('20:00'));
  const client = await server.addClient({ timeZone: 'Pacific/Auckland' });
  const written = checkIn({ date: '2027-02-02', timeZone: 'Pacific/Auckland' });
  await ok(save(client, { date: '2027-02-02', score: 1 }));
  await refused(save(client, { date: '2027-02-03' }), 422, 'future_date');

  await ok(client.patch('/me', { timeZone: 'America/Los_Angeles' }));
  await ok(client.put('/mood', written));
  await ok(save(client, { date: '2027-02-02' }));
  assert.deepEqual(await scoresOf(client), [['2027-02-02', 3]]);
});

test('the latest edit wins, in whatever order edits arrive', async () => {
  const client = await server.addClient();
  await ok(save(client, { score: 5, editedAt: at('07:00') }));
  assert.equal((await ok(save(client, { score: 1, editedAt: at('06:00') }))).score, 5);
  await ok(client.delete('/mood', { date: TODAY, editedAt: at('06:30') }));
  assert.deepEqual(await scoresOf(client), [[TODAY, 5]]);
});

test('saves that race for one month all land', async () => {
  const client = await server.addClient();
  const dates = datesFromTo('2027-01-01', '2027-01-20');
  await Promise.all([...dates, ...dates].map(date => ok(save(client, { date }))));
  assert.deepEqual(
    await scoresOf(client),
    dates.reverse().map(date => [date, 3]),
  );
});

const EDIT_TIMES = {
  'no time': undefined,
  'an earlier time': at('07:00'),
  "the deletion's own time": START,
  'a time years ahead': '2031-01-01T00:00:00.000Z',
};

for (const [timing, editedAt] of Object.entries(EDIT_TIMES)) {
  test(`a replayed save with ${timing} does not revive a deleted entry; a new save does`, async () => {
    const client = await server.addClient();
    const original = checkIn({ editedAt });
    await ok(client.put('/mood', original));
    await ok(client.delete('/mood', { date: TODAY }));

    server.services.clock.set(at('09:00'));
    await refused(client.put('/mood', original), 409, 'entry_deleted');
    assert.deepEqual(await scoresOf(client), []);

    await ok(save(client, { score: 4 }));
    assert.deepEqual(await scoresOf(client), [[TODAY, 4]]);
  });
}

test('a deletion holds against an older save that arrives later, and its replay spares a new one', async () => {
  const client = await server.addClient();
  const deletion = { id: randomUUID(), date: TODAY, editedAt: START };
  await ok(client.delete('/mood', deletion));
  await refused(save(client, { editedAt: at('07:00') }), 409, 'entry_deleted');

  await ok(save(client, { editedAt: START }));
  await ok(client.delete('/mood', deletion));
  assert.deepEqual(await scoresOf(client), [[TODAY, 3]]);
});

test('a device whose clock runs ahead cannot lock an entry, or win by replaying', async () => {
  const client = await server.addClient();
  const fromTheFuture = checkIn({ score: 1, editedAt: '2031-01-01T00:00:00.000Z' });
  await ok(client.put('/mood', fromTheFuture));
  await ok(save(client, { score: 4 }));
  server.services.clock.set(at('09:00'));
  await ok(client.put('/mood', fromTheFuture));
  assert.deepEqual(await scoresOf(client), [[TODAY, 4]]);
});

test("another client's id touches nothing of theirs", async () => {
  const [owner, other] = await Promise.all([server.addClient(), server.addClient()]);
  const entry = await ok(save(owner, { score: 1 }));
  assert.equal((await ok(save(other, { id: entry.id, score: 5 }))).userId, other.id);
  await ok(other.delete('/mood', { id: entry.id, date: TODAY }));
  assert.deepEqual((await ok(owner.get('/mood'))).items, [entry]);
});

test('ninety days come in one page, and paging reaches every entry once', async () => {
  const client = await server.addClient();
  const dates = datesFromTo('2026-09-25', TODAY).reverse();
  await Promise.all(dates.map(date => ok(save(client, { date }))));
  const datesIn = page => page.items.map(entry => entry.date);

  const ninety = await ok(client.get('/mood?from=2026-10-31&to=2027-01-28'));
  assert.deepEqual([datesIn(ninety), ninety.next], [dates.slice(4, 94), null]);

  const first = await ok(client.get('/mood'));
  const second = await ok(client.get(`/mood?after=${first.next}`));
  assert.deepEqual([[...datesIn(first), ...datesIn(second)], second.next], [dates, null]);
});

test('of two edits from a clock that runs ahead, the later wins in either order', async () => {
  const client = await server.addClient();
  await ok(save(client, { score: 5, editedAt: at('10:00') }));
  assert.equal((await ok(save(client, { score: 1, editedAt: at('09:00') }))).score, 5);
});
