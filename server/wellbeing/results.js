import { randomUUID } from 'node:crypto';
import { scoreAnswers } from '@alento/domain/assessments.js';
import { instantAt } from '@alento/domain/time.js';
import { notFound } from '../http/errors.js';
import { PAGE_SIZE, pageOf } from '../http/paging.js';
import { deleteResult, findResult, findResults, upsertResult } from './queries.js';

export const openResult = (sealer, { id, userId, takenAt, sealedOutcome }) => ({
  id,
  userId,
  ...sealer.open(sealedOutcome),
  takenAt,
});

export const submitAnswers = async ({ db, clock, sealer }, client, submission) => {
  const { id = randomUUID(), definitionId, answers } = submission;
  const row = await upsertResult(db, {
    id,
    userId: client.id,
    takenAt: clock.now(),
    sealedOutcome: sealer.seal({ definitionId, answers, ...scoreAnswers(submission) }),
  });
  return openResult(sealer, row);
};

/** `from` and `to` are dates in the client's zone. */
export const listResults = async ({ db, sealer }, client, { from, to, after }) => {
  const found = await findResults(db, client.id, {
    since: from && new Date(instantAt(from, '00:00', client.timeZone)),
    until: to && new Date(instantAt(to, '24:00', client.timeZone)),
    before: after,
    limit: PAGE_SIZE + 1,
  });
  const { items, next } = pageOf(found, ({ takenAt, arrival }) => [takenAt, arrival]);
  return { items: items.map(row => openResult(sealer, row)), next };
};

export const readResult = async ({ db, sealer }, client, id) => {
  const row = await findResult(db, client.id, id);
  if (!row) throw notFound();
  return openResult(sealer, row);
};

export const removeResult = async ({ db }, client, id) => {
  if (!(await deleteResult(db, client.id, id))) throw notFound();
};
