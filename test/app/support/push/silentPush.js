const neverHears = () => () => {};

/** A phone that has not been asked about notifications, and to which no message comes. */
export const silentPush = () => ({
  registerToken: jest.fn(async () => ({})),
  onMessage: neverHears,
  scheduleLocal: jest.fn(),
  pendingLocal: async () => [],
  cancelLocal: jest.fn(),
  showLocal: jest.fn(),
  clearLocal: jest.fn(),
  onTap: neverHears,
  permission: async () => 'denied',
  requestPermission: async () => 'blocked',
  openSettings: jest.fn(),
});
