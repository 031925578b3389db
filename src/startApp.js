import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import {
  keepQueriesOffline,
  reportStorageFailure,
  restoreOfflineQueries,
} from './api/offlineCache.js';
import { queryClient } from './api/queryClient.js';
import { watchConnection } from './api/watchConnection.js';
import { installPorts } from './ports/index.js';
import { followOtherTabs, onUserSwitch, restoreSignIn, unloadSignIn } from './store/account.js';
import { onReconnect } from './store/connection.js';
import { followProfileLanguage, restoreLanguage } from './store/language.js';
import { restoreLock, watchLock } from './store/lock.js';
import { dismissToast } from './store/toast.js';

const restoreDevice = async () => {
  // Even a failure to start needs words.
  await restoreSignIn().finally(restoreLanguage);
  await restoreLock();
  await restoreOfflineQueries().catch(reportStorageFailure);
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
    onReconnect(() => queryClient.invalidateQueries()),
    keepQueriesOffline(),
    followOtherTabs(),
    followProfileLanguage(),
    watchConnection(),
    watchLock(),
  ];
  return { restored: restoreDevice(), stop: () => stops.forEach(stop => stop()) };
};
