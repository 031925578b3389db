import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, localDate, toIso, toMs } from '@alento/domain/time.js';
import { movedBy, nextStart } from '@alento/domain/series.js';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { onWeekdays } from '../../../dev/records.js';
import { sweepNextFree } from '../../../server/availability/nextFree.js';
import { settleSessions } from '../../../server/appointments/attendance.js';
import seriesFeature from '../../../server/series/index.js';
import { ok } from '../../support/httpClient.js';
import { book, changeHours, gridOf, upcomingOf } from '../../support/scheduling.js';
import { START, startTestServer } from '../../support/testServer.js';

// Between them these change their clocks on four different dates from February to July.
const ZONES = [
  'America/New_York',
  'Europe/London',
  'Australia/Sydney',
  'America/Santiago',
  'Asia/Kolkata',
];
const END = toMs('2027-08-01T00:00Z');
const ACTIONS_A_STEP = 4;

const server = await startTestServer();
after(server.close);

const dice = fc.sample(fc.noBias(fc.nat()), { seed: 7, numRuns: 10_000 });
const roll = sides => dice.pop() % sides;
const anyOf = list => list[roll(list.length)];

const people = (count, add) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => add({ timeZone: ZONES[index % ZONES.length] })),
  );
const clients = await people(25, server.addClient);
const stranger = await server.addClient();
// Few hours, some of them in the night of a clock change, so that clients compete for them.
const HOURS = [...onWeekdays([0], '01:00', '04:00'), ...onWeekdays([2, 4], '09:00', '12:00')];
const psychologists = await people(3, details =>
  server.addPsychologist({ ...details, blocks: HOURS }),
);

const psychologistOf = ({ psychologistId }) =>
  psychologists.find(({ id }) => id === psychologistId);
const soon = () => localDate(toMs(server.services.clock.now()) + roll(21) * 24 * HOUR, 'UTC');

const bookAny = async client => {
  const psychologist = anyOf(psychologists);
  const startsAt = anyOf(await gridOf(client, psychologist));
  return startsAt && book(client, psychologist, startsAt);
};

const withSession = act => async client => {
  const session = anyOf(await upcomingOf(client));
  return session ? act(client, session, `/appointments/${session.id}`) : bookAny(client);
};

const cancel = withSession((client, session, path) =>
  anyOf([client, psychologistOf(session)]).post(`${path}/cancel`, { reason: 'Away' }),
);

const move = withSession(async (client, session, path) => {
  const startsAt = anyOf(await gridOf(client, psychologistOf(session)));
  return startsAt && client.post(`${path}/reschedule`, { startsAt });
});

const keepHour = withSession(async (client, session, path) => {
  const asked = await client.post(`${path}/series`, { everyWeeks: anyOf([1, 2]) });
  return asked.status === 201
    ? psychologistOf(session).post(`/series/${asked.body.id}/accept`)
    : asked;
});

const editHours = () =>
  changeHours(
    anyOf(psychologists),
    anyOf([
      { blockedDates: [soon(), soon()] },
      { timeOff: [{ date: soon(), startTime: '09:30', endTime: '10:30' }] },
      { sessionMinutes: anyOf([50, 50, 45]) },
      { blocks: anyOf([HOURS, HOURS, HOURS.slice(0, 2)]) },
      { acceptingNewClients: roll(4) > 0 },
    ]),
  );

const ACTIONS = [
  bookAny,
  bookAny,
  bookAny,
  bookAny,
  keepHour,
  keepHour,
  keepHour,
  move,
  cancel,
  editHours,
];

const assertNone = async (what, query) => assert.deepEqual(await server.db.many(query), [], what);

const assertCalendarsAreSound = async now => {
  await assertNone(
    'an overlap',
    sql`
    SELECT a.id FROM appointments a JOIN appointments b ON a.id < b.id
      AND (a.client_id = b.client_id OR a.psychologist_id = b.psychologist_id)
      AND a.starts_at < b.ends_at AND b.starts_at < a.ends_at
    WHERE a.status = 'booked' AND b.status = 'booked'`,
  );
  await assertNone(
    'a fourth booking',
    sql`
    SELECT client_id FROM appointments WHERE status = 'booked' AND starts_at > ${toIso(now)}
    GROUP BY client_id HAVING count(*) > 3`,
  );

  const { items: cards } = await ok(stranger.get('/psychologists'));
  for (const psychologist of psychologists) {
    const [firstSlot = null] = await gridOf(stranger, psychologist);
    assert.equal(cards.find(card => card.id === psychologist.id).nextFreeAt, firstSlot);
  }
};

// The moment of danger: time has moved on, and the sweep has not yet booked the hours that entered.
const assertNoHeldHourIsOffered = async () => {
  const holds = await server.db.many(sql`SELECT * FROM series WHERE status = 'accepted'`);
  for (const psychologist of psychologists) {
    const heldStarts = holds
      .filter(hold => hold.psychologistId === psychologist.id)
      .flatMap(hold =>
        [0, 1].map(ahead => toIso(nextStart(movedBy(ahead, hold), psychologist.timeZone))),
      );
    const offered = await gridOf(stranger, psychologist);
    assert.deepEqual(
      offered.filter(start => heldStarts.includes(start)),
      [],
    );
  }
};

const passTimeUntil = async now => {
  server.services.clock.set(now);
  await assertNoHeldHourIsOffered();
  if (roll(5) > 0) {
    await server.db.run(sql`
      UPDATE appointments SET client_joined_at = starts_at, psychologist_joined_at = starts_at
      WHERE status = 'booked' AND starts_at < ${toIso(now)}`);
  }
  // Scheduling's own sweeps only: mailing six months of notices would take most of the time.
  for (const step of [settleSessions, ...seriesFeature.sweeps, sweepNextFree])
    await step(server.services);
};

test('six months of a busy practice never break a booking rule', async () => {
  for (let now = toMs(START); now < END; now += (1 + roll(72)) * HOUR) {
    await passTimeUntil(now);
    for (let turn = 0; turn < ACTIONS_A_STEP; turn += 1) {
      // Half the turns go to five keen clients, who run into the limit of three.
      const answer = await anyOf(ACTIONS)(anyOf(roll(2) ? clients : clients.slice(0, 5)));
      if (answer)
        assert.ok([200, 201, 409, 422].includes(answer.status), JSON.stringify(answer.body));
    }
    await assertCalendarsAreSound(now);
  }

  const { sessions, regular } = await server.db.one(
    sql`SELECT count(*) AS sessions, count(series_id) AS regular FROM appointments`,
  );
  assert.ok(sessions > 300 && regular > 100, `Too quiet to prove much: ${sessions}, ${regular}`);
});
