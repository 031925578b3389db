import { SECOND } from '@alento/domain/time.js';
import { Platform } from 'react-native';
import { systemAlerts } from '../../native/push/systemAlerts.js';
import { api } from '../../src/api/client.js';

const ASK_EVERY = 5 * SECOND;

/** PushGateway with no socket: a fixed token, notifee's alerts, and messages read from the inbox. */
export const localPush = {
  ...systemAlerts,
  registerToken: () => api.post('/device-tokens', { token: 'local', platform: Platform.OS }),
  onMessage: listener => {
    const ask = () =>
      api.get('/notifications').then(
        ({ items }) => listener({ type: 'latest', notices: items }),
        error => console.info(`Local push: ${error.message}`),
      );
    const timer = setInterval(ask, ASK_EVERY);
    ask();
    return () => clearInterval(timer);
  },
};
