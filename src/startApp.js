import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { reportStorageFailure, showError } from './api/errors.js';
import { keepQueriesOffline, restoreOfflineQueries } from './api/offlineCache.js';
import { queryClient, refreshOnReconnect } from './api/queryClient.js';
import { watchConnection } from './api/watchConnection.js';
import { installPorts } from './ports/index.js';
import {
  endSignIn,
  loadSignIn,
  onSignInElsewhere,
  onUserSwitch,
  restoreSignIn,
  unloadSignIn,
} from './store/account.js';
import { keepClock, restoreClock, useClock } from './store/clock.js';
import {
  chooseLanguage,
  lastChosenLanguage,
  onProfileLanguage,
  showFirstLanguage,
} from './store/language.js';
import { restoreLock, watchLock } from './store/lock.js';
import { dismissToast } from './store/toast.js';

const restoreUser = async () => {
  try {
    await restoreSignIn();
    await restoreLock();
  } catch (error) {
    // Not knowing who this is, or whether they set a lock, the app starts signed out.
    await endSignIn({ keepUnsent: true });
    throw error;
  }
  await restoreOfflineQueries();
};

// Storage that fails must not stop the start: Welcome and the help lines need none.
const restoreDevice = async () => {
  const readings = await Promise.allSettled([lastChosenLanguage(), restoreClock(), restoreUser()]);
  const [language] = readings;
  await showFirstLanguage(language.value);
  const failed = readings.find(({ status }) => status === 'rejected');
  if (failed) reportStorageFailure(failed.reason);
};

const forgetPreviousUser = () => {
  queryClient.clear();
  dismissToast();
};

/** Gives `restored`, which resolves once what the device holds is in memory, and `stop`. */
export const startApp = ports => {
  installPorts(ports);
  const foreground = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const stops = [
    unloadSignIn,
    forgetPreviousUser,
    () => foreground.remove(),
    onUserSwitch(forgetPreviousUser),
    onProfileLanguage(language => chooseLanguage(language).catch(showError)),
    onSignInElsewhere(() => loadSignIn().catch(reportStorageFailure)),
    ports.otherTabs.onLock(() => restoreLock().catch(reportStorageFailure)),
    useClock.subscribe(() => keepClock().catch(reportStorageFailure)),
    keepQueriesOffline(),
    refreshOnReconnect(),
    watchConnection(),
    watchLock(),
  ];
  return { restored: restoreDevice(), stop: () => stops.forEach(stop => stop()) };
};
