import { cancelFutureSessions } from '../appointments/cancelFutureSessions.js';
import { discardCode } from '../auth/mailedCodes.js';
import { lockUser } from '../auth/queries.js';
import { signOutDevices } from '../auth/signOutDevices.js';
import { notFound } from '../http/errors.js';
import { limitKeyOf } from '../infrastructure/rateLimits.js';
import { lockRequest, markCompleted } from './deletionQueries.js';
import {
  awaitOtherErasures,
  clearClientText,
  clearPsychologistText,
  deleteAccount,
  deleteContendedRows,
  deleteRateLimits,
  deleteSessionsOfNobody,
  dropQueuedJobs,
} from './erasureQueries.js';
import { recordStaffAction } from './recordStaffAction.js';

/** What names the person without hanging from their account. */
const dropLooseTraces = async (services, tx, { id, email }) => {
  const digests = [id, email].map(who => limitKeyOf(services.settings, who));
  await deleteRateLimits(tx, digests);
  await discardCode(services, tx, { email });
  await dropQueuedJobs(tx, id);
};

const erase = async (services, tx, userId) => {
  // The user, then the calendars: the order in which bookings and profile changes lock them.
  const user = await lockUser(tx, userId);
  await cancelFutureSessions(services, tx, user);
  const clearText = user.role === 'client' ? clearClientText : clearPsychologistText;
  await clearText(tx, user.id);
  await deleteContendedRows(tx, user.id);
  // The cascade would delete the devices too, but leave their sockets open.
  await signOutDevices(services, tx, user.id);
  await deleteAccount(tx, user.id);
  await deleteSessionsOfNobody(tx, user);
  await dropLooseTraces(services, tx, user);
};

/** Completing a request again changes nothing, so a lost reply can be retried. */
export const completeDeletion = (services, reviewer, requestId) =>
  services.db.transaction(async tx => {
    await awaitOtherErasures(tx);
    const request = await lockRequest(tx, requestId);
    if (!request) throw notFound();
    if (request.status === 'done') return request;

    await erase(services, tx, request.userId);
    await recordStaffAction(services, tx, {
      reviewerId: reviewer.id,
      action: 'deletion_completed',
      subjectId: request.userId,
    });
    return markCompleted(tx, requestId, services.clock.now());
  });
