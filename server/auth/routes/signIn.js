import {
  addressSchema,
  codeSignInSchema,
  passwordSignInSchema,
} from '@alento/domain/schemas/credentials.js';
import { id } from '@alento/domain/schemas/fields.js';
import { signInSchema } from '@alento/domain/schemas/users.js';
import * as z from 'zod';
import { anyone } from '../../http/access.js';
import { answers, body } from '../../http/contract.js';
import { mailCode } from '../mailedCodes.js';
import { refreshSignIn } from '../refreshSignIn.js';
import { signInWithCode, signInWithPassword } from '../signIn.js';
import { acceptSignOut } from '../signOutDevices.js';
import { visitorOf } from './visitorOf.js';

const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(2000) });

export const signInRoutes = (router, services) => {
  router.post(
    '/auth/code/request',
    anyone,
    body(addressSchema),
    answers(202, 'Mails a one-time code, whether or not the address has an account'),
    async (req, res) => {
      await mailCode(services, req.valid, visitorOf(req));
      res.status(202).end();
    },
  );

  router.post(
    '/auth/code',
    anyone,
    body(codeSignInSchema),
    answers(200, 'Signs in or up with a mailed code, and can set the password', signInSchema),
    async (req, res) => {
      res.json(await signInWithCode(services, req.valid, visitorOf(req)));
    },
  );

  router.post(
    '/auth/login',
    anyone,
    body(passwordSignInSchema),
    answers(200, 'Signs in with a password', signInSchema),
    async (req, res) => {
      res.json(await signInWithPassword(services, req.valid, visitorOf(req)));
    },
  );

  router.post(
    '/auth/refresh',
    anyone,
    body(refreshTokenSchema),
    answers(200, 'Exchanges a refresh token for new tokens', signInSchema),
    async (req, res) => {
      res.json(await refreshSignIn(services, req.valid.refreshToken));
    },
  );

  router.post(
    '/auth/sign-out',
    anyone,
    body(z.object({ deviceId: id })),
    answers(204, 'Signs out a device, whose id is the part of its refresh token before the dot'),
    async (req, res) => {
      await acceptSignOut(services, req.valid.deviceId);
      res.status(204).end();
    },
  );
};
