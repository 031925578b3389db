// The native halves of the libraries behind native/. Imported before an adapter, it lets each
// library's own JavaScript run, checks of its arguments included.
import { NativeModules } from 'react-native';

export const nativeModules = {
  ImagePicker: { launchImageLibrary: jest.fn() },
  RNDocumentPicker: { pick: jest.fn() },
  RNShare: { getConstants: () => ({}), isBase64File: jest.fn(), open: jest.fn() },
  RNEncryptedStorage: { getItem: jest.fn(), removeItem: jest.fn() },
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};

Object.assign(NativeModules, nativeModules);
