import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { localDate } from '@alento/domain/time.js';
import sql from 'sql-template-tag';
import { dropDatabase, ensureDatabase } from '../../dev/database.js';
import { prepareFeatures } from '../../server/features.js';
import { httpClient, ok, refused } from '../support/httpClient.js';
import { book, gridOf } from '../support/scheduling.js';
import { startReleaseProcess } from '../support/serverProcess.js';
import { newDatabaseUrl, startTestServer } from '../support/testServer.js';

const run = promisify(execFile);

const server = await startTestServer({ now: null });
await prepareFeatures(server.services);
const client = await server.addClient();
const latecomer = await server.addClient();
const psychologist = await server.addPsychologist({ displayName: 'José Antunes' });
const [takenSlot, freeSlot] = (await gridOf(client, psychologist)).slice(-2);
await ok(book(client, psychologist, takenSlot, { clientNote: 'I sleep badly.' }));
const mood = { date: localDate(Date.now(), 'UTC'), score: 2, tags: [], note: 'A heavy day.' };
await ok(client.put('/mood', { id: randomUUID(), ...mood }));

// The commands are those of docs/deployment.md.
const { databaseUrl, mediaDir } = server.services.settings;
const backup = await mkdtemp(join(tmpdir(), 'alento-backup-'));
const dump = join(backup, 'alento.dump');
const copy = { DATABASE_URL: newDatabaseUrl(), MEDIA_DIR: join(backup, 'media') };
await run('pg_dump', ['--format=custom', `--file=${dump}`, databaseUrl]);
await cp(mediaDir, copy.MEDIA_DIR, { recursive: true });
await ensureDatabase(copy.DATABASE_URL);
await run('pg_restore', [
  '--no-owner',
  '--single-transaction',
  `--dbname=${copy.DATABASE_URL}`,
  dump,
]);
const restored = await startReleaseProcess(server, copy);
const onCopy = person => httpClient(restored.url, person.accessToken);

after(async () => {
  await restored.stop();
  await Promise.all([
    server.close(),
    dropDatabase(copy.DATABASE_URL),
    rm(backup, { recursive: true }),
  ]);
});

test('a restored backup serves the same sessions, sealed notes, searches and videos', async () => {
  const { videoKey } = await server.db.one(
    sql`SELECT video_key FROM content_items WHERE type = 'video'`,
  );
  const lists = ['/appointments?when=upcoming', '/mood', '/notifications', '/psychologists?q=jose'];
  for (const path of lists) {
    const original = await ok(client.get(path));
    assert.equal(original.items.length, 1, path);
    assert.deepEqual(await ok(onCopy(client).get(path)), original);
  }
  const video = `/videos/${videoKey}`;
  assert.deepEqual(await ok(onCopy(client).get(video)), await ok(client.get(video)));
});

test('it takes new bookings, and still refuses a slot that was taken', async () => {
  await refused(book(onCopy(latecomer), psychologist, takenSlot), 409, 'slot_taken');
  await ok(book(onCopy(latecomer), psychologist, freeSlot));
});
