import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { freeSlots, isWithinHours, nextFreeSlot, slotsByDate } from '@alento/domain/slots.js';
import { DAY, HOUR, inhabitedZones, toIso } from '@alento/domain/time.js';
import fc from 'fast-check';
import { onWeekdays } from '../../dev/records.js';

const CASES = JSON.parse(readFileSync(new URL('slotCases.json', import.meta.url)));

for (const { name, now, from, to, expected, ...calendar } of CASES) {
  test(name, () => {
    const starts = freeSlots({ timeOff: [], holds: [], ...calendar }, now).map(slot =>
      toIso(slot.startsAt),
    );
    assert.deepEqual(
      starts.filter(start => start >= from && start < to),
      expected,
    );
  });
}

const calendarOf = details => ({
  sessionMinutes: 50,
  blockedDates: [],
  timeOff: [],
  booked: [],
  holds: [],
  ...details,
});

test('a block may end at 24:00', () => {
  const calendar = calendarOf({
    timeZone: 'America/Sao_Paulo',
    sessionMinutes: 60,
    blocks: onWeekdays([1], '23:00', '24:00'),
  });
  assert.deepEqual(
    freeSlots(calendar, '2027-01-26T00:00Z').map(slot => toIso(slot.startsAt)),
    ['2027-02-02T02:00:00.000Z'],
  );
});

test("a Monday morning in Sydney sits under Monday, though it starts on UTC's Sunday", () => {
  const [timeZone, now] = ['Australia/Sydney', '2027-01-29T00:00Z'];
  const slots = freeSlots(calendarOf({ timeZone, blocks: onWeekdays([1], '09:00', '12:00') }), now);
  const filled = slotsByDate(slots, timeZone, now).filter(day => day.slots.length > 0);
  assert.deepEqual(
    filled.map(day => [day.date, day.slots.length]),
    [
      ['2027-02-01', 3],
      ['2027-02-08', 3],
    ],
  );
});

const hour = value => `${String(value).padStart(2, '0')}:00`;
const anyNow = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
const anyCalendar = fc
  .record({
    timeZone: fc.constantFrom(...inhabitedZones()),
    sessionMinutes: fc.integer({ min: 15, max: 180 }),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    split: fc.integer({ min: 1, max: 23 }),
  })
  .map(({ weekdays, split, ...rest }) =>
    calendarOf({
      ...rest,
      blocks: [
        ...onWeekdays(weekdays, '00:00', hour(split)),
        ...onWeekdays(weekdays, hour(split), '24:00'),
      ],
    }),
  );

test('in any zone, slots keep apart, inside the window and inside the hours', () => {
  fc.assert(
    fc.property(anyCalendar, anyNow, (calendar, now) => {
      freeSlots(calendar, now).forEach((slot, index, slots) => {
        assert.ok(slot.startsAt >= now + 12 * HOUR && slot.startsAt <= now + 14 * DAY);
        assert.ok(index === 0 || slots[index - 1].endsAt <= slot.startsAt);
        assert.ok(isWithinHours(calendar, slot));
      });
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('a stored next free slot stays true until it is due to go stale', () => {
  fc.assert(
    fc.property(anyCalendar, anyNow, fc.integer({ min: 0, max: 40 }), (open, now, bookedDays) => {
      const calendar = { ...open, booked: [{ startsAt: now, endsAt: now + bookedDays * DAY }] };
      const { startsAt, staleAt } = nextFreeSlot(calendar, now);
      assert.ok(staleAt > now);
      assert.equal(freeSlots(calendar, staleAt - 1)[0]?.startsAt ?? null, startsAt);
    }),
    { seed: 2, numRuns: 150 },
  );
});
