/**
 * `ports.storage` is an async-storage instance. It is not encrypted: personal data reaches it only
 * through store/vault.js.
 *
 * `ports.secureStore`, for a few short secrets.
 * @typedef {object} SecureStore
 * @property {(name: string) => Promise<string | null>} get
 * @property {(name: string, text: string) => Promise<void>} set
 * @property {(name: string) => Promise<void>} remove
 * @property {() => Promise<void>} clear
 * @property {(work: Function) => Promise<*>} exclusively Runs work while no other tab runs any.
 * @property {(listener: (name: string) => void) => Function} onChangeElsewhere Hears other tabs.
 *
 * `ports.cipher`: AES-256-GCM from text to text.
 * @typedef {object} Cipher
 * @property {() => string} newKey
 * @property {(key: string, text: string) => Promise<string>} seal
 * @property {(key: string, sealed: string) => Promise<string>} open
 */
