import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { MINUTE } from '@alento/domain/time.js';
import sql from 'sql-template-tag';
import { personalData } from '../../../server/content/personalData.js';
import { addArticle, addDraft, publish, unpublish } from '../../support/content.js';
import { ok, refused } from '../../support/httpClient.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);
beforeEach(() => server.db.run(sql`DELETE FROM content_items`));

const reviewer = await server.addReviewer();
const client = await server.addClient();

const aMinuteLater = () => {
  const { clock } = server.services;
  clock.set(new Date(clock.now().getTime() + MINUTE).toISOString());
};

const addNewer = details => {
  aMinuteLater();
  return addArticle(reviewer, details);
};

const everyPage = async (reader, path, params = {}) => {
  const { items, next } = await ok(reader.get(`${path}?${new URLSearchParams(params)}`));
  return next ? [...items, ...(await everyPage(reader, path, { ...params, after: next }))] : items;
};

const titlesAt = async (path, params, reader = client) =>
  (await everyPage(reader, path, params)).map(item => item.title);

const save = ({ id }) => ok(client.post('/saved', { contentId: id }));

test('the library is filtered by topic and type, however they are typed', async () => {
  await addNewer({ title: 'Worry', topics: ['anxiety'] });
  await addNewer({ title: 'Rest', topics: ['stress', 'anxiety'] });
  assert.deepEqual(await titlesAt('/content', { topic: '' }), ['Rest', 'Worry']);
  assert.deepEqual(await titlesAt('/content', { topic: ' Stress ' }), ['Rest']);
  assert.deepEqual(await titlesAt('/content', { topic: 'anxiety', type: 'video' }), []);
  await refused(client.get('/content?topic=astrology'), 400, 'invalid_input');
  await refused(client.get('/content?after=nonsense'), 400, 'invalid_input');
});

test('search matches the start of words, ignoring case, accents and punctuation', async () => {
  const title = 'Pânico e respiração';
  await addNewer({ title, summary: "It's 4-6 breathing", language: 'pt-BR' });
  await addNewer({ title: 'Sleep' });
  for (const q of ['panico', ' RESPIRAÇÃO  pân ', 'pa\u0302nico', 'it’s 4-6', '(breath!']) {
    assert.deepEqual(await titlesAt('/content', { q }), [title], q);
  }
  for (const q of ['panico sleep', 'panico | sleep', '%', "'", '\\', ':*']) {
    assert.deepEqual(await titlesAt('/content', { q }), [], q);
  }
});

test("pages give the reader's language first, and each item once", async () => {
  // All at one instant, so that only the id tells where a page ends.
  const counts = { en: 20, es: 22, 'pt-BR': 1 };
  const languages = Object.entries(counts).flatMap(([language, n]) => Array(n).fill(language));
  await Promise.all(languages.map(language => addArticle(reviewer, { language })));

  for (const [language, count] of Object.entries(counts)) {
    const items = await everyPage(await server.addClient({ language }), '/content');
    assert.deepEqual([items.length, new Set(items.map(item => item.id)).size], [43, 43]);
    assert.ok(items.slice(0, count).every(item => item.language === language));
  }
});

test('highlights are the newest three of each topic, in other languages only if need be', async () => {
  await addNewer({ title: 'Old', topics: ['depression'] });
  for (const title of 'ABCD') await addNewer({ title, topics: ['anxiety', 'stress'] });
  await addNewer({ title: 'Calma', language: 'es' });
  assert.deepEqual(await titlesAt('/content/highlights'), ['D', 'C', 'B', 'Old']);

  const brazilian = await server.addClient({ language: 'pt-BR' });
  assert.equal((await titlesAt('/content/highlights', {}, brazilian)).length, 6);
});

test('drafts and unpublished items reach a client by no route', async () => {
  const draft = await addDraft(reviewer);
  const withdrawn = await addArticle(reviewer);
  const { savedAt } = await save(withdrawn);
  await unpublish(reviewer, withdrawn);

  for (const path of ['/content', '/content/highlights', '/saved']) {
    assert.deepEqual(await titlesAt(path, { q: 'evening', status: 'draft' }), []);
  }
  for (const { id } of [draft, withdrawn]) {
    await refused(client.get(`/content/${id}`), 404, 'not_found');
    await refused(client.post('/saved', { contentId: id }), 404, 'not_found');
    await refused(client.get(`/review/content/${id}`), 403, 'forbidden');
  }
  assert.deepEqual(await personalData(server.services, client), {
    savedContent: [{ contentId: withdrawn.id, title: null, savedAt: new Date(savedAt) }],
  });

  await publish(reviewer, withdrawn);
  assert.deepEqual(await titlesAt('/saved'), [withdrawn.title]);
});

test('saved items are listed once, the latest first, and to their owner only', async () => {
  const items = await Promise.all(
    Array.from({ length: 21 }, (_, n) => addArticle(reviewer, { title: `Item ${n}` })),
  );
  for (const item of [...items, items[0]]) {
    aMinuteLater();
    await save(item);
  }
  assert.deepEqual(await titlesAt('/saved'), items.map(item => item.title).reverse());
  assert.deepEqual(await titlesAt('/saved', {}, await server.addClient()), []);
});

test('an item is unsaved by the body or the query, and only for the caller', async () => {
  const [first, second] = [await addArticle(reviewer), await addArticle(reviewer)];
  await Promise.all([save(first), save(second)]);
  await ok((await server.addClient()).delete('/saved', { contentId: first.id }));
  assert.equal((await titlesAt('/saved')).length, 2);

  await ok(client.delete('/saved', { contentId: first.id }));
  await ok(client.delete(`/saved?contentId=${second.id}`));
  assert.deepEqual(await titlesAt('/saved'), []);

  const { fields } = await refused(client.delete('/saved'), 400, 'invalid_input');
  assert.deepEqual(fields, { contentId: 'required' });
  await refused(client.post('/saved', { contentId: randomUUID() }), 404, 'not_found');
});
