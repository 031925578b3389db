import { PAGE_SIZE, pageOf } from '../http/paging.js';
import { findApplication, listQueue } from './applicationQueries.js';
import { photoUrl } from './photoUrl.js';
import { decisionsOpenFor } from './vetting.js';

const evidence = (registrationNumber, credentialId, credentialType) => ({
  registrationNumber,
  credentialFileUrl: credentialId && `/credentials/${credentialId}`,
  credentialType,
});

const withPhotoUrl = ({ photoId, ...rest }) => ({ ...rest, photoUrl: photoUrl(photoId) });

/** The application as its owner and reviewers see it, or null when there is none. */
export const readApplication = async ({ db, settings }, id) => {
  const row = await findApplication(db, id);
  if (!row) return null;
  const {
    credentialId,
    revisedRegistrationNumber,
    revisedCredentialId,
    revisedCredentialType,
    ...application
  } = row;
  return {
    id,
    ...withPhotoUrl(application),
    ...evidence(row.registrationNumber, credentialId, row.credentialType),
    currency: settings.currency,
    openDecisions: decisionsOpenFor(row),
    revision:
      revisedRegistrationNumber &&
      evidence(revisedRegistrationNumber, revisedCredentialId, revisedCredentialType),
  };
};

export const listApplications = async ({ db }, filters) => {
  const rows = await listQueue(db, filters, PAGE_SIZE + 1);
  return pageOf(rows.map(withPhotoUrl), ({ submittedAt, id }) => [submittedAt, id]);
};
