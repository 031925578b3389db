import { pageOf } from '../http/paging.js';
import { findMoodMonths } from './queries.js';

// Ninety days touch four calendar months at most, so Progress needs one request.
const MONTHS_PER_PAGE = 4;

export const entriesIn = (sealer, months) =>
  months.flatMap(({ sealedEntries }) => sealer.open(sealedEntries));

export const listMood = async ({ db, sealer }, client, { from, to, after: [before] = [] }) => {
  const found = await findMoodMonths(db, client.id, {
    from,
    to,
    before,
    limit: MONTHS_PER_PAGE + 1,
  });
  const { items: months, next } = pageOf(found, ({ month }) => [month], MONTHS_PER_PAGE);
  const inRange = ({ date }) => (!from || date >= from) && (!to || date <= to);
  return { items: entriesIn(sealer, months).filter(inRange), next };
};
