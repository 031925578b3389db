/**
 * `ports.biometrics`
 * @typedef {object} Biometrics
 * @property {() => Promise<'FaceID' | 'TouchID' | 'Biometrics' | null>} sensor What is enrolled.
 * @property {(words: { prompt: string, cancel: string }) => Promise<boolean>} confirm False when
 *   the person backs out; rejects when the system refuses.
 *
 * `ports.otherTabs`: the other open copies of the app on this device.
 * @typedef {object} OtherTabs
 * @property {() => void} lock Has each of them read the lock again, and close it if it is on.
 * @property {(listener: () => void) => Function} onLock
 */
