import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { watch } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { MAX_VIDEO_BYTES } from '@alento/domain/content.js';
import { DAY } from '@alento/domain/time.js';
import { APP_LANGUAGES, TOPICS } from '@alento/domain/vocabulary.js';
import sql from 'sql-template-tag';
import content from '../../../server/content/index.js';
import {
  addArticle,
  addDraft,
  ARTICLE,
  publish,
  SAMPLE_VIDEO,
  unpublish,
  uploadVideo,
} from '../../support/content.js';
import { ok, refused } from '../../support/httpClient.js';
import { START, startTestServer } from '../../support/testServer.js';

const MP4 = await readFile(SAMPLE_VIDEO);
// An EBML header whose document type is "webm".
const WEBM = Buffer.from(
  '1a45dfa39f4286810142f7810142f2810442f381084282847765626d4287810242858102',
  'hex',
);

const server = await startTestServer();
after(server.close);

const reviewer = await server.addReviewer();
const { mediaDir } = server.services.settings;
const incoming = join(mediaDir, 'incoming');

beforeEach(async () => {
  await server.db.run(sql`DELETE FROM content_items`);
  await rm(mediaDir, { recursive: true });
  await mkdir(incoming, { recursive: true });
});

const storedFiles = async () =>
  (await readdir(mediaDir, { recursive: true })).filter(name => name !== 'incoming');

const onDesk = async filters =>
  (await ok(reviewer.get(`/review/content?${new URLSearchParams(filters)}`))).items;

const edit = (item, changes) => reviewer.put(`/review/content/${item.id}`, { ...item, ...changes });

const addVideo = async () =>
  ok(uploadVideo(reviewer, await addDraft(reviewer, { type: 'video' }), MP4));

/** Sends only the start of an upload that announces `length` bytes. */
const beginUpload = ({ id }, length) => {
  const upload = request(`${server.url}/review/content/${id}/video`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${reviewer.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
      'Content-Length': length,
    },
  });
  upload.write('--edge\r\nContent-Disposition: form-data; name="video"; filename="a.mp4"\r\n\r\n');
  upload.write(MP4.subarray(0, 1000));
  return upload;
};

test('a draft is tidied, edited, published and deleted, all on the staff record', async () => {
  const draft = await addDraft(reviewer, {
    title: '  Two   words ',
    topics: ['Stress', 'stress'],
    body: 'One\r\n\r\n<b>Two</b>',
  });
  assert.deepEqual(
    [draft.title, draft.topics, draft.body, draft.status],
    ['Two words', ['stress'], 'One\n\n<b>Two</b>', 'draft'],
  );

  await ok(edit(draft, { title: 'Longer', body: 'word '.repeat(450) }));
  const published = await publish(reviewer, draft);
  assert.deepEqual([published.readingMinutes, published.publishedAt], [3, START]);
  assert.deepEqual(await ok((await server.addClient()).get(`/content/${draft.id}`)), published);
  assert.equal((await onDesk({ status: 'published', q: 'longer' })).length, 1);
  assert.deepEqual(await onDesk({ status: 'draft' }), []);

  await unpublish(reviewer, draft);
  await ok(reviewer.delete(`/review/content/${draft.id}`));
  await refused(reviewer.get(`/review/content/${draft.id}`), 404, 'not_found');
  const record = await server.db.many(
    sql`SELECT action FROM staff_actions WHERE subject_id = ${draft.id} ORDER BY action`,
  );
  assert.deepEqual(
    record.map(({ action }) => action.replace('content_', '')),
    ['deleted', 'edited', 'edited', 'published', 'unpublished'],
  );
});

test('a malformed draft names each wrong field', async () => {
  const wrong = {
    title: ' ',
    topics: [],
    language: 'fr',
    summary: 'a\0',
    body: 'a'.repeat(30_001),
  };
  const { fields } = await refused(
    reviewer.post('/review/content', { ...ARTICLE, ...wrong }),
    400,
    'invalid_input',
  );
  assert.deepEqual(fields, {
    title: 'required',
    topics: 'too_few:1',
    language: 'choose_one',
    summary: 'invalid_characters',
    body: 'too_long:30000',
  });
});

test('of two edits made from the same revision, one is refused', async () => {
  const draft = await addDraft(reviewer);
  const answers = await Promise.all(['Mine', 'Yours'].map(title => edit(draft, { title })));
  assert.deepEqual(answers.map(answer => answer.status).sort(), [200, 409]);
});

test('an incomplete item cannot be published, nor a published one emptied', async () => {
  const { id } = await addDraft(reviewer, { type: 'video', body: '' });
  const { fields } = await refused(
    reviewer.post(`/review/content/${id}/publish`),
    422,
    'content_incomplete',
  );
  assert.deepEqual(fields, { body: 'needed_to_publish', video: 'needed_to_publish' });
  await refused(edit(await addArticle(reviewer), { body: ' ' }), 422, 'content_incomplete');
});

test('a video is served without a token, whole or by range', async () => {
  const { videoUrl, durationSec } = await publish(reviewer, await addVideo());
  assert.equal(durationSec, 60);
  assert.deepEqual(await ok(server.visitor.get(videoUrl)), MP4);

  const range = bytes => server.visitor.get(videoUrl, undefined, { Range: `bytes=${bytes}` });
  const { status, headers, body } = await range('100-199');
  assert.deepEqual(
    [status, headers.get('content-type'), body],
    [206, 'video/mp4', MP4.subarray(100, 200)],
  );
  await refused(range(`${MP4.length}-`), 416, 'invalid_input');
});

test('unpublishing ends the video address that clients were given', async () => {
  const published = await publish(reviewer, await addVideo());
  const draft = await unpublish(reviewer, published);
  await refused(server.visitor.get(published.videoUrl), 404, 'not_found');
  await ok(reviewer.get(draft.videoUrl));
});

test('a replaced or deleted video leaves no file behind', async () => {
  const first = await addVideo();
  const second = await ok(uploadVideo(reviewer, first, WEBM));
  assert.match((await storedFiles()).join(), /^[0-9a-f-]{36}\.webm$/);
  assert.equal((await reviewer.get(second.videoUrl)).headers.get('content-type'), 'video/webm');
  await refused(reviewer.get(first.videoUrl), 404, 'not_found');

  await ok(reviewer.delete(`/review/content/${first.id}`));
  assert.deepEqual(await storedFiles(), []);
});

test('a refused upload leaves no file behind, and the earlier video in place', async () => {
  const video = await addVideo();
  const before = await storedFiles();
  for (const bytes of ['<html>not a video</html>', '', MP4.subarray(0, 6), WEBM.subarray(0, 8)]) {
    const { fields } = await refused(uploadVideo(reviewer, video, bytes), 400, 'invalid_input');
    assert.deepEqual(fields, { video: 'not_a_video' });
  }
  await refused(reviewer.put(`/review/content/${video.id}/video`, {}), 400, 'invalid_input');
  await refused(uploadVideo(reviewer, await addDraft(reviewer), MP4), 422, 'not_a_video_item');
  await refused(uploadVideo(reviewer, { id: randomUUID() }, MP4), 404, 'not_found');
  assert.deepEqual(await storedFiles(), before);
  await ok(reviewer.get(video.videoUrl));
});

test('a video over the limit is refused before it is received', async () => {
  const upload = beginUpload(await addDraft(reviewer, { type: 'video' }), 2 * MAX_VIDEO_BYTES);
  const [answer] = await once(upload, 'response');
  answer.destroy();
  assert.deepEqual([answer.statusCode, await storedFiles()], [413, []]);
});

test('an upload that breaks off leaves no file behind', async t => {
  const watcher = watch(incoming);
  t.after(() => watcher.close());
  const changes = on(watcher, 'change');
  const untilIncoming = async count => {
    while ((await readdir(incoming)).length !== count) await changes.next();
  };

  const upload = beginUpload(await addDraft(reviewer, { type: 'video' }), MP4.length);
  await untilIncoming(1);
  await once(upload.destroy(), 'error');
  await untilIncoming(0);
  assert.deepEqual(await storedFiles(), []);
});

test('what a stopped server left half received is swept after a day', async () => {
  const [old, recent] = [`${Date.now() - 2 * DAY}_a`, `${Date.now()}_b`];
  await Promise.all([old, recent].map(name => writeFile(join(incoming, name), '')));
  await server.moveClock(START);
  assert.deepEqual(await readdir(incoming), [recent]);
});

test('the starter library arrives once, as model-written drafts that can be published', async () => {
  const startServer = () => content.prepare(server.services);
  await Promise.all([startServer(), startServer()]);
  assert.deepEqual(await onDesk({ status: 'published' }), []);

  for (const language of APP_LANGUAGES) {
    const articles = await onDesk({ language, type: 'article' });
    assert.deepEqual(articles.flatMap(item => item.topics).sort(), [...TOPICS, ...TOPICS].sort());
    assert.ok(articles.every(item => item.modelWritten && item.readingMinutes > 1));
  }

  const [deleted, ...kept] = await onDesk({ type: 'video' });
  await ok(reviewer.delete(`/review/content/${deleted.id}`));
  await startServer();
  assert.deepEqual(await onDesk({ type: 'video' }), kept);
  assert.equal((await storedFiles()).length, APP_LANGUAGES.length - 1);
  const { videoUrl } = await publish(reviewer, kept[0]);
  assert.deepEqual(await ok(server.visitor.get(videoUrl)), MP4);
});
