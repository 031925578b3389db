import { findRequestOf } from './deletionQueries.js';
import { findStaffActionsInvolving } from './staffQueries.js';

export const personalData = async ({ db }, user) => ({
  deletionRequest: await findRequestOf(db, user.id),
  staffActions: await findStaffActionsInvolving(db, user.id),
});
