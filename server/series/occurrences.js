import { clientObstacle } from '@alento/domain/bookingLimits.js';
import { movedBy, nextStart, shiftsForClient, withoutPastDates } from '@alento/domain/series.js';
import { bookingWindow, findSlot } from '@alento/domain/slots.js';
import { toMs } from '@alento/domain/time.js';
import { insertSession, listBookedSessions, lockClient } from '../appointments/queries.js';
import { changeCalendar } from '../availability/changeCalendar.js';
import { eachApart } from '../infrastructure/eachApart.js';
import { announceBooking } from '../notifications/announce.js';
import { tellOfSeries } from './ownSeries.js';
import {
  addSessionToSeries,
  findSeries,
  listSeriesStartingBy,
  storeNextOccurrence,
} from './queries.js';

/** Books the series' next date under the rules of any booking. False when they forbid it. */
const bookOccurrence = async (services, tx, series, { client, calendar }) => {
  const { id: seriesId, clientId, psychologistId } = series;
  const now = services.clock.now();
  const startsAt = nextStart(series, calendar.timeZone);
  const held = await listBookedSessions(tx, { id: clientId, role: 'client' });

  const bookedByHand = held.find(
    session => session.psychologistId === psychologistId && toMs(session.startsAt) === startsAt,
  );
  if (bookedByHand) {
    await addSessionToSeries(tx, bookedByHand.id, seriesId);
    return true;
  }

  const holds = calendar.holds.filter(hold => hold.id !== seriesId);
  const slot = findSlot({ ...calendar, holds }, startsAt, now);
  if (!slot || !calendar.listed || client.deletionRequestedAt || clientObstacle(held, slot, now))
    return false;

  const terms = { priceCents: calendar.priceCents, currency: services.settings.currency };
  const session = await insertSession(
    tx,
    { clientId, psychologistId, seriesId, ...slot, ...terms },
    now,
  );
  await announceBooking(services, tx, session);
  return true;
};

/**
 * Books or skips each date of the series that is inside the horizon. Needs withSeriesLocked. Gives
 * the start of the first date that was booked, or else of the first that is still held.
 */
export const bookDueOccurrences = async (services, tx, series, locked) => {
  const { clientId, psychologistId } = series;
  const { timeZone } = locked.calendar;
  const now = services.clock.now();

  let firstBooked;
  let due = withoutPastDates(series, timeZone, now);
  for (; nextStart(due, timeZone) <= bookingWindow(now).to; due = movedBy(1, due)) {
    const startsAt = new Date(nextStart(due, timeZone));
    const tell = (kind, ...userIds) =>
      tellOfSeries(services, tx, series, { kind, userIds, startsAt });
    if (await bookOccurrence(services, tx, due, locked)) firstBooked ??= startsAt;
    else await tell('series_skipped', clientId, psychologistId);
    if (shiftsForClient(due, timeZone, locked.client.timeZone))
      await tell('series_hour_shifts', clientId);
  }
  await storeNextOccurrence(tx, due, timeZone);
  return firstBooked ?? new Date(nextStart(due, timeZone));
};

/** Takes the locks in booking's order, and runs `work(tx, series, locked)` on a fresh read. */
export const withSeriesLocked = (services, { id, clientId, psychologistId }, work) =>
  services.db.transaction(async tx => {
    const client = await lockClient(tx, clientId);
    return changeCalendar(services, tx, psychologistId, async calendar =>
      work(tx, await findSeries(tx, id), { client, calendar }),
    );
  });

export const bookEnteringOccurrences = async services => {
  const horizon = new Date(bookingWindow(services.clock.now()).to);
  await eachApart(services, await listSeriesStartingBy(services.db, horizon), entering =>
    withSeriesLocked(services, entering, async (tx, series, locked) => {
      if (series?.status === 'accepted') await bookDueOccurrences(services, tx, series, locked);
    }),
  );
};
