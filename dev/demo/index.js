import { runDueWork } from '../dueWork.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../logins.js';
import { addUser, findUserByEmail } from '../records.js';
import { publishDemoContent } from './content.js';
import { addDemoDeletionRequests } from './deletionRequests.js';
import { addDemoPsychologists } from './psychologists.js';
import { addDemoSessions } from './sessions.js';
import { addWellbeingHistory } from './wellbeing.js';

export const loadDemoOnce = async services => {
  if (await findUserByEmail(services, TEST_LOGINS.reviewer)) return;
  const addLogin = (role, displayName) =>
    addUser(services, {
      role,
      displayName,
      email: TEST_LOGINS[role],
      password: TEST_PASSWORD,
      timeZone: 'Europe/Lisbon',
    });

  await addLogin('reviewer', 'Robin Vale');
  const client = await addLogin('client', 'Sam');
  const [psychologist] = await addDemoPsychologists(services);
  await addDemoSessions(services, client, psychologist);
  await addWellbeingHistory(services, client);
  await publishDemoContent(services);
  await addDemoDeletionRequests(services);
  await runDueWork(services);
};
