import ReactNativeBiometrics from 'react-native-biometrics';

// Everyone who shares the phone knows its passcode, so that must not stand in for a face.
const device = new ReactNativeBiometrics({ allowDeviceCredentials: false });

export const lockPorts = {
  biometrics: {
    sensor: async () => {
      const { available, biometryType } = await device.isSensorAvailable();
      return available ? biometryType : null;
    },
    confirm: async ({ prompt, cancel }) =>
      (await device.simplePrompt({ promptMessage: prompt, cancelButtonText: cancel })).success,
  },
  // A phone runs one copy of the app.
  otherTabs: { lock: () => {}, onLock: () => () => {} },
};
