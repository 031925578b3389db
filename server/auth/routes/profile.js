import {
  newProfileSchema,
  profileChangesSchema,
  userSchema,
} from '@alento/domain/schemas/users.js';
import { anyRole, signedIn } from '../../http/access.js';
import { answers, body } from '../../http/contract.js';
import { notFound } from '../../http/errors.js';
import { changeProfile, createProfile } from '../profile.js';

export const profileRoutes = (router, services) => {
  router.post(
    '/me',
    signedIn,
    body(newProfileSchema),
    answers(201, 'Sets up the profile and records consent', userSchema),
    async (req, res) => {
      res.status(201).json(await createProfile(services, req.account, req.valid));
    },
  );

  router.get('/me', signedIn, answers(200, "The caller's profile", userSchema), (req, res) => {
    if (!req.user) throw notFound();
    res.json(req.user);
  });

  router.patch(
    '/me',
    anyRole,
    body(profileChangesSchema),
    answers(200, 'Changes the profile', userSchema),
    async (req, res) => {
      res.json(await changeProfile(services, req.user.id, req.valid));
    },
  );
};
