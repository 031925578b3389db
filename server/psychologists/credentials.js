import { CREDENTIAL_TYPES } from '@alento/domain/schemas/applications.js';
import { fileTypeFromBuffer } from 'file-type';
import { invalidInput, notFound } from '../http/errors.js';
import { recordStaffAction } from '../privacy/recordStaffAction.js';
import { findFile } from './fileQueries.js';

/** A credential is evidence, so it is kept byte for byte. */
export const prepareCredential = async ({ sealer }, upload) => {
  const type = await fileTypeFromBuffer(upload);
  if (!CREDENTIAL_TYPES.includes(type?.mime)) {
    throw invalidInput({ credential: 'unreadable_credential' });
  }
  return { purpose: 'credential', mediaType: type.mime, bytes: sealer.sealBytes(upload) };
};

/** Opens for its owner, and for a reviewer once the view is on record. */
export const openCredential = async (services, viewer, id) => {
  const file = await findFile(services.db, id, 'credential');
  const isReviewer = viewer.role === 'reviewer';
  if (!file || !(isReviewer || file.ownerId === viewer.id)) throw notFound();
  if (isReviewer) {
    await recordStaffAction(services, services.db, {
      reviewerId: viewer.id,
      action: 'credential_viewed',
      subjectId: file.ownerId,
    });
  }
  return { mediaType: file.mediaType, bytes: services.sealer.openBytes(file.bytes) };
};
