import { isFutureDate, newestFirst } from '@alento/domain/mood.js';
import { againstRule, conflict } from '../http/errors.js';
import { extendTrail } from './editTrail.js';
import { lockMoodMonth, updateMoodMonth } from './queries.js';

/**
 * If the edit is its date's latest, puts `revise(entry, editedAt)` in the entry's place. Gives the
 * entry that the date has afterwards, if any.
 */
const applyEdit = ({ db, clock, sealer }, client, edit, revise) =>
  db.transaction(async tx => {
    const { month, sealedEntries, sealedTrails } = await lockMoodMonth(tx, client.id, edit.date);
    const entries = sealer.open(sealedEntries) ?? [];
    const trails = sealer.open(sealedTrails) ?? {};
    const current = entries.find(entry => entry.date === edit.date);

    const trail = extendTrail(trails[edit.date], edit, {
      now: clock.now(),
      entryExists: Boolean(current),
    });
    if (!trail) return current;

    const revised = revise(current, trail.editedAt);
    const others = entries.filter(entry => entry !== current);
    const kept = revised ? newestFirst([...others, revised]) : others;
    await updateMoodMonth(tx, client.id, {
      month,
      sealedEntries: kept.length > 0 ? sealer.seal(kept) : null,
      sealedTrails: sealer.seal({ ...trails, [edit.date]: trail }),
    });
    return revised;
  });

export const saveMood = async (services, client, save) => {
  const { id, date, score, tags, note, timeZone } = save;
  const entry = await applyEdit(services, client, save, (current, editedAt) => {
    // After flying west, an entry made before the flight can lie ahead of today.
    if (!current && isFutureDate(date, timeZone ?? client.timeZone, services.clock.now())) {
      throw againstRule('future_date', 'A mood cannot be saved for a day that has not come yet.');
    }
    const first = current ?? { id, userId: client.id, date, createdAt: editedAt };
    return { ...first, score, tags, note: note || null, editedAt };
  });
  if (!entry) throw conflict('entry_deleted', 'This entry was deleted after this edit was made.');
  return entry;
};

export const deleteMood = (services, client, deletion) =>
  applyEdit(services, client, deletion, () => null);
