import { DAY } from '@alento/domain/time.js';
import { requestDeletion } from '../../server/privacy/requestDeletion.js';
import { addUser } from '../records.js';

const LEAVERS = [
  { displayName: 'Freya Solheim', email: 'freya@alento.test', daysAgo: 24 },
  { displayName: 'Caio Valente', email: 'caio@alento.test', daysAgo: 2 },
];

export const addDemoDeletionRequests = async services => {
  for (const { daysAgo, ...profile } of LEAVERS) {
    const askedAt = new Date(services.clock.now() - daysAgo * DAY);
    const backThen = { ...services, clock: { now: () => askedAt } };
    await requestDeletion(backThen, await addUser(backThen, profile));
  }
};
