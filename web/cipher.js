const NONCE_BYTES = 12;

const toBase64 = bytes => btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
const fromBase64 = text => Uint8Array.from(atob(text), letter => letter.charCodeAt(0));
const randomBytes = count => crypto.getRandomValues(new Uint8Array(count));

export const sealWith = async (cryptoKey, text) => {
  const iv = randomBytes(NONCE_BYTES);
  const sealed = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv },
    cryptoKey,
    new TextEncoder().encode(text),
  );
  return `${toBase64(iv)}.${toBase64(new Uint8Array(sealed))}`;
};

export const openWith = async (cryptoKey, sealed) => {
  const [iv, bytes] = sealed.split('.').map(fromBase64);
  return new TextDecoder().decode(
    await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, cryptoKey, bytes),
  );
};

const importKey = key =>
  crypto.subtle.importKey('raw', fromBase64(key), 'AES-GCM', false, ['encrypt', 'decrypt']);

export const cipher = {
  newKey: () => toBase64(randomBytes(32)),
  seal: async (key, text) => sealWith(await importKey(key), text),
  open: async (key, sealed) => openWith(await importKey(key), sealed),
};
