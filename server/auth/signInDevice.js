import { describeDevice } from './describeDevice.js';
import { insertDevice } from './deviceQueries.js';
import { findUser } from './queries.js';
import { issueFirstTokens } from './tokens.js';

/** Opens the account on a new device. The caller has already proved who is asking. */
export const signInDevice = async (services, tx, accountId, userAgent) => {
  const device = await insertDevice(tx, accountId, describeDevice(userAgent));
  const tokens = await issueFirstTokens(services, tx, device.id);
  return { ...tokens, user: await findUser(tx, accountId) };
};
