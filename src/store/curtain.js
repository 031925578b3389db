import { create } from 'zustand';

/** `drawn` while the lock hides the app. `inCall` keeps the lock from closing. */
export const useCurtain = create(() => ({ drawn: false, inCall: false }));
