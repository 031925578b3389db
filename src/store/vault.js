// The signed-in user's records on this device, each sealed under a key of that user's own.
import pLimit from 'p-limit';
import { ports } from '../ports/index.js';

/** Records whose names start with this exist nowhere else, so they outlive an expired sign-in. */
export const UNSENT = 'unsent/';

const keyName = userId => `vault-key.${userId}`;

let owner = null;
// One task at a time: a slow write must not land after a later one, or after the wipe.
const queue = pLimit(1);

const inTurn = task => {
  if (!owner) return Promise.reject(new Error('Nobody is signed in.'));
  return queue(task, owner);
};

const pathsUnder = async prefix =>
  (await ports.storage.getAllKeys()).filter(path => path.startsWith(prefix));
const unseal = async (key, sealed) =>
  sealed === null ? null : JSON.parse(await ports.cipher.open(key, sealed));

// A damaged record cannot be mended, and must not take the others with it.
const unsealOrDrop = (key, path, sealed) =>
  unseal(key, sealed).catch(async error => {
    console.warn('A damaged record was dropped.', error);
    await ports.storage.removeItem(path);
    return null;
  });

const keyOf = async userId => {
  const stored = await ports.secureStore.get(keyName(userId));
  if (stored) return stored;
  // Records whose key is gone can never be opened again.
  await ports.storage.removeMany(await pathsUnder(`${userId}/`));
  const key = ports.cipher.newKey();
  await ports.secureStore.set(keyName(userId), key);
  return key;
};

export const vault = {
  openFor: async userId => {
    if (owner?.userId !== userId) owner = userId ? { userId, key: await keyOf(userId) } : null;
  },

  /** Opens it empty, under a new key. */
  startOver: async userId => {
    await ports.secureStore.remove(keyName(userId));
    await vault.openFor(userId);
  },

  /** The record's value, or null if it is missing or damaged. */
  read: name =>
    inTurn(async ({ userId, key }) => {
      const path = `${userId}/${name}`;
      return unsealOrDrop(key, path, await ports.storage.getItem(path));
    }),

  /** For a record whose loss must not pass as its absence: rejects if it is damaged. */
  readIntact: name =>
    inTurn(async ({ userId, key }) =>
      unseal(key, await ports.storage.getItem(`${userId}/${name}`)),
    ),

  /** The values of all records whose names start with the prefix. */
  readAll: prefix =>
    inTurn(async ({ userId, key }) => {
      const records = await ports.storage.getMany(await pathsUnder(`${userId}/${prefix}`));
      const values = await Promise.all(
        Object.entries(records).map(([path, sealed]) => unsealOrDrop(key, path, sealed)),
      );
      return values.filter(value => value !== null);
    }),

  write: (name, value) =>
    inTurn(async ({ userId, key }) =>
      ports.storage.setItem(
        `${userId}/${name}`,
        await ports.cipher.seal(key, JSON.stringify(value)),
      ),
    ),

  remove: name => inTurn(({ userId }) => ports.storage.removeItem(`${userId}/${name}`)),

  /** Closes the vault at once, then removes its records and their key. */
  wipe: async ({ keepUnsent }) => {
    if (!owner) return;
    const wiping = inTurn(async ({ userId }) => {
      const paths = await pathsUnder(`${userId}/`);
      const kept = keepUnsent ? await pathsUnder(`${userId}/${UNSENT}`) : [];
      if (kept.length === 0) await ports.secureStore.remove(keyName(userId));
      await ports.storage.removeMany(paths.filter(path => !kept.includes(path)));
    });
    owner = null;
    await wiping;
  },
};
