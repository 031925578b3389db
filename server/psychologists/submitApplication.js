import { invalidInput } from '../http/errors.js';
import { lockApplicant, lockApplication, saveApplication } from './applicationQueries.js';
import { readApplication } from './applications.js';
import { prepareCredential } from './credentials.js';
import { deleteUnusedFiles, insertFile } from './fileQueries.js';
import { preparePhoto } from './photos.js';
import { afterSubmission } from './vetting.js';

const requireAll = files => {
  const missing = Object.keys(files).filter(name => !files[name]);
  if (missing.length > 0) {
    throw invalidInput(Object.fromEntries(missing.map(name => [name, 'file_required'])));
  }
};

/** Applies, applies again, or edits a vetted profile. Only a first application needs both files. */
export const submitApplication = async (services, { id }, { profile, credential, photo }) => {
  const { registrationNumber, ...shownAtOnce } = profile;
  const files = {
    credential: credential && (await prepareCredential(services, credential)),
    photo: photo && (await preparePhoto(photo)),
  };

  await services.db.transaction(async tx => {
    await lockApplicant(tx, id);
    const current = (await lockApplication(tx, id)) ?? {};
    if (!current.status) requireAll(files);

    const newCredentialId = files.credential && (await insertFile(tx, id, files.credential));
    await saveApplication(tx, {
      ...current,
      ...shownAtOnce,
      ...afterSubmission(current, { registrationNumber, newCredentialId }, services.clock.now()),
      userId: id,
      photoId: files.photo ? await insertFile(tx, id, files.photo) : current.photoId,
    });
    await deleteUnusedFiles(tx, id);
  });
  return readApplication(services, id);
};
