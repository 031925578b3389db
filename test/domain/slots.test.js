import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { freeSlots } from '@alento/domain/slots.js';
import { toIso } from '@alento/domain/time.js';

const CASES = JSON.parse(readFileSync(new URL('slotCases.json', import.meta.url)));

for (const { name, now, from, to, expected, ...calendar } of CASES) {
  test(name, () => {
    const starts = freeSlots(calendar, now).map(slot => toIso(slot.startsAt));
    assert.deepEqual(
      starts.filter(start => start >= from && start < to),
      expected,
    );
  });
}
