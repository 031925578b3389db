import { SECOND } from '@alento/domain/time.js';
import { useSyncExternalStore } from 'react';
import { now, useClock } from '../store/clock.js';

const everySecond = listener => {
  const timer = setInterval(listener, SECOND);
  const stopListening = useClock.subscribe(listener);
  return () => {
    clearInterval(timer);
    stopListening();
  };
};

/**
 * Gives `derive(now)`, and renders again when that changes: `useByClock(now => mayJoin(session,
 * now))` wakes only as the window opens and closes. The result must be a primitive.
 */
export const useByClock = derive =>
  useSyncExternalStore(everySecond, () => derive(Math.floor(now() / SECOND) * SECOND));

/** The corrected time in milliseconds, rounded down to the step. */
export const useNow = step => useByClock(instant => Math.floor(instant / step) * step);
