// The call in progress, kept so that a reload rejoins it with the camera and microphone as they were.
import { useAccount } from './account.js';
import { vault } from './vault.js';

const RECORD = 'open-call';

/** `call` is `{ ticket, switches: { audio, video } }`. */
export const rememberOpenCall = call => vault.write(RECORD, call);

export const forgetOpenCall = async () => {
  // Signing out ends a call too, and has wiped the vault by then.
  if (useAccount.getState().user) await vault.remove(RECORD);
};

export const findOpenCall = async roomId => {
  const call = await vault.read(RECORD);
  return call?.ticket.roomId === roomId ? call : null;
};
