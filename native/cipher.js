import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';

const bytesOf = (text, encoding) => Uint8Array.from(Buffer.from(text, encoding));
const aesWith = key => managedNonce(gcm)(bytesOf(key, 'base64'));

export const cipher = {
  newKey: () => Buffer.from(randomBytes(32)).toString('base64'),
  seal: async (key, text) =>
    Buffer.from(aesWith(key).encrypt(bytesOf(text, 'utf8'))).toString('base64'),
  open: async (key, sealed) =>
    Buffer.from(aesWith(key).decrypt(bytesOf(sealed, 'base64'))).toString('utf8'),
};
