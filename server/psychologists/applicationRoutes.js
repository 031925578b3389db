import { applicationSchema, credentialFileName } from '@alento/domain/schemas/applications.js';
import { anyRole, only } from '../http/access.js';
import { answers } from '../http/contract.js';
import { readApplication } from './applications.js';
import { applicationUpload } from './applicationUpload.js';
import { openCredential } from './credentials.js';
import { submitApplication } from './submitApplication.js';

export const applicationRoutes = (router, services) => {
  router.get(
    '/me/application',
    only('psychologist'),
    answers(200, 'Your application, or null before you apply', applicationSchema.nullable()),
    async (req, res) => {
      res.json(await readApplication(services, req.user.id));
    },
  );

  router.put(
    '/me/application',
    only('psychologist'),
    applicationUpload,
    answers(200, 'Apply, apply again or edit your profile', applicationSchema),
    async (req, res) => {
      res.json(await submitApplication(services, req.user, req.valid));
    },
  );

  router.get(
    '/credentials/:id',
    anyRole,
    answers(200, 'A credential (PDF, JPEG or PNG), for its owner and reviewers', '*/*'),
    async (req, res) => {
      const { mediaType, bytes } = await openCredential(services, req.user, req.params.id);
      res.attachment(credentialFileName(mediaType)).send(bytes);
    },
  );
};
