import { id, instant } from '@alento/domain/schemas/fields.js';
import { DAY, toMs } from '@alento/domain/time.js';
import * as z from 'zod';
import { refreshStaleNextFree } from '../availability/nextFree.js';
import { notFound } from '../http/errors.js';
import { cursor, pageOf } from '../http/paging.js';
import { listCards, listProfile } from './directoryQueries.js';
import { photoUrl } from './photoUrl.js';

const WEEK = 7 * DAY;
// Where PostgreSQL sorts those whom a new client cannot book.
const LAST = 'infinity';

export const directoryCursor = cursor(z.union([z.literal(LAST), instant]), id);

// Refreshing a row can move it off the page and another stale one onto it, hence the repeat.
const withFreshSlots = async (services, read) => {
  const rows = await read();
  const staleIds = rows.filter(row => row.stale).map(row => row.id);
  if (staleIds.length === 0) return rows;
  await refreshStaleNextFree(services, staleIds);
  return withFreshSlots(services, read);
};

const presentCard = ({ currency }, row) => ({
  id: row.id,
  displayName: row.displayName,
  photoUrl: photoUrl(row.photoId),
  specialties: row.specialties,
  approach: row.approach,
  languages: row.languages,
  priceCents: row.priceCents,
  currency,
  sessionMinutes: row.sessionMinutes,
  acceptingNewClients: row.acceptingNewClients,
  nextFreeAt: row.nextFreeAt,
});

export const findPsychologists = async (services, { availableThisWeek, ...filters }) => {
  const { db, clock, settings } = services;
  const freeBy = availableThisWeek ? new Date(toMs(clock.now()) + WEEK) : undefined;
  const rows = await withFreshSlots(services, () =>
    listCards(db, { ...filters, freeBy }, clock.now()),
  );
  const cards = rows.map(row => presentCard(settings, row));
  return pageOf(cards, card => [card.nextFreeAt ?? LAST, card.id]);
};

export const showPsychologist = async (services, psychologistId) => {
  const { db, clock, settings } = services;
  const [row] = await withFreshSlots(services, () => listProfile(db, psychologistId, clock.now()));
  if (!row) throw notFound();
  const { bio, registrationNumber, approvedAt } = row;
  return { ...presentCard(settings, row), bio, registrationNumber, approvedAt };
};
