import { createHmac } from 'node:crypto';
import { MINUTE, SECOND } from '@alento/domain/time.js';
import { digestOf } from '../infrastructure/digest.js';

// Covers a relay whose clock runs ahead of ours.
const SPARE_TIME = 10 * MINUTE;

/** The ICE settings of one seat, with credentials as coturn's `use-auth-secret` checks them. */
export const relayAccess = (settings, seatName, neededForMs) => {
  if (!settings.relay) return { iceServers: [], iceTransportPolicy: 'all' };

  const { urls, secret } = settings.relay;
  const expiry = Math.ceil((Date.now() + neededForMs + SPARE_TIME) / SECOND);
  // The name travels unencrypted, so it tells nothing. It is steady because coturn's quota counts it.
  const username = `${expiry}:${digestOf(settings, seatName).toString('hex', 0, 12)}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return { iceServers: [{ urls, username, credential }], iceTransportPolicy: 'relay' };
};
