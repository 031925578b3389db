import { registerDeviceToken } from '../../src/api/deviceToken.js';
import { listenLive } from '../../src/api/liveSocket.js';
import { browserAlerts } from './browserAlerts.js';

export const pushPorts = {
  push: {
    registerToken: () => registerDeviceToken('web', () => crypto.randomUUID()),
    onMessage: listenLive,
    ...browserAlerts,
  },
  shareLink: async url => {
    await navigator.clipboard.writeText(url);
    return { copied: true };
  },
};
