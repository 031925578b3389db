import { notFound } from '../http/errors.js';
import { PAGE_SIZE, pageOf } from '../http/paging.js';
import { photoUrl } from '../psychologists/photoUrl.js';
import { findOwnSession, listSessions, listSessionsById } from './listQueries.js';

// Enough for most weeks of an agenda in one request.
const RANGE_PAGE_SIZE = 60;

export const presentSession = (
  { sealer },
  { sealedClientNote, sealedCancelReason, clientName, psychologistName, photoId, ...session },
) => ({
  ...session,
  videoCallId: session.id,
  client: { displayName: clientName, photoUrl: null },
  psychologist: { displayName: psychologistName, photoUrl: photoUrl(photoId) },
  clientNote: sealer.open(sealedClientNote),
  cancelReason: sealer.open(sealedCancelReason),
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
