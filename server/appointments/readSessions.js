import { notFound } from '../http/errors.js';
import { PAGE_SIZE, pageOf } from '../http/paging.js';
import { photoUrl } from '../psychologists/photoUrl.js';
import { findOwnSession, listSessions, listSessionsById } from './listQueries.js';

// Enough for most weeks of an agenda in one request.
const RANGE_PAGE_SIZE = 60;

export const presentSession = ({ sealer }, row) => ({
  id: row.id,
  clientId: row.clientId,
  psychologistId: row.psychologistId,
  client: { displayName: row.clientName, photoUrl: null },
  psychologist: { displayName: row.psychologistName, photoUrl: photoUrl(row.photoId) },
  startsAt: row.startsAt,
  endsAt: row.endsAt,
  status: row.status,
  clientNote: sealer.open(row.sealedClientNote),
  cancelReason: sealer.open(row.sealedCancelReason),
  rescheduledFromId: row.rescheduledFromId,
  rescheduledToId: row.rescheduledToId,
  seriesId: row.seriesId,
  videoCallId: row.id,
  priceCents: row.priceCents,
  currency: row.currency,
  clientJoinedAt: row.clientJoinedAt,
  psychologistJoinedAt: row.psychologistJoinedAt,
  absenceAnnouncedAt: row.absenceAnnouncedAt,
  createdAt: row.createdAt,
  updatedAt: row.updatedAt,
});

export const ownSession = async (db, user, id) => {
  const session = await findOwnSession(db, user, id);
  if (!session) throw notFound();
  return session;
};

export const readSession = async (services, user, id) =>
  presentSession(services, await ownSession(services.db, user, id));

export const readSessionsById = async (services, ids) =>
  ids.length === 0
    ? []
    : (await listSessionsById(services.db, ids)).map(row => presentSession(services, row));

export const readSessions = async (services, user, filters) => {
  const size = filters.from && filters.to ? RANGE_PAGE_SIZE : PAGE_SIZE;
  const rows = await listSessions(
    services.db,
    user,
    { ...filters, limit: size + 1 },
    services.clock.now(),
  );
  return pageOf(
    rows.map(row => presentSession(services, row)),
    ({ startsAt, id }) => [startsAt, id],
    size,
  );
};
