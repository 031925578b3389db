import { cancelFutureSessions } from '../appointments/cancelFutureSessions.js';
import { refreshNextFree } from '../availability/nextFree.js';
import { conflict, notFound } from '../http/errors.js';
import { notify } from '../notifications/announce.js';
import { recordStaffAction } from '../privacy/recordStaffAction.js';
import { lockApplication, saveApplication } from './applicationQueries.js';
import { readApplication } from './applications.js';
import { deleteUnusedFiles } from './fileQueries.js';
import { outcomeOf } from './vetting.js';

export const decideApplication = async (services, reviewer, { id, decision, version, reason }) => {
  const now = services.clock.now();
  await services.db.transaction(async tx => {
    const application = await lockApplication(tx, id);
    if (!application) throw notFound();
    if (version !== undefined && version !== application.version) {
      throw conflict('application_changed', 'This application changed after you opened it.');
    }
    const outcome = outcomeOf(decision, application);
    if (!outcome) {
      const message = `You cannot ${decision} an application that is ${application.status}.`;
      throw conflict('decision_not_open', message);
    }

    const { changes, action, notice } = outcome;
    await saveApplication(tx, { ...application, ...changes({ application, reason, now }) });
    await deleteUnusedFiles(tx, id);
    if (decision === 'suspend') {
      await cancelFutureSessions(services, tx, { id, role: 'psychologist' });
    } else {
      await refreshNextFree(tx, id, now);
    }
    await recordStaffAction(services, tx, { reviewerId: reviewer.id, action, subjectId: id });
    await notify(services, tx, { userId: id, kind: notice });
  });
  return readApplication(services, id);
};
