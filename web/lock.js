const channel = new BroadcastChannel('alento-lock');

export const lockPorts = {
  // A browser's own check also accepts the computer's password, which a household shares.
  biometrics: { sensor: async () => null, confirm: async () => false },
  otherTabs: {
    lock: () => channel.postMessage('lock'),
    onLock: listener => {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  },
};
