import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { serverAccounts } from '../src/api/serverAccounts.js';
import { callPorts } from './call/index.js';
import { cipher } from './cipher.js';
import { DateInput } from './DateInput.jsx';
import { documentPorts } from './documents.js';
import { lockPorts } from './lock.js';
import { pickers } from './pickers.js';
import { pushPorts } from './push/index.js';
import { saveFile } from './saveFile.js';
import { secureStore } from './secureStore.js';
import { serverUrl } from './serverUrl.js';

export const phonePorts = {
  serverUrl,
  deviceLanguages: [Intl.DateTimeFormat().resolvedOptions().locale],
  accounts: serverAccounts,
  network: NetInfo,
  reload: null,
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
