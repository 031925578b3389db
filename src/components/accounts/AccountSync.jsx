import { useFreshUser } from '../../api/services/profile.js';
import { useTellSignOuts } from '../../api/services/signOut.js';

/** Draws nothing. Keeps the device and the server agreed on who is signed in. */
const AccountSync = () => {
  useFreshUser();
  useTellSignOuts();
  return null;
};

export default AccountSync;
