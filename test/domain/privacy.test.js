import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysLeft, erasureDueAt } from '@alento/domain/erasure.js';
import { isObviousPin } from '@alento/domain/pin.js';
import { DAY, toIso } from '@alento/domain/time.js';
import fc from 'fast-check';

test('erasure is due after thirty days or one calendar month, whichever is sooner', () => {
  const dueDates = {
    '2027-03-01': '2027-03-31',
    '2027-04-15': '2027-05-15',
    '2027-02-01': '2027-03-01',
    '2027-01-31': '2027-02-28',
    '2028-01-31': '2028-02-29',
    '2027-12-31': '2028-01-30',
  };
  for (const [asked, due] of Object.entries(dueDates)) {
    assert.equal(toIso(erasureDueAt(`${asked}T23:30:00.000Z`)), `${due}T23:30:00.000Z`);
  }
});

test('whenever it is asked for, erasure has 28 to 30 days', () => {
  const instants = fc.date({ min: new Date('2027'), max: new Date('2100'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, asked => [28, 29, 30].includes((erasureDueAt(asked) - asked) / DAY)),
    { seed: 12 },
  );
});

test('the last day counts until the deadline itself', () => {
  const request = { dueAt: '2027-03-01T08:00:00.000Z' };
  assert.equal(daysLeft(request, '2027-02-01T08:00:00.000Z'), 28);
  assert.equal(daysLeft(request, '2027-03-01T07:59:00.000Z'), 1);
  assert.equal(daysLeft(request, '2027-03-01T08:00:00.000Z'), 0);
});

test('repeated digits and runs are obvious PINs', () => {
  const pins = ['0000', '7777', '1234', '7890', '4321', '2749', '1124'];
  assert.deepEqual(pins.filter(isObviousPin), ['0000', '7777', '1234', '7890', '4321']);
});
