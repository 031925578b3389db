import { enqueue } from '../infrastructure/queue.js';
import { sendMail } from '../mail/sendMail.js';
import { findUser } from './queries.js';

/**
 * Mails the owner about a change to how the account opens. `change` names the template. The
 * address travels sealed, because the account may have another by the time the job runs.
 */
export const alertOwner = ({ sealer }, tx, account, change) =>
  enqueue(tx, 'sendSecurityAlert', {
    userId: account.id,
    sealedAddress: sealer.seal(account.email).toString('base64'),
    change,
  });

export const sendSecurityAlert = async (services, { userId, sealedAddress, change }) => {
  const user = await findUser(services.db, userId);
  if (!user) return;
  await sendMail(services, {
    to: services.sealer.open(Buffer.from(sealedAddress, 'base64')),
    language: user.language,
    template: `accounts.${change}`,
  });
};
