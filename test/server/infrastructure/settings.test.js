import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { readSettings } from '../../../server/settings.js';
import { startProxy } from '../../support/loopbackProxy.js';

const COMPLETE = {
  DATABASE_URL: 'postgres://alento@localhost/alento',
  PUBLIC_URL: 'https://alento.example/',
  TOKEN_SECRET: '1'.repeat(64),
  DATA_KEY: ` ${'2'.repeat(64)}\r`,
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Alento <hello@alento.example>',
  TURN_URL: 'turn:relay.example:3478, turns:relay.example:443',
  TURN_SECRET: 'shared with coturn',
};

test('settings are read as people write them', () => {
  const { publicUrl, dataKey, relay, currency, port } = readSettings({
    ...COMPLETE,
    CURRENCY: 'brl',
    PORT: '',
  });
  assert.deepEqual(
    [publicUrl, dataKey, currency, port],
    ['https://alento.example', '2'.repeat(64), 'BRL', 3000],
  );
  assert.deepEqual(relay.urls, ['turn:relay.example:3478', 'turns:relay.example:443']);
});

test('the release server names every missing or malformed setting, shows no value, and exits', () => {
  const env = { ...COMPLETE, DATA_KEY: 'too-short', TOKEN_SECRET: '', PORT: 'eighty' };
  const { status, stderr } = spawnSync(process.execPath, ['server/index.js'], {
    env,
    encoding: 'utf8',
  });
  assert.equal(status, 1);
  for (const complaint of [/PORT must be/, /TOKEN_SECRET is missing/, /DATA_KEY must be 64 hex/])
    assert.match(stderr, complaint);
  assert.doesNotMatch(stderr, /too-short/);
});

test('with no database to reach, it says what to check, shows no password, and exits', async t => {
  const deadEnd = await startProxy();
  t.after(deadEnd.close);
  const env = {
    ...COMPLETE,
    DATABASE_URL: `postgres://alento:hush@127.0.0.1:${deadEnd.port}/alento`,
  };
  const { code, stderr } = await promisify(execFile)(process.execPath, ['server/index.js'], {
    env,
  }).catch(failure => failure);
  assert.equal(code, 1);
  assert.match(stderr, /^Alento cannot start: .+\nCheck that PostgreSQL is running.+\n$/);
  assert.doesNotMatch(stderr, /hush/);
});
