// Turning the app lock on and off, and opening it.
import { DEFAULT_LOCK_DELAY, PIN_TRIES } from '@alento/domain/pin.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { ports } from '../ports/index.js';
import { LOCK_RECORD, useLock } from './lock.js';
import { vault } from './vault.js';

// No hash is slow enough to protect four digits: the vault and the limit on tries do that.
const digestOf = (pin, salt) => bytesToHex(sha256(utf8ToBytes(salt + pin)));

const keep = async settings => {
  await vault.write(LOCK_RECORD, settings);
  useLock.setState({ settings });
};

const keepForEveryTab = async settings => {
  await keep(settings);
  ports.otherTabs.lock();
};

export const changeLock = changes =>
  keepForEveryTab({
    locksAfter: DEFAULT_LOCK_DELAY,
    biometrics: false,
    triesLeft: PIN_TRIES,
    ...useLock.getState().settings,
    ...changes,
  });

export const choosePin = pin => {
  const salt = ports.cipher.newKey();
  return changeLock({ salt, digest: digestOf(pin, salt) });
};

export const turnLockOff = () => keepForEveryTab(null);

export const lockNow = () => {
  useLock.setState({ locked: true });
  ports.otherTabs.lock();
};

export const unlock = async () => {
  await keep({ ...useLock.getState().settings, triesLeft: PIN_TRIES });
  useLock.setState({ locked: false });
};

/** The try is stored before it is judged, so closing the app at the right moment wins none back. */
export const tryPin = async pin => {
  const stored = await vault.readIntact(LOCK_RECORD);
  const triesLeft = Math.max(stored.triesLeft - 1, 0);
  await keep({ ...stored, triesLeft });
  const right = stored.triesLeft > 0 && digestOf(pin, stored.salt) === stored.digest;
  if (right) await unlock();
  return { right, triesLeft };
};
