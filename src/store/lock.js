// When the app lock closes. Opening it is in pin.js, which loads only once a lock is in use.
import { AppState } from 'react-native';
import { create } from 'zustand';
import { onUserSwitch, useAccount } from './account.js';
import { useCurtain } from './curtain.js';
import { vault } from './vault.js';

export const LOCK_RECORD = 'lock';

const NO_LOCK = { settings: null, locked: false, leftAt: null };

/** `settings` is null while the lock is off. `leftAt` is set while the app is out of sight. */
export const useLock = create(() => NO_LOCK);

const inCall = () => useCurtain.getState().inCall;

/** Reads this device's lock, and closes it if there is one. */
export const restoreLock = async () => {
  const settings = useAccount.getState().user && (await vault.readIntact(LOCK_RECORD));
  useLock.setState(({ locked }) => ({
    settings,
    locked: Boolean(settings) && (locked || !inCall()),
  }));
};

const comeBack = ({ settings, locked, leftAt }) => {
  // Setting the device's clock back counts as time away too.
  const stayedAway = settings && leftAt && Math.abs(Date.now() - leftAt) >= settings.locksAfter;
  return { leftAt: null, locked: locked || (Boolean(stayedAway) && !inCall()) };
};

// iOS is 'inactive' during its own prompts, Face ID among them, so that is not being away.
const followPresence = state => {
  if (state === 'background') useLock.setState(({ leftAt }) => ({ leftAt: leftAt ?? Date.now() }));
  if (state === 'active') useLock.setState(comeBack);
};

// Drawn on leaving, because on return the system shows the last frame before any code runs.
const moveCurtain = () => {
  const { settings, locked, leftAt } = useLock.getState();
  const drawn = locked || Boolean(settings && leftAt && !inCall());
  if (useCurtain.getState().drawn !== drawn) useCurtain.setState({ drawn });
};

export const watchLock = () => {
  const presence = AppState.addEventListener('change', followPresence);
  const stops = [
    () => presence.remove(),
    useLock.subscribe(moveCurtain),
    useCurtain.subscribe(moveCurtain),
    onUserSwitch(() => useLock.setState(NO_LOCK)),
  ];
  return () => stops.forEach(stop => stop());
};
