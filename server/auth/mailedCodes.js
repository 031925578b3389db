// A claim is `{ email }` for signing in, or `{ email, deviceId }` for moving that device's account
// to a new address. A code proves only the claim that it was sent for.
import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_MINUTES } from '@alento/domain/schemas/credentials.js';
import { invalidInput, Refusal } from '../http/errors.js';
import { digestOf } from '../infrastructure/digest.js';
import { isUndeliverable, sendMail } from '../mail/sendMail.js';
import { deleteClaim, deleteCode, replaceCode, tryCode } from './codeQueries.js';
import { CODES_PER_ADDRESS, CODES_PER_NETWORK, limitFailures, WRONG_CODES } from './limits.js';

const LIFE = { tries: 5, minutes: CODE_MINUTES };

const digestsOf = (settings, { email, deviceId = 'any' }, code) => ({
  claimDigest: digestOf(settings, `${deviceId} ${email}`),
  codeDigest: digestOf(settings, `${deviceId} ${email} ${code}`),
});

const refusalFor = mailError =>
  isUndeliverable(mailError)
    ? invalidInput({ email: 'undeliverable' })
    : new Refusal(503, 'mail_unavailable', 'The code could not be sent. Try again shortly.');

/** Never looks for an account, so neither the answer nor its timing can tell who has one. */
export const mailCode = async (services, claim, { network, language }) => {
  const { db, limit, log, settings } = services;
  await limit(CODES_PER_NETWORK, network);
  const refund = await limit(CODES_PER_ADDRESS, claim.email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await replaceCode(db, digestsOf(settings, claim, code), LIFE);
  try {
    await sendMail(services, {
      to: claim.email,
      language,
      template: claim.deviceId ? 'accounts.newAddressCode' : 'accounts.signInCode',
      values: { code, minutes: CODE_MINUTES },
    });
  } catch (err) {
    log.warn({ err }, 'code not sent');
    await refund();
    throw refusalFor(err);
  }
};

/** A wrong code uses up a try. A right one stays good until it is spent. */
export const codeMatches = (services, claim, code) =>
  limitFailures(services, WRONG_CODES, claim.email, async () => {
    const tried = await tryCode(services.db, digestsOf(services.settings, claim, code));
    return Boolean(tried?.matches);
  });

/** False when another request spent the code first. */
export const spendCode = async ({ settings }, tx, claim, code) =>
  (await deleteCode(tx, digestsOf(settings, claim, code))) > 0;

export const discardCode = ({ settings }, tx, claim) => deleteClaim(tx, digestsOf(settings, claim));
