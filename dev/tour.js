// Every screen of the app with demo data on it, for the screenshots and the tests that visit them all.
import { localDate } from '@alento/domain/time.js';
import sql from 'sql-template-tag';
import { prepareFeatures } from '../server/features.js';
import { loadDemoOnce } from './demo/index.js';
import { TEST_LOGINS } from './logins.js';
import { findUserByEmail } from './records.js';
import { startSessionNow } from './sessionNow.js';

const demoIds = async services => {
  const idOf = async query => (await services.db.one(query)).id;
  const [client, psychologist, applicant] = await Promise.all(
    ['client', 'psychologist', 'applicant'].map(
      async role => (await findUserByEmail(services, TEST_LOGINS[role])).id,
    ),
  );
  const itemOf = type =>
    idOf(sql`SELECT id FROM content_items WHERE type = ${type} AND language = 'en' ORDER BY title`);
  return {
    psychologist,
    applicant,
    session: await idOf(
      sql`SELECT id FROM appointments WHERE client_id = ${client} AND status = 'booked'`,
    ),
    result: await idOf(
      sql`SELECT id FROM assessment_results WHERE user_id = ${client} ORDER BY taken_at DESC`,
    ),
    article: await itemOf('article'),
    video: await itemOf('video'),
    room: (await startSessionNow(services)).id,
  };
};

/** Loads the demo, and gives each visit as `{ who, email, paths }`. */
export const prepareTour = async services => {
  await prepareFeatures(services);
  await loadDemoOnce(services);
  const ids = await demoIds(services);
  const today = localDate(services.clock.now(), 'UTC');

  const paths = {
    visitor: ['welcome', 'sign-in', 'create-account', 'forgot-password', 'code/create', 'help'],
    newcomer: ['setup', 'setup/client'],
    client: [
      ...['home', 'find', 'sessions', 'sessions?when=past', `sessions/${ids.session}`],
      `sessions/${ids.session}/reschedule`,
      `psychologists/${ids.psychologist}`,
      `psychologists/${ids.psychologist}/book?startsAt=${today}T23:00:00Z`,
      ...['wellbeing', 'check-ins', `check-ins/${today}`, 'plan', 'plan/edit'],
      ...['questions/1', 'results', `results/${ids.result}`],
      ...['library', `library/${ids.article}`, `library/${ids.video}`, 'saved'],
      ...['profile', 'profile/edit', 'profile/password', 'profile/email', 'profile/two-step'],
      ...['profile/devices', 'privacy', 'privacy/lock', 'privacy/deletion'],
      ...['notification-settings', 'device-check', `room/${ids.room}`],
    ],
    psychologist: ['agenda', 'availability', 'application', 'inbox'],
    reviewer: [
      ...['applications', `applications/${ids.applicant}`, 'deletions', 'staff-record'],
      ...['content', `content/edit/${ids.article}`],
    ],
  };
  const emails = { ...TEST_LOGINS, newcomer: 'newcomer@alento.test' };
  return Object.keys(paths).map(who => ({ who, email: emails[who], paths: paths[who] }));
};
