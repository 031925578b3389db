import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { ok } from '../../support/httpClient.js';
import { book, february } from '../../support/scheduling.js';
import { START, startTestServer } from '../../support/testServer.js';

test('a mail that a spam filter refuses does not hold up the cancellation after it', async t => {
  const subjects = [];
  const filter = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, session, answer) => {
      const isFirst = subjects.push((await simpleParser(stream)).subject) === 1;
      answer(isFirst ? Object.assign(new Error('Spam'), { responseCode: 554 }) : null);
    },
  });
  await once(filter.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://127.0.0.1:${filter.server.address().port}`;
  const server = await startTestServer({ settings: { smtpUrl } });
  t.after(() => server.close().finally(() => filter.close()));

  const psychologist = await server.addPsychologist();
  const { id } = await ok(book(await server.addClient(), psychologist, february(4, '10:00')));
  await server.moveClock(START);
  await ok(psychologist.post(`/appointments/${id}/cancel`, { reason: 'Ill' }));
  await server.mailTo(psychologist.email);
  assert.equal(subjects.filter(subject => /cancelled/i.test(subject)).length, 2);
});
