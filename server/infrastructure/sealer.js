import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const isNothing = value => value === null || value === undefined || value === '';

/** What is sealed is stored as nonce, ciphertext, tag. */
export const createSealer = hexKey => {
  const key = Buffer.from(hexKey, 'hex');

  const sealBytes = bytes => {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  };

  const openBytes = sealed => {
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const ciphertext = sealed.subarray(NONCE_BYTES, -TAG_BYTES);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  };

  return {
    sealBytes,
    openBytes,
    /** Takes any JSON value. Null, undefined and empty text are stored as NULL. */
    seal: value => (isNothing(value) ? null : sealBytes(JSON.stringify(value))),
    open: sealed => (sealed ? JSON.parse(openBytes(sealed)) : null),
  };
};
