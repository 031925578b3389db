import { SECOND } from '@alento/domain/time.js';
import { create } from 'zustand';

// The Date header counts whole seconds and takes time to arrive, so small differences are noise.
const TOLERANCE = 5 * SECOND;

export const useClock = create(() => ({ serverLead: 0 }));

/** The time in milliseconds, corrected for a wrong device clock. */
export const now = () => Date.now() + useClock.getState().serverLead;

export const learnServerTime = dateHeader => {
  const serverNow = Date.parse(dateHeader);
  if (Math.abs(serverNow - now()) > TOLERANCE)
    useClock.setState({ serverLead: serverNow - Date.now() });
};
