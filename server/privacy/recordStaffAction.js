import { insertStaffAction } from './staffQueries.js';

/** Call it in the action's own transaction. `reviewerId` is null for a server command. */
export const recordStaffAction = ({ clock }, tx, { reviewerId, action, subjectId }) =>
  insertStaffAction(tx, { reviewerId, action, subjectId, actedAt: clock.now() });
