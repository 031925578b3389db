import { readFile } from 'node:fs/promises';
import sql from 'sql-template-tag';
import { prepareCredential } from '../../server/psychologists/credentials.js';
import { insertFile } from '../../server/psychologists/fileQueries.js';
import { preparePhoto } from '../../server/psychologists/photos.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../logins.js';
import { addPsychologist, onWeekdays } from '../records.js';
import { drawCertificate } from './certificate.js';
import { drawPortrait } from './portrait.js';

// Everyone in it is fictional, and their bios are model-written.
const PEOPLE = new URL('psychologists.json', import.meta.url);

const addWithFiles = async (services, { look, hours, ...details }) => {
  const { db } = services;
  const blocks = hours.flatMap(span => onWeekdays(...span));
  const user = await addPsychologist(services, { ...details, blocks });
  const photo = await preparePhoto(await drawPortrait(look));
  const credential = await prepareCredential(services, await drawCertificate(details));
  await db.run(sql`
    UPDATE psychologists
    SET photo_id = ${await insertFile(db, user.id, photo)},
      credential_id = ${await insertFile(db, user.id, credential)}
    WHERE user_id = ${user.id}`);
  return user;
};

const withLogin = (email, person) => ({ ...person, email, password: TEST_PASSWORD });
const withAddress = person => ({
  ...person,
  email: `${person.registrationNumber.toLowerCase()}@example.test`,
});

/** Gives the approved psychologists, the test login first. One more is left waiting for review. */
export const addDemoPsychologists = async services => {
  const { approved, applicant } = JSON.parse(await readFile(PEOPLE));
  const [first, ...others] = approved;
  const add = person => addWithFiles(services, person);

  await add({ ...withLogin(TEST_LOGINS.applicant, applicant), status: 'pending' });
  return Promise.all(
    [withLogin(TEST_LOGINS.psychologist, first), ...others.map(withAddress)].map(add),
  );
};
