import { toMs } from '@alento/domain/time.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { reportStorageFailure } from '../../api/errors.js';
import { refresh } from '../../api/queryClient.js';
import { createCall } from '../../call/call.js';
import { ports } from '../../ports/index.js';
import { useCurtain } from '../../store/curtain.js';
import { forgetOpenCall, rememberOpenCall } from '../../store/openCall.js';
import { useByClock } from '../useNow.js';

// netinfo also reports at once on subscribing, and on every change of signal strength.
const onNetworkChange = listener => {
  let known;
  return ports.network.addEventListener(({ type, isConnected, details }) => {
    const network = [type, isConnected, details?.ipAddress].join();
    if (known && network !== known) listener();
    known = network;
  });
};

const stayIn = call => {
  useCurtain.setState({ inCall: true });
  const stopCallMode = ports.media.startCallMode();
  call.join();
  const stopWatchingNetwork = onNetworkChange(call.noteNetworkChange);
  return () => {
    stopWatchingNetwork();
    call.leave();
    stopCallMode();
    useCurtain.setState({ inCall: false });
    forgetOpenCall().catch(reportStorageFailure);
    refresh('appointments');
  };
};

const useRejoinAfterReload = (ticket, devices) => {
  const audio = useStore(devices.store, state => state.audio.on);
  const video = useStore(devices.store, state => state.video.on);
  useEffect(() => {
    rememberOpenCall({ ticket, switches: { audio, video } }).catch(reportStorageFailure);
  }, [ticket, audio, video]);
};

const useMicrophoneInBackground = devices => {
  const notice = useTranslation().t('call.inProgress');
  const listening = useStore(devices.store, state => state.audio.capture !== null);
  useEffect(
    () => (listening ? ports.media.keepMicrophoneInBackground?.(notice) : undefined),
    [listening, notice],
  );
};

/** Is in the room for as long as the component is mounted. `onEnd` hears why it no longer can be. */
export const useCall = (ticket, devices, onEnd) => {
  const [call] = useState(() =>
    createCall({ room: ports.room, media: ports.media, devices, ticket }),
  );
  useEffect(() => stayIn(call), [call]);
  useRejoinAfterReload(ticket, devices);
  useMicrophoneInBackground(devices);

  const refusal = useStore(call.store, state => state.refusal);
  const expired = useByClock(now => now >= toMs(ticket.expiresAt));
  useEffect(() => {
    if (refusal || expired) onEnd(refusal ?? 'room_expired');
  }, [refusal, expired, onEnd]);

  return call;
};
