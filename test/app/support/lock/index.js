export const lockPorts = () => ({
  biometrics: { sensor: async () => 'FaceID', confirm: jest.fn(async () => true) },
  otherTabs: { lock: () => {}, onLock: () => () => {} },
});
