import { nextFreeSlot } from '@alento/domain/slots.js';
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

/** Stores what Find shows for calendars that the transaction has locked. */
export const keepNextFree = (tx, calendars, now) =>
  storeNextFree(
    tx,
    calendars.map(calendar => ({
      psychologistId: calendar.psychologistId,
      ...nextFreeSlot(asSeenByNewClient(calendar), now),
    })),
  );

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
