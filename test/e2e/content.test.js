import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { publishDemoContent } from '../../dev/demo/content.js';
import {
  control,
  DESKTOP,
  field,
  sees,
  sheet,
  shown,
  startBrowserTest,
  stopsSeeing,
  tap,
  type,
} from '../support/browser.js';
import { SAMPLE_VIDEO } from '../support/content.js';
import { ok } from '../support/httpClient.js';
import { START } from '../support/testServer.js';

const { server, openApp } = await startBrowserTest();
await publishDemoContent(server.services);
const reviewer = await server.addReviewer();

const onDesk = async q => (await ok(reviewer.get(`/review/content?q=${q}`))).items;

test('Home recommends by mood without telling the server, and leads to the library', async t => {
  const client = await server.addClient();
  await ok(
    client.put('/mood', {
      id: randomUUID(),
      date: START.slice(0, 10),
      score: 2,
      tags: ['insecure'],
    }),
  );
  const page = await openApp(t, { as: client });
  await sees(page, 'Answering your inner critic');
  await sees(page, 'You are more than your results');
  const asked = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  assert.deepEqual(
    new Set(asked.filter(url => url.startsWith(`${server.url}/content`))),
    new Set([`${server.url}/content/highlights`]),
  );

  await tap(page, 'Library');
  await sees(page, 'Rest that really restores you');
  await tap(page, 'Anxiety', 'radio');
  await stopsSeeing(page, 'Rest that really restores you');
  await type(page, 'Search the library', 'PANICO');
  await stopsSeeing(page, 'Give your worries an appointment');
  await control(page, /onda de pânico.*2 min read · Portuguese/).waitFor();

  await tap(page, 'Videos', 'tab');
  await tap(page, 'Clear filters');
  await sees(page, 'Rest that really restores you');
});

test('the breathing video recovers from a failed start, plays and seeks', async t => {
  const page = await openApp(t, { as: await server.addClient(), path: 'library' });
  await tap(page, /One minute of slower breathing/);
  await sees(page, 'This video has no sound and no words.');
  await page.route('**/videos/*', route => route.abort());
  await tap(page, 'Play the video');
  await sees(page, "This video didn't play.");
  await page.unroute('**/videos/*');
  await tap(page, 'Try again');

  const playsPast = seconds =>
    page.waitForFunction(time => document.querySelector('video')?.currentTime > time, seconds);
  await playsPast(0);
  const landedAt = await page.locator('video').evaluate(video => {
    video.currentTime = 45;
    return new Promise(resolve => (video.onseeked = () => resolve(video.currentTime)));
  });
  assert.ok(landedAt >= 45);
  await playsPast(45);
});

test('a reviewer writes beside a preview, publishes, unpublishes and deletes', async t => {
  const page = await openApp(t, { as: reviewer, path: 'content', viewport: DESKTOP });
  await tap(page, 'New item');
  await type(page, 'Title', 'Sunday evenings');
  await tap(page, 'Stress', 'checkbox');
  await tap(page, 'Publish');
  await sees(page, 'A published item needs this.');

  await type(
    page,
    'Text',
    `## Plan less\n\n<b>Raw</b> ![A lake](${server.url}/lake.png) [More](${server.url})`,
  );
  const preview = page.getByRole('region', { name: 'Preview' });
  await control(preview, 'Plan less', 'heading').waitFor();
  await sees(preview, '<b>Raw</b> A lake');
  assert.equal(await preview.locator('b, img').count(), 0);
  assert.equal(await control(preview, 'More', 'link').getAttribute('rel'), 'noopener noreferrer');

  const statuses = async () => (await onDesk('sunday')).map(item => item.status);
  await tap(page, 'Publish');
  await sees(page, 'Clients can see it now.');
  assert.deepEqual(await statuses(), ['published']);

  await tap(page, 'Unpublish');
  await tap(sheet(page), 'Unpublish');
  await sees(page, 'It is a draft again.');
  assert.deepEqual(await statuses(), ['draft']);

  await type(page, 'Title', 'Sunday nights');
  await tap(page, 'Back');
  await tap(sheet(page), 'Keep editing');
  await tap(page, 'Delete');
  await tap(sheet(page), 'Delete');
  await control(page, 'New item').waitFor();
  assert.deepEqual(await statuses(), []);
});

test('an upload shows its progress, can be stopped, and is tried again on the same item', async t => {
  const page = await openApp(t, { as: reviewer, path: 'content/edit' });
  await tap(page, 'Video', 'radio');
  await type(page, 'Title', 'Lunchtime pause');
  await type(page, 'Transcript', 'A circle grows and shrinks.');
  await tap(page, 'Stress', 'checkbox');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Choose a video'),
  ]);
  await chooser.setFiles(SAMPLE_VIDEO);
  await page.waitForFunction(() => document.querySelector('video')?.readyState > 1);

  const stall = () => {};
  await page.route('**/video?*', stall, { times: 1 });
  await Promise.all([page.waitForRequest('**/video?*'), tap(page, 'Publish')]);
  await control(page, /Sending/, 'progressbar').waitFor();
  await tap(page, 'Stop');
  await sees(page, 'You stopped the upload.');
  assert.equal(await field(page, 'Title').inputValue(), 'Lunchtime pause');

  await tap(page, 'Publish');
  await sees(page, 'Clients can see it now.');
  assert.equal(await shown(page, 'will be sent when you save').count(), 0);
  assert.deepEqual(
    (await onDesk('lunchtime')).map(item => [item.status, item.durationSec]),
    [['published', 60]],
  );
});
