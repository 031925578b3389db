// Offline devices send their edits late, out of order and more than once. A date's trail holds the
// time of its latest edit and a receipt for each recent one, and outlives the entry's deletion.
import { hash } from 'node:crypto';
import { toIso, toMs } from '@alento/domain/time.js';

const RECEIPTS_KEPT = 20;
const RECEIPT_LENGTH = 12;

const receiptFor = ({ id, editedAt, score, tags, note }) =>
  hash('sha256', JSON.stringify([id, editedAt, score, tags, note]), 'base64url').slice(
    0,
    RECEIPT_LENGTH,
  );

/** The trail with this edit at its end, or null when the edit is outdated or a replay. */
export const extendTrail = (trail, edit, { now, entryExists }) => {
  const statedAt = toIso(edit.editedAt ?? now);
  // Believing a clock that runs ahead would let its edit outrank every later one.
  const editedAt = toIso(Math.min(toMs(statedAt), toMs(now)));
  const receipt = receiptFor(edit);
  if (!trail) return { editedAt, statedAt, receipts: [receipt] };

  // With no time of its own, a repeated save of a live entry is someone changing their mind back.
  const mayRepeat = !edit.editedAt && entryExists;
  const isReplay = trail.receipts.includes(receipt) && !mayRepeat;
  const losesTie = edit.editedAt && editedAt === trail.editedAt && statedAt < trail.statedAt;
  if (isReplay || losesTie || editedAt < trail.editedAt) return null;
  return { editedAt, statedAt, receipts: [receipt, ...trail.receipts].slice(0, RECEIPTS_KEPT) };
};
