import pLimit from 'p-limit';
import { create } from 'zustand';
import { ports } from '../ports/index.js';
import { vault } from './vault.js';

const TOKENS = 'tokens';
const USER = 'user';
const INSTALLED = 'installed';
const SIGNED_OUT = { tokens: null, user: null };

/** Signed out: no tokens. Signed in with no profile yet: tokens and no user. */
export const useAccount = create(() => SIGNED_OUT);

export const useUser = () => useAccount(account => account.user);

/** Calls the listener with the new user, or null, whenever someone else holds the app. */
export const onUserSwitch = listener =>
  useAccount.subscribe(({ user }, before) => {
    if (user?.id !== before.user?.id) listener(user);
  });

/** Names one sign-in through all its renewals. It can end that sign-in, but not continue it. */
export const deviceIdOf = tokens => tokens?.refreshToken.split('.')[0];

const isPresentSignIn = tokens => deviceIdOf(tokens) === deviceIdOf(useAccount.getState().tokens);

/**
 * Gives a check that nobody has signed in or out since. On a shared phone, slow work can end after
 * the next person has signed in, and must then touch nothing.
 */
export const watchSignIn = () => {
  const { tokens } = useAccount.getState();
  return () => isPresentSignIn(tokens);
};

// One change at a time: a slow write must not bring back someone who has signed out.
const queue = pLimit(1);
const inTurn =
  change =>
  (...details) =>
    queue(change, ...details);

const readSecret = async name => JSON.parse(await ports.secureStore.get(name));
const writeSecret = (name, value) => ports.secureStore.set(name, JSON.stringify(value));

export const storedTokens = () => readSecret(TOKENS);

export const loadSignIn = inTurn(async () => {
  const tokens = await storedTokens();
  const user = tokens && (await readSecret(USER));
  await vault.openFor(user?.id);
  useAccount.setState({ tokens, user });
});

/** Lets go of what is in memory, and leaves the device signed in. */
export const unloadSignIn = inTurn(async () => {
  useAccount.setState(SIGNED_OUT);
  await vault.openFor(null);
});

export const restoreSignIn = async () => {
  // The keychain outlives an uninstall; app storage does not.
  if (!(await ports.storage.getItem(INSTALLED))) {
    await ports.secureStore.clear();
    await ports.storage.setItem(INSTALLED, 'yes');
  }
  await loadSignIn();
};

export const onSignInElsewhere = listener =>
  ports.secureStore.onChangeElsewhere(name => [TOKENS, USER].includes(name) && listener());

export const keepTokens = inTurn(async ({ accessToken, refreshToken }) => {
  const tokens = { accessToken, refreshToken };
  if (!isPresentSignIn(tokens)) return;
  await writeSecret(TOKENS, tokens);
  useAccount.setState({ tokens });
});

export const keepUser = inTurn(async user => {
  if (!useAccount.getState().tokens) return;
  await vault.openFor(user.id);
  await writeSecret(USER, user);
  useAccount.setState({ user });
});

export const beginSignIn = inTurn(async ({ accessToken, refreshToken, user }) => {
  const tokens = { accessToken, refreshToken };
  // A key that cannot be read would otherwise bar its owner from this device for good.
  await vault.openFor(user?.id).catch(() => vault.startOver(user.id));
  await writeSecret(USER, user);
  await writeSecret(TOKENS, tokens);
  useAccount.setState({ tokens, user });
});

/** Forgets the user on this device. Telling the server is the caller's job. */
export const endSignIn = inTurn(async ({ keepUnsent = false } = {}) => {
  useAccount.setState(SIGNED_OUT);
  // Tokens first: if the app stops half-way, they must not be left without the vault's lock.
  await ports.secureStore.remove(TOKENS);
  await ports.secureStore.remove(USER);
  await vault.wipe({ keepUnsent });
});
