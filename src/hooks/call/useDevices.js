import { useEffect, useState } from 'react';
import { createDevices } from '../../call/devices.js';
import { ports } from '../../ports/index.js';
import { useCurtain } from '../../store/curtain.js';

/** The camera and microphone, open while `wanted` and never behind the app's lock. */
export const useDevices = ({ wanted, switches }) => {
  const [devices] = useState(() => createDevices(ports.media, switches));
  const hidden = useCurtain(curtain => curtain.drawn && !curtain.inCall);
  const open = wanted && !hidden;

  useEffect(() => {
    if (!open) return undefined;
    devices.start();
    return devices.stop;
  }, [devices, open]);

  return devices;
};

// Hearing is logarithmic: on a straight scale, ordinary speech would hardly show.
const QUIETEST_DECIBELS = -50;
const loudness = level => Math.max(0, 1 - (20 * Math.log10(level)) / QUIETEST_DECIBELS);

/** How loud the microphone is, as a whole number up to `steps`. It falls a step at a time. */
export const useSoundLevel = (capture, steps) => {
  const [level, setLevel] = useState(0);
  useEffect(() => {
    const follow = heard =>
      setLevel(before => Math.max(before - 1, Math.round(loudness(heard) * steps)));
    return ports.media.watchLevel(capture, follow);
  }, [capture, steps]);
  return level;
};
