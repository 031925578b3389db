import { erasureDueAt } from '@alento/domain/erasure.js';
import { signOutDevices } from '../auth/signOutDevices.js';
import { deleteOpenRequest, ensureRequest, setDeletionRequestedAt } from './deletionQueries.js';

/** Asking again gives the same request, so a lost reply does not move the deadline. */
export const requestDeletion = (services, account) =>
  services.db.transaction(async tx => {
    const requestedAt = services.clock.now();
    const request = await ensureRequest(tx, {
      userId: account.id,
      requestedAt,
      dueAt: new Date(erasureDueAt(requestedAt)),
    });
    await setDeletionRequestedAt(tx, account.id, request.requestedAt);
    await signOutDevices(services, tx, account.id, { except: account.deviceId });
    return request;
  });

export const withdrawDeletion = ({ db }, user) =>
  db.transaction(async tx => {
    await deleteOpenRequest(tx, user.id);
    await setDeletionRequestedAt(tx, user.id, null);
  });
