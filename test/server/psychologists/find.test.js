import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { addPsychologist, onWeekdays } from '../../../dev/records.js';
import { ok, refused } from '../../support/httpClient.js';
import { START, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const client = await server.addClient();
after(server.close);

beforeEach(async () => {
  server.services.clock.set(START);
  await server.db.run(sql`DELETE FROM psychologists`);
});

const add = (displayName, details) => addPsychologist(server.services, { displayName, ...details });
const find = filters => ok(client.get(`/psychologists?${new URLSearchParams(filters)}`));
const namesInOrder = async filters => (await find(filters)).items.map(card => card.displayName);
const names = async filters => (await namesInOrder(filters)).sort();

const closeToNewClients = ({ id }) =>
  server.db.run(sql`UPDATE psychologists SET accepting_new_clients = false WHERE user_id = ${id}`);

test('only approved psychologists are listed or shown', async () => {
  const ana = await add('Ana', { bio: 'Hello.', registrationNumber: 'CRP 1' });
  for (const status of ['pending', 'rejected', 'suspended']) {
    const { id } = await add(status, { status });
    await refused(client.get(`/psychologists/${id}`), 404, 'not_found');
  }
  assert.deepEqual(await names(), ['Ana']);
  const { bio, registrationNumber } = await ok(client.get(`/psychologists/${ana.id}`));
  assert.deepEqual([bio, registrationNumber], ['Hello.', 'CRP 1']);
});

test('each filter narrows the list, and they combine', async () => {
  await add('Ana', { specialties: ['anxiety', 'sleep'], priceCents: 5000 });
  await add('Bia', { specialties: ['grief'], languages: ['pt-BR', 'en'], priceCents: 9000 });
  await add('Caio', { specialties: ['stress'], approach: 'gestalt', priceCents: 12000 });

  assert.deepEqual(await names('specialty=sleep'), ['Ana']);
  assert.deepEqual(await names('specialty=Sleep&specialty=grief'), ['Ana', 'Bia']);
  assert.deepEqual(await names('approach=gestalt'), ['Caio']);
  assert.deepEqual(await names('language=pt-br'), ['Bia']);
  assert.deepEqual(await names('minPriceCents=9000'), ['Bia', 'Caio']);
  assert.deepEqual(await names('maxPriceCents=9000'), ['Ana', 'Bia']);
  assert.deepEqual(await names('maxPriceCents=0'), []);
  assert.deepEqual(await names('approach=cbt&minPriceCents=5001&q=b'), ['Bia']);
});

test('a malformed filter is named', async () => {
  const problemsOf = async filters =>
    (await refused(client.get(`/psychologists?${filters}`), 400, 'invalid_input')).fields;
  assert.deepEqual(await problemsOf('approach=magic'), { approach: 'choose_one' });
  assert.deepEqual(await problemsOf('minPriceCents=cheap'), { minPriceCents: 'invalid_number' });
  assert.deepEqual(await problemsOf('q=%00'), { q: 'invalid_characters' });
  assert.deepEqual(await problemsOf('minPriceCents=2&maxPriceCents=1'), {
    maxPriceCents: 'below_minimum_price',
  });
  assert.match(Object.keys(await problemsOf('after=nonsense'))[0], /^after/);
});

test('search ignores case, accents and order, in names and bios', async () => {
  await add('José Costa-Silva', { bio: 'Trabalho com insônia.\nTambém “luto”.' });
  await add('Søren O’Neill', { bio: 'Panic, mostly.' });
  await add('Ирина Волкова');

  for (const q of ['jose', '  JOSÉ ', 'Jose\u0301', 'silva jos', 'insonia', 'tambem luto']) {
    assert.deepEqual(await names({ q }), ['José Costa-Silva'], q);
  }
  for (const q of ['soren', "o'neill", 'panic']) {
    assert.deepEqual(await names({ q }), ['Søren O’Neill'], q);
  }
  assert.deepEqual(await names({ q: 'Ирин' }), ['Ирина Волкова']);
  assert.deepEqual(await names({ q: 'jose panic' }), []);
  assert.equal((await names({ q: ' ' })).length, 3);
});

test('signs in a search are plain text', async () => {
  await add('Ana', { bio: 'I work 100% online.' });
  await add('Bia', { bio: 'Over 1000 sessions with 100 clients.' });
  assert.deepEqual(await names({ q: '100%' }), ['Ana']);
  for (const q of ['%a', 'A_a', '\\', "'", 'ana | bia', 'an:*', '...']) {
    assert.deepEqual(await names({ q }), [], q);
  }
});

test('Find follows a change of name', async () => {
  const psychologist = await server.addPsychologist({ displayName: 'Ana Reis' });
  await ok(psychologist.patch('/me', { displayName: 'Ana Conceição' }));
  assert.deepEqual(await names({ q: 'conceicao' }), ['Ana Conceição']);
  assert.deepEqual(await names({ q: 'reis' }), []);
});

test('a psychologist who asks for deletion leaves Find', async () => {
  const psychologist = await server.addPsychologist();
  await ok(psychologist.post('/deletion-requests'));
  assert.deepEqual(await names(), []);
  await refused(client.get(`/psychologists/${psychologist.id}`), 404, 'not_found');
});

test('the soonest come first, and those who cannot be booked last', async () => {
  await add('No hours', { blocks: [] });
  await closeToNewClients(await add('Closed'));
  await add('Friday', { blocks: onWeekdays([5], '09:00', '10:00') });
  await add('Tuesday', { blocks: onWeekdays([2], '09:00', '10:00') });

  const [first, second, ...last] = (await find()).items;
  assert.deepEqual([first.displayName, first.nextFreeAt], ['Tuesday', '2027-02-02T09:00:00.000Z']);
  assert.equal(second.displayName, 'Friday');
  assert.deepEqual(
    last.map(card => [card.displayName, card.nextFreeAt, card.acceptingNewClients]).sort(),
    [
      ['Closed', null, false],
      ['No hours', null, true],
    ],
  );
});

test('"available this week" means a slot in the next seven days', async () => {
  await add('Just inside', { blocks: onWeekdays([1], '08:00', '09:00') });
  await add('Just outside', { blocks: onWeekdays([1], '09:00', '10:00') });
  await closeToNewClients(await add('Closed'));
  assert.deepEqual(await names('availableThisWeek=true'), ['Just inside']);
  assert.equal((await names('availableThisWeek=false')).length, 3);
});

test('a card agrees with its grid even when no sweep has run', async () => {
  const weekly = await add('Weekly', { blocks: onWeekdays([2], '09:00', '10:00') });
  await add('Daily', { blocks: onWeekdays([2, 3, 4], '15:00', '16:00') });
  assert.deepEqual(await namesInOrder(), ['Weekly', 'Daily']);

  server.services.clock.set('2027-02-01T21:00:00.000Z');
  assert.deepEqual(await namesInOrder(), ['Weekly', 'Daily']);

  server.services.clock.set('2027-02-01T21:00:00.001Z');
  const [, card] = (await find()).items;
  const grid = await ok(client.get(`/psychologists/${weekly.id}/slots`));
  assert.deepEqual([card.id, card.nextFreeAt], [weekly.id, '2027-02-09T09:00:00.000Z']);
  assert.equal(card.nextFreeAt, grid.items[0].startsAt);
});

test('pages of 20 reach everyone once, past those with no slot too', async () => {
  const added = await Promise.all(
    Array.from({ length: 45 }, (_, index) => add(`Name ${index}`, index < 22 && { blocks: [] })),
  );
  const pages = [await find()];
  while (pages.at(-1).next) pages.push(await find({ after: pages.at(-1).next }));

  const idsOf = people => people.map(({ id }) => id).sort();
  assert.deepEqual(
    pages.map(page => page.items.length),
    [20, 20, 5],
  );
  assert.deepEqual(idsOf(pages.flatMap(page => page.items)), idsOf(added));
});
