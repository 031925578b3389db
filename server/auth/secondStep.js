// The two kinds of second step: a code from an authenticator app, and a recovery code.
import { randomInt } from 'node:crypto';
import { TOTP } from 'otpauth';
import { digestOf } from '../infrastructure/digest.js';
import { limitFailures, WRONG_SECOND_STEPS } from './limits.js';
import {
  deleteRecoveryCode,
  findAuthenticator,
  replaceRecoveryCodes,
  spendTimeStep,
} from './twoStepQueries.js';

const APP_CODE = /^\d{6}$/;
const RECOVERY_CODES = 10;
const RECOVERY_CODE_LENGTH = 12;
// Without 0, O, 1, I and L, which are mistaken for each other on paper.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const newRecoveryCode = () =>
  Array.from({ length: RECOVERY_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

const inGroups = code => code.match(/.{4}/g).join('-');

export const newAuthenticator = email => {
  const totp = new TOTP({ issuer: 'Alento', label: email });
  return { secret: totp.secret.base32, uri: totp.toString() };
};

/** Earlier codes stop working. Only digests are kept, so these can be shown once. */
export const issueRecoveryCodes = async ({ settings }, tx, accountId) => {
  const codes = Array.from({ length: RECOVERY_CODES }, newRecoveryCode);
  const digests = codes.map(code => digestOf(settings, code));
  await replaceRecoveryCodes(tx, accountId, digests);
  return { recoveryCodes: codes.map(inGroups) };
};

const spendAppCode = ({ db, sealer }, { accountId, sealedSecret }, token) => {
  const totp = new TOTP({ secret: sealer.open(sealedSecret) });
  const timestamp = Date.now();
  const drift = totp.validate({ token, timestamp, window: 1 });
  return drift !== null && spendTimeStep(db, accountId, totp.counter({ timestamp }) + drift);
};

/** Whether the code is right. Either kind works once. */
export const spendSecondStep = (services, authenticator, code) =>
  limitFailures(services, WRONG_SECOND_STEPS, authenticator.accountId, () =>
    APP_CODE.test(code)
      ? spendAppCode(services, authenticator, code)
      : deleteRecoveryCode(services.db, authenticator.accountId, digestOf(services.settings, code)),
  );

/** Null when the account has no second step, or the code passes it; otherwise the error's code. */
export const secondStepProblem = async (services, accountId, code) => {
  const authenticator = await findAuthenticator(services.db, accountId);
  if (!authenticator?.confirmed) return null;
  if (!code) return 'two_step_required';
  return (await spendSecondStep(services, authenticator, code)) ? null : 'wrong_two_step_code';
};
