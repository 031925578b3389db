import {
  addressChangeSchema,
  authenticatorSchema,
  codeSchema,
  passwordChangeSchema,
  proofSchema,
  provedAddressSchema,
  recoveryCodesSchema,
  securitySchema,
} from '@alento/domain/schemas/credentials.js';
import { userSchema } from '@alento/domain/schemas/users.js';
import { anyRole } from '../../http/access.js';
import { answers, body } from '../../http/contract.js';
import { changeAddress, requestAddressChange } from '../changeAddress.js';
import { changePassword } from '../changePassword.js';
import {
  renewRecoveryCodes,
  setUpTwoStep,
  turnOffTwoStep,
  turnOnTwoStep,
} from '../manageTwoStep.js';
import { findSecurity } from '../queries.js';
import { visitorOf } from './visitorOf.js';

export const securityRoutes = (router, services) => {
  router.get(
    '/me/security',
    anyRole,
    answers(200, 'How the account is protected', securitySchema),
    async (req, res) => {
      res.json(await findSecurity(services.db, req.account.id));
    },
  );

  router.put(
    '/me/password',
    anyRole,
    body(passwordChangeSchema),
    answers(204, 'Changes the password and signs out other devices'),
    async (req, res) => {
      await changePassword(services, req.account, req.valid);
      res.status(204).end();
    },
  );

  router.post(
    '/me/email/request',
    anyRole,
    body(addressChangeSchema),
    answers(202, 'Mails a code to a new address'),
    async (req, res) => {
      await requestAddressChange(services, req.account, req.valid, visitorOf(req));
      res.status(202).end();
    },
  );

  router.put(
    '/me/email',
    anyRole,
    body(provedAddressSchema),
    answers(200, 'Moves the account to the new address', userSchema),
    async (req, res) => {
      res.json(await changeAddress(services, req.account, req.valid));
    },
  );

  router.post(
    '/me/two-step/setup',
    anyRole,
    body(proofSchema),
    answers(200, 'Gives a secret for an authenticator app', authenticatorSchema),
    async (req, res) => {
      res.json(await setUpTwoStep(services, req.account, req.valid));
    },
  );

  router.put(
    '/me/two-step',
    anyRole,
    body(codeSchema),
    answers(200, 'Turns on two-step sign-in and signs out other devices', recoveryCodesSchema),
    async (req, res) => {
      res.json(await turnOnTwoStep(services, req.account, req.valid.code));
    },
  );

  router.delete(
    '/me/two-step',
    anyRole,
    body(proofSchema),
    answers(204, 'Turns off two-step sign-in'),
    async (req, res) => {
      await turnOffTwoStep(services, req.account, req.valid);
      res.status(204).end();
    },
  );

  router.post(
    '/me/two-step/recovery-codes',
    anyRole,
    body(proofSchema),
    answers(200, 'Replaces the recovery codes', recoveryCodesSchema),
    async (req, res) => {
      res.json(await renewRecoveryCodes(services, req.account, req.valid));
    },
  );
};
