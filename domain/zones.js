import { deviceZone, inhabitedZones, sameZone } from './time.js';

/** The device's zone under today's name: browsers still say Asia/Calcutta for Asia/Kolkata. */
export const listedDeviceZone = () => {
  const zone = deviceZone();
  const listed = ['UTC', ...inhabitedZones()];
  return listed.includes(zone) ? zone : (listed.find(other => sameZone(other, zone)) ?? zone);
};
