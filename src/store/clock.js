import { SECOND } from '@alento/domain/time.js';
import { create } from 'zustand';
import { ports } from '../ports/index.js';

const SERVER_LEAD = 'server-lead';
// The Date header counts whole seconds, so small differences are noise.
const TOLERANCE = 5 * SECOND;

export const useClock = create(() => ({ serverLead: 0 }));

/** The time in milliseconds, corrected for a wrong device clock. */
export const now = () => Date.now() + useClock.getState().serverLead;

/** An answer is dated some time after `askedAt`. That it then took long says nothing of the clock. */
export const learnServerTime = (dateHeader, askedAt) => {
  const dated = Date.parse(dateHeader);
  const earliest = askedAt + useClock.getState().serverLead - TOLERANCE;
  if (dated < earliest || dated > now() + TOLERANCE)
    useClock.setState({ serverLead: dated - Date.now() });
};

/** Keeps the correction for a start with no connection. */
export const keepClock = () =>
  ports.storage.setItem(SERVER_LEAD, String(useClock.getState().serverLead));

export const restoreClock = async () => {
  const stored = Number(await ports.storage.getItem(SERVER_LEAD)) || 0;
  useClock.setState(({ serverLead }) => ({ serverLead: serverLead || stored }));
};
