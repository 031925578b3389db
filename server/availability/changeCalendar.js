import { freeSlots } from '@alento/domain/slots.js';
import { DAY } from '@alento/domain/time.js';
import { notifyAll } from '../notifications/announce.js';
import { loadCalendar, lockCalendar } from './calendarQueries.js';
import { asSeenByNewClient, keepNextFree } from './nextFree.js';
import { claimWaitingClients } from './waitlistQueries.js';

const gainsSlot = (before, after, now) => {
  const known = new Set(freeSlots(before, now).map(slot => slot.startsAt));
  return freeSlots(after, now).some(slot => !known.has(slot.startsAt));
};

const tellWaitlist = async (services, tx, before, after) => {
  const { psychologistId } = after;
  const now = services.clock.now();
  const existing = gainsSlot(before, after, now);
  const newcomers = gainsSlot(asSeenByNewClient(before), asSeenByNewClient(after), now);
  if (!existing && !newcomers) return;

  const stillBooked = new Set(after.booked.map(({ id }) => id));
  const freedSessionIds = before.booked.map(({ id }) => id).filter(id => !stillBooked.has(id));
  const quietSince = new Date(now - DAY);
  const waiting = await claimWaitingClients(tx, psychologistId, {
    existing,
    newcomers,
    quietSince,
    freedSessionIds,
    now,
  });
  await notifyAll(
    services,
    tx,
    waiting.map(({ clientId }) => ({ userId: clientId, kind: 'slot_opened', psychologistId })),
  );
};

/**
 * Runs `change(calendar)` under the calendar's lock, then brings Find up to date and tells the
 * waitlist if a time opened. The calendar is null for someone who has not applied, or was erased.
 */
export const changeCalendar = async (services, tx, psychologistId, change) => {
  const now = services.clock.now();
  await lockCalendar(tx, psychologistId);
  const before = await loadCalendar(tx, psychologistId, now);
  const result = await change(before);
  if (before) {
    const after = await loadCalendar(tx, psychologistId, now);
    await keepNextFree(tx, [after], now);
    if (after.listed && after.hasWaitlist) await tellWaitlist(services, tx, before, after);
  }
  return result;
};
