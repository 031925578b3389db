import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { serverAccounts } from '../src/api/serverAccounts.js';
import { callPorts } from './call/index.js';
import { cipher } from './cipher.js';
import { DateInput } from './DateInput.jsx';
import { documentPorts } from './documents/index.js';
import { lockPorts } from './lock.js';
import { pickers } from './pickers.js';
import { pushPorts } from './push/index.js';
import { reload } from './reload.js';
import { saveFile } from './saveFile.js';
import { secureStore } from './secureStore.js';

export const browserPorts = {
  serverUrl: location.origin,
  deviceLanguages: navigator.languages,
  accounts: serverAccounts,
  network: NetInfo,
  reload,
  storage: createAsyncStorage('alento'),
  secureStore,
  cipher,
  pickers,
  DateInput,
  saveFile,
  ...documentPorts,
  ...callPorts,
  ...pushPorts,
  ...lockPorts,
};
