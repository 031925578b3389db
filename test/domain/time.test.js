import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mayJoin } from '@alento/domain/policy.js';
import { calendarDate, timeZone, wallTime } from '@alento/domain/schemas/fields.js';
import { formatInstant, formatTime, formatZone } from '@alento/domain/time.js';

test('the two 01:00s of a repeated hour can be told apart', () => {
  const times = ['04:00', '05:00', '06:00', '07:00'].map(utc =>
    formatTime(`2027-11-07T${utc}Z`, 'America/New_York'),
  );
  assert.deepEqual(times, ['00:00', '01:00 (UTC-4)', '01:00 (UTC-5)', '02:00']);
});

test('old and new zone names are accepted, in any case', () => {
  const times = ['US/Pacific', ' europe/kyiv', 'Asia/Calcutta'].map(name =>
    formatTime('2027-02-01T15:00Z', timeZone.parse(name)),
  );
  assert.deepEqual(times, ['07:00', '17:00', '20:30']);
  for (const name of ['Europe/Atlantis', '', 'constructor', '__proto__', '//proto//']) {
    assert.equal(timeZone.safeParse(name).success, false, name);
  }
});

test('a zone is named with the offset of the day in question', () => {
  assert.equal(formatZone('America/New_York', '2027-06-07T14:00Z'), 'New York (UTC-4)');
  assert.equal(formatZone('Asia/Kolkata', '2027-06-07T14:00Z'), 'Kolkata (UTC+5:30)');
});

test('dates read naturally in each language', () => {
  const written = ['en', 'pt-BR', 'es'].map(language =>
    formatInstant('2027-06-07T14:00Z', 'Europe/Berlin', language),
  );
  assert.deepEqual(written, [
    'Monday, 7 June, 16:00',
    'segunda-feira, 7 de junho, 16:00',
    'lunes, 7 de junio, 16:00',
  ]);
});

test('wall times are read as people type them', () => {
  for (const typed of ['9', '9:00', '09.00', '9h', '9h00', '900', ' 9 AM '])
    assert.equal(wallTime.parse(typed), '09:00', typed);
  assert.deepEqual(
    ['12 am', '12:30pm', '5 p.m.', '24:00'].map(typed => wallTime.parse(typed)),
    ['00:00', '12:30', '17:00', '24:00'],
  );
  for (const typed of ['', '9:5', '24:30', '13 pm', 'noon'])
    assert.equal(wallTime.safeParse(typed).success, false, typed);
});

test('a date that is not in the calendar is refused', () => {
  assert.equal(calendarDate.parse('2028-02-29'), '2028-02-29');
  for (const typed of ['2027-02-29', '2027-13-01', '0000-01-01', '01/02/2027'])
    assert.equal(calendarDate.safeParse(typed).success, false, typed);
});

test('joining is open from ten minutes before the start until the end', () => {
  const session = { status: 'booked', startsAt: '2027-02-04T10:00Z', endsAt: '2027-02-04T10:50Z' };
  const open = ['09:49:59', '09:50:00', '10:49:59', '10:50:00'].map(time =>
    mayJoin(session, `2027-02-04T${time}Z`),
  );
  assert.deepEqual(open, [false, true, true, false]);
});
