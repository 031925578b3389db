import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isStaleReminder, isSwitchedOn, remindersAhead } from '@alento/domain/reminders.js';
import { DAY, HOUR } from '@alento/domain/time.js';
import fc from 'fast-check';

const startsAt = Date.parse('2027-06-07T14:00:00Z');
const kindsAhead = lead => remindersAhead({ startsAt }, startsAt - lead).map(({ kind }) => kind);

test('only reminders whose time has not come are set', () => {
  assert.deepEqual(kindsAhead(DAY + 1), ['reminder_24h', 'reminder_1h']);
  assert.deepEqual(kindsAhead(DAY), ['reminder_1h']);
  assert.deepEqual(kindsAhead(HOUR), []);
});

test('however late the sweep, exactly one due reminder is useful until the start', () => {
  const reminders = remindersAhead({ startsAt }, 0);
  const usefulAt = now =>
    reminders.filter(
      ({ kind, dueAt }) => dueAt <= now && !isStaleReminder({ kind, startsAt }, now),
    );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: DAY }), lead => usefulAt(startsAt - lead).length === 1),
    { seed: 1, examples: [[1], [HOUR], [HOUR + 1], [DAY]] },
  );
  assert.deepEqual(usefulAt(startsAt), []);
});

test('a notice that is no reminder never goes stale', () => {
  assert.equal(isStaleReminder({ kind: 'cancelled', startsAt }, startsAt + DAY), false);
});

test('a reminder needs both the main switch and its own', () => {
  const settings = { remindersEnabled: true, remindDayBefore: false, remindHourBefore: true };
  assert.equal(isSwitchedOn({ kind: 'reminder_1h', ...settings }), true);
  assert.equal(isSwitchedOn({ kind: 'reminder_24h', ...settings }), false);
  assert.equal(isSwitchedOn({ kind: 'reminder_1h', ...settings, remindersEnabled: false }), false);
});
