// A browser has no keychain. The nearest thing is a key that scripts can use but not read.
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { openWith, sealWith } from './cipher.js';

const DEVICE_KEY = 'device-key';
const store = createStore('alento-secure', 'entries');
const otherTabs = new BroadcastChannel('alento-secure');

const loadDeviceKey = async () => {
  const stored = await get(DEVICE_KEY, store);
  if (stored) return stored;
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  await set(DEVICE_KEY, key, store);
  return key;
};

const deviceKey = () => navigator.locks.request(DEVICE_KEY, loadDeviceKey);

export const secureStore = {
  get: async name => {
    const sealed = await get(name, store);
    return sealed ? openWith(await deviceKey(), sealed) : null;
  },
  set: async (name, text) => {
    await set(name, await sealWith(await deviceKey(), text), store);
    otherTabs.postMessage(name);
  },
  remove: async name => {
    await del(name, store);
    otherTabs.postMessage(name);
  },
  clear: async () =>
    delMany(
      (await keys(store)).filter(name => name !== DEVICE_KEY),
      store,
    ),
  exclusively: work => navigator.locks.request('alento-secure', work),
  onChangeElsewhere: listener => {
    const relay = event => listener(event.data);
    otherTabs.addEventListener('message', relay);
    return () => otherTabs.removeEventListener('message', relay);
  },
};
