import { recordStaffAction } from '../privacy/recordStaffAction.js';
import { ensureAccount, findUser, insertUser } from './queries.js';

/**
 * Gives the user at this address, who is made a reviewer unless they have a role already. A client
 * or psychologist keeps theirs: they have sessions and notes that no reviewer may see.
 */
export const makeReviewer = (services, email) =>
  services.db.transaction(async tx => {
    const id = await ensureAccount(tx, email);
    const made = await insertUser(tx, {
      id,
      role: 'reviewer',
      displayName: email.split('@')[0],
      birthDate: null,
      timeZone: 'UTC',
      language: 'en',
      consentedAt: null,
      createdAt: services.clock.now(),
    });
    if (made) {
      await recordStaffAction(services, tx, {
        reviewerId: null,
        action: 'reviewer_added',
        subjectId: id,
      });
    }
    return findUser(tx, id);
  });
