import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ok, refused } from '../../support/httpClient.js';
import { START, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

test('health answers when the database does', async () => {
  assert.deepEqual(await ok(server.visitor.get('/health')), { status: 'ok' });
});

test('an unknown path gets the one error shape', async () => {
  await refused(server.visitor.get('/nowhere'), 404, 'not_found');
});

test("answers are never cached, and carry the server's time and security headers", async () => {
  const { headers } = await server.visitor.get('/installation');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(Date.parse(headers.get('date')), Date.parse(START));
  assert.match(headers.get('content-security-policy'), /default-src 'self'/);
  assert.equal(headers.get('x-powered-by'), null);
});
