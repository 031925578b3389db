import EncryptedStorage from 'react-native-encrypted-storage';

const get = async name => (await EncryptedStorage.getItem(name)) ?? null;

export const secureStore = {
  get,
  set: (name, text) => EncryptedStorage.setItem(name, text),
  // On iOS, removing an entry that is not there is an error.
  remove: async name => {
    if ((await get(name)) !== null) await EncryptedStorage.removeItem(name);
  },
  clear: () => EncryptedStorage.clear(),
  // A phone runs one copy of the app, so there is nobody to wait for or hear from.
  exclusively: work => work(),
  onChangeElsewhere: () => () => {},
};
