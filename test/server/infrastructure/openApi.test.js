import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import { contractOf } from '../../support/contract.js';
import { ok } from '../../support/httpClient.js';
import { book, february } from '../../support/scheduling.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);
const document = await ok(server.visitor.get('/openapi.json'));

test('the document is valid OpenAPI 3.1', async () => {
  assert.deepEqual(await new Validator().validate(document), { valid: true });
});

test('it describes a request by the schema that validates it', () => {
  const { requestBody, parameters } = document.paths['/appointments'].post;
  const { required, properties } = requestBody.content['application/json'].schema;
  assert.deepEqual(required, ['psychologistId', 'startsAt']);
  assert.equal(properties.startsAt.format, 'date-time');
  assert.deepEqual(
    parameters.map(({ name }) => name),
    ['idempotency-key'],
  );
});

test('a real answer matches it, and one with a stray or missing field does not', async () => {
  const { body } = await book(
    await server.addClient(),
    await server.addPsychologist(),
    february(4, '10:00'),
  );
  const holdToContract = changes =>
    contractOf(document)('POST', '/appointments', { status: 201, body: { ...body, ...changes } });
  assert.doesNotThrow(() => holdToContract({}));
  assert.throws(() => holdToContract({ idempotencyKey: 'leaked' }), /broke its contract/);
  assert.throws(() => holdToContract({ startsAt: undefined }), /broke its contract/);
});
