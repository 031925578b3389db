import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY, toMs } from '@alento/domain/time.js';
import { until } from '../support/faults.js';
import { httpClient } from '../support/httpClient.js';
import { gridOf } from '../support/scheduling.js';

const CLIENTS = 12;
const PSYCHOLOGISTS = 4;
// Few enough that clients race for them.
const SLOTS_EACH = 24;
const SESSIONS_EACH = 3;
const THINKING_MS = 100;

const several = (length, make) => Promise.all(Array.from({ length }, () => make()));

/** Clients who book up to their limit and then keep moving their sessions, spread over `urls`. */
export const startBookingLoad = async (server, urls) => {
  const psychologists = await several(PSYCHOLOGISTS, server.addPsychologist);
  const clients = await several(CLIENTS, server.addClient);
  const slots = (await gridOf(clients[0], psychologists[0]))
    .filter(startsAt => toMs(startsAt) > Date.now() + 2 * DAY)
    .slice(0, SLOTS_EACH);

  const confirmed = [];
  const surprises = [];
  let retries = 0;
  let running = true;

  /** As the app does: the same request under the same key, until a server gives its verdict. */
  const insist = async (api, path, body) => {
    const headers = { 'Idempotency-Key': randomUUID() };
    let answer;
    await until('a server answers', async () => {
      answer = await api.post(path, body, headers).catch(error => ({ error }));
      const unanswered = answer.error || answer.status >= 500;
      if (unanswered) retries += 1;
      return !unanswered;
    });
    return answer;
  };

  const keepBooking = async (client, index) => {
    const api = httpClient(urls[index % urls.length], client.accessToken);
    const psychologistId = psychologists[Math.floor((index * PSYCHOLOGISTS) / CLIENTS)].id;
    const held = [];
    for (let turn = 0; running; turn += 1) {
      const startsAt = slots[turn % slots.length];
      const moving = held.length === SESSIONS_EACH;
      const { body } = await (moving
        ? insist(api, `/appointments/${held[0].id}/reschedule`, { startsAt })
        : insist(api, '/appointments', { psychologistId, startsAt }));
      if (!body.error) {
        if (moving) held.shift();
        held.push(body);
        confirmed.push(body);
      } else if (body.error.code !== 'slot_taken') {
        surprises.push(body.error);
      }
      await pause(THINKING_MS);
    }
    return held;
  };
  const finished = Promise.all(clients.map(keepBooking));

  const untilMore = (description, count) => more => {
    const goal = count() + more;
    return until(description, () => count() >= goal);
  };

  return {
    people: [...clients, ...psychologists],
    /** Every session that a server confirmed, moved ones included. */
    confirmed,
    untilConfirmed: untilMore('more bookings are confirmed', () => confirmed.length),
    untilRetried: untilMore('more requests have failed', () => retries),
    /** Gives the sessions that the clients believe they hold. */
    stop: async () => {
      running = false;
      const held = (await finished).flat();
      assert.deepEqual(surprises, []);
      return held;
    },
  };
};
