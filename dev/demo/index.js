import sql from 'sql-template-tag';
import { runDueWork } from '../dueWork.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../logins.js';
import { addUser } from '../records.js';

const withLogin = (role, profile) => ({
  role,
  email: TEST_LOGINS[role],
  password: TEST_PASSWORD,
  ...profile,
});

export const loadDemoOnce = async services => {
  if (await services.db.run(sql`SELECT FROM accounts WHERE email = ${TEST_LOGINS.reviewer}`))
    return;
  await addUser(
    services,
    withLogin('reviewer', { displayName: 'Robin Vale', timeZone: 'Europe/London' }),
  );
  await addUser(services, withLogin('client', { displayName: 'Sam', timeZone: 'Europe/Lisbon' }));
  await runDueWork(services);
};
