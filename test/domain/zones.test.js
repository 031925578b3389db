import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inhabitedZones } from '../../domain/time.js';
import { currentZoneName } from '../../domain/zones.js';

test('every zone that Intl reports has a name in the list of zones', () => {
  const listed = inhabitedZones();
  const reported = Intl.supportedValuesOf('timeZone').filter(zone => !/^(Etc\/|UTC)/.test(zone));
  assert.deepEqual(
    reported.filter(zone => !listed.includes(currentZoneName(zone))),
    [],
  );
});
