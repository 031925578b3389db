import { createElement } from 'react';
import { TextInput } from 'react-native';
import { createMemoryRoom } from '../../../dev/standIns/memoryRoom.js';
import { cipher } from '../../../native/cipher.js';
import { documentPorts } from '../../../native/documents.js';
import { serverAccounts } from '../../../src/api/serverAccounts.js';
import { createFakeMedia } from './call/fakeMedia.js';
import { silentPush } from './push/silentPush.js';

const memoryStorage = (entries = new Map()) => ({
  entries,
  getItem: async key => entries.get(key) ?? null,
  setItem: async (key, value) => void entries.set(key, value),
  removeItem: async key => void entries.delete(key),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
  removeMany: async keys => keys.forEach(key => entries.delete(key)),
  getAllKeys: async () => [...entries.keys()],
});

const memorySecureStore = () => {
  const { entries, getItem, setItem, removeItem } = memoryStorage();
  return {
    entries,
    get: getItem,
    set: setItem,
    remove: removeItem,
    clear: async () => entries.clear(),
    exclusively: work => work(),
    onChangeElsewhere: () => () => {},
  };
};

const scriptedNetwork = (listeners = new Set()) => ({
  configure: jest.fn(),
  addEventListener: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  report: state => listeners.forEach(listener => listener(state)),
});

const TypedDate = ({ label, value, onChange }) =>
  createElement(TextInput, { 'aria-label': label, value, onChangeText: onChange });

/** The ports of one phone, in memory. Opening the app on them again is a restart. */
export const createDevice = (serverUrl, overrides) => ({
  serverUrl,
  deviceLanguages: ['en-GB'],
  accounts: serverAccounts,
  network: scriptedNetwork(),
  reload: null,
  storage: memoryStorage(),
  secureStore: memorySecureStore(),
  cipher,
  pickers: { photo: jest.fn(), document: jest.fn() },
  DateInput: TypedDate,
  saveFile: jest.fn(),
  ...documentPorts,
  room: createMemoryRoom().client,
  media: createFakeMedia(),
  push: silentPush(),
  shareLink: jest.fn(async () => ({ copied: false })),
  biometrics: { sensor: async () => 'FaceID', confirm: jest.fn(async () => true) },
  otherTabs: { lock: () => {}, onLock: () => () => {} },
  ...overrides,
});
