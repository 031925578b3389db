// Mood edits that the server does not have yet. An edit is `{ id, date, editedAt, timeZone }` with
// either a check-in's fields or `deleted: true`. Each is a vault record of its own, so that two
// browser tabs cannot overwrite each other's.
import { create } from 'zustand';
import { onUserSwitch, watchSignIn } from './account.js';
import { UNSENT, vault } from './vault.js';

const RECORDS = `${UNSENT}mood/`;
const NOTHING = { loaded: false, edits: [], failures: {} };

/** `edits` is oldest first. `failures` holds, by id, why the server last refused an edit. */
export const useUnsentMood = create(() => NOTHING);

onUserSwitch(() => useUnsentMood.setState(NOTHING));

export const useUnsentMoodCount = () => useUnsentMood(({ edits }) => edits.length);

export const loadUnsentMood = async () => {
  const sameSignIn = watchSignIn();
  const edits = await vault.readAll(RECORDS);
  edits.sort((a, b) => (a.editedAt < b.editedAt ? -1 : 1));
  if (sameSignIn()) useUnsentMood.setState({ loaded: true, edits });
};

// The vault works in turn, so a load that is asked for after a change sees that change.
export const dropUnsentMood = edits =>
  Promise.all([...edits.map(({ id }) => vault.remove(RECORDS + id)), loadUnsentMood()]);

/** Takes the place of the date's earlier unsent edits, once it is safely stored itself. */
export const queueMoodEdit = async edit => {
  const outdated = useUnsentMood.getState().edits.filter(({ date }) => date === edit.date);
  await vault.write(RECORDS + edit.id, edit);
  await dropUnsentMood(outdated);
};

export const noteMoodFailure = ({ id }, error) =>
  useUnsentMood.setState(({ failures }) => ({ failures: { ...failures, [id]: error } }));
