import { listOf } from '@alento/domain/schemas/fields.js';
import {
  findFiltersSchema,
  psychologistCardSchema,
  psychologistSchema,
} from '@alento/domain/schemas/psychologists.js';
import { anyone, anyRole } from '../http/access.js';
import { answers, query } from '../http/contract.js';
import { directoryCursor, findPsychologists, showPsychologist } from './directory.js';
import { openPhoto } from './photos.js';

export const directoryRoutes = (router, services) => {
  router.get(
    '/psychologists',
    anyRole,
    query(findFiltersSchema.safeExtend({ after: directoryCursor })),
    answers(200, 'Approved psychologists, the soonest free first', listOf(psychologistCardSchema)),
    async (req, res) => {
      res.json(await findPsychologists(services, req.valid));
    },
  );

  router.get(
    '/psychologists/:id',
    anyRole,
    answers(200, 'The profile of an approved psychologist', psychologistSchema),
    async (req, res) => {
      res.json(await showPsychologist(services, req.params.id));
    },
  );

  // The random id is the key, so that an image needs no token. A new photo gets a new id.
  router.get(
    '/photos/:id',
    anyone,
    answers(200, "A psychologist's photo", 'image/jpeg'),
    async (req, res) => {
      const { mediaType, bytes } = await openPhoto(services, req.params.id);
      res.set('Cache-Control', 'private, max-age=86400, immutable').type(mediaType).send(bytes);
    },
  );
};
