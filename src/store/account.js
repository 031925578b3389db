import { create } from 'zustand';
import { ports } from '../ports/index.js';
import { vault } from './vault.js';

const TOKENS = 'tokens';
const USER = 'user';
const INSTALLED = 'installed';

/** Signed out: no tokens. Signed in with no profile yet: tokens and no user. */
export const useAccount = create(() => ({ tokens: null, user: null }));

export const useUser = () => useAccount(account => account.user);

/** Calls the listener with the new user, or null, whenever someone else holds the app. */
export const onUserSwitch = listener =>
  useAccount.subscribe(({ user }, before) => {
    if (user?.id !== before.user?.id) listener(user);
  });

const readSecret = async name => JSON.parse(await ports.secureStore.get(name));
const writeSecret = (name, value) => ports.secureStore.set(name, JSON.stringify(value));

export const storedTokens = () => readSecret(TOKENS);

const loadSignIn = async () => {
  const tokens = await storedTokens();
  const user = tokens && (await readSecret(USER));
  await vault.openFor(user?.id);
  useAccount.setState({ tokens, user });
};

export const restoreSignIn = async () => {
  // The keychain outlives an uninstall; app storage does not.
  if (!(await ports.storage.getItem(INSTALLED))) {
    await ports.secureStore.clear();
    await ports.storage.setItem(INSTALLED, 'yes');
  }
  await loadSignIn();
};

/** Lets go of what is in memory, and leaves the device signed in. */
export const unloadSignIn = () => {
  useAccount.setState({ tokens: null, user: null });
  return vault.openFor(null);
};

export const followOtherTabs = () =>
  ports.secureStore.onChangeElsewhere(name => [TOKENS, USER].includes(name) && loadSignIn());

export const keepTokens = async ({ accessToken, refreshToken }) => {
  const tokens = { accessToken, refreshToken };
  await writeSecret(TOKENS, tokens);
  useAccount.setState({ tokens });
};

export const keepUser = async user => {
  // An answer can arrive after its owner has signed out.
  if (!useAccount.getState().tokens) return;
  await vault.openFor(user.id);
  await writeSecret(USER, user);
  useAccount.setState({ user });
};

export const beginSignIn = async ({ accessToken, refreshToken, user }) => {
  const tokens = { accessToken, refreshToken };
  await vault.openFor(user?.id);
  await writeSecret(USER, user);
  await writeSecret(TOKENS, tokens);
  useAccount.setState({ tokens, user });
};

/** Forgets the user on this device. Telling the server is the caller's job. */
export const endSignIn = async ({ keepUnsent = false } = {}) => {
  useAccount.setState({ tokens: null, user: null });
  await vault.wipe({ keepUnsent });
  await ports.secureStore.remove(TOKENS);
  await ports.secureStore.remove(USER);
};
