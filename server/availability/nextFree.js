import { nextFreeSlot } from '@alento/domain/slots.js';
import { toMs } from '@alento/domain/time.js';
import {
  findStaleNextFree,
  loadCalendars,
  lockCalendars,
  storeNextFree,
} from './calendarQueries.js';

const BATCH_SIZE = 100;

/** The calendar as someone sees it who is not yet a client. */
export const asSeenByNewClient = calendar =>
  calendar.acceptingNewClients ? calendar : { ...calendar, blocks: [] };

const isStored = ({ startsAt, staleAt }, { nextFreeAt, nextFreeStaleAt }) =>
  startsAt === (nextFreeAt && toMs(nextFreeAt)) && staleAt === toMs(nextFreeStaleAt);

/** Stores what Find shows for calendars that the transaction has locked. */
export const keepNextFree = async (tx, calendars, now) => {
  const moved = calendars.flatMap(calendar => {
    const slot = nextFreeSlot(asSeenByNewClient(calendar), now);
    return isStored(slot, calendar) ? [] : { ...slot, psychologistId: calendar.psychologistId };
  });
  if (moved.length > 0) await storeNextFree(tx, moved);
};

const refreshAll = async (tx, psychologistIds, now) => {
  await lockCalendars(tx, psychologistIds);
  await keepNextFree(tx, await loadCalendars(tx, psychologistIds, now), now);
};

export const refreshNextFree = (tx, psychologistId, now) => refreshAll(tx, [psychologistId], now);

export const refreshStaleNextFree = async ({ db, clock }, psychologistIds) => {
  for (let first = 0; first < psychologistIds.length; first += BATCH_SIZE) {
    const batch = psychologistIds.slice(first, first + BATCH_SIZE);
    await db.transaction(tx => refreshAll(tx, batch, clock.now()));
  }
};

export const sweepNextFree = async services =>
  refreshStaleNextFree(services, await findStaleNextFree(services.db, services.clock.now()));
