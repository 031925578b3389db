import { Platform, Share } from 'react-native';
import { v4 as newId } from 'uuid';
import { registerDeviceToken } from '../../src/api/deviceToken.js';
import { listenLive } from '../../src/api/liveSocket.js';
import { systemAlerts } from './systemAlerts.js';

export const pushPorts = {
  push: {
    registerToken: () => registerDeviceToken(Platform.OS, newId),
    onMessage: listenLive,
    ...systemAlerts,
  },
  shareLink: async url => {
    await Share.share({ message: url });
    return { copied: false };
  },
};
