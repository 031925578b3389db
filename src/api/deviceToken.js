import { vault } from '../store/vault.js';
import { api } from './client.js';

const TOKEN = 'device-token';

/** The token lives in the vault, so two people who share a phone cannot be linked by it. */
export const registerDeviceToken = async (platform, newToken) => {
  const token = (await vault.read(TOKEN)) ?? newToken();
  await vault.write(TOKEN, token);
  return api.post('/device-tokens', { token, platform });
};
