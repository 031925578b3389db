import { MINUTE, toMs } from '@alento/domain/time.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { KINDS } from '../../call/devices.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useByClock } from '../../hooks/useNow.js';
import { ports } from '../../ports/index.js';
import Notice from './Notice.jsx';

const ENDING_SOON = 5 * MINUTE;

const ConnectionNotice = ({ call }) => {
  const { t } = useTranslation();
  const dropped = useStore(call.store, state => state.line === 'dropped');
  const weak = useStore(call.store, state => state.connected && state.weak);
  if (dropped) return <Notice tone="warning" icon="sync" message={t('call.reconnecting')} />;
  return weak && <Notice tone="warning" icon="cellular-outline" message={t('call.weak')} />;
};

const TimeNotice = ({ ticket: { endsAt, expiresAt } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const endingSoon = useByClock(now => now >= toMs(endsAt) - ENDING_SOON);
  const over = useByClock(now => now >= toMs(endsAt));
  const message = over
    ? t('call.overtime', { time: format.time(expiresAt) })
    : t('call.endingSoon');
  return endingSoon && <Notice icon="time-outline" message={message} />;
};

const DeviceNotice = ({ devices, onMend }) => {
  const { t } = useTranslation();
  const kind = useStore(devices.store, state => KINDS.find(each => state[each].problem));
  return (
    kind && (
      <Notice
        icon="information-circle-outline"
        message={t(`call.goingOnWithout.${kind}`)}
        action={{ label: t('call.mend'), onPress: onMend }}
      />
    )
  );
};

/** Plays the other person. After a reload, a browser may want a tap before it makes any sound. */
const PeerSound = ({ call }) => {
  const { t } = useTranslation();
  const stream = useStore(call.store, state => state.incoming?.stream);
  const [blocked, setBlocked] = useState(false);
  const noteBlock = useCallback(() => setBlocked(true), []);
  const { Sound } = ports.media;
  if (!stream || !Sound) return null;
  return blocked ? (
    <Notice
      tone="warning"
      icon="volume-mute-outline"
      message={t('call.soundBlocked')}
      action={{ label: t('call.playSound'), onPress: () => setBlocked(false) }}
    />
  ) : (
    <Sound stream={stream} onBlocked={noteBlock} />
  );
};

const RoomNotices = ({ ticket, call, devices, onMend }) => (
  <>
    <ConnectionNotice call={call} />
    <PeerSound call={call} />
    <TimeNotice ticket={ticket} />
    <DeviceNotice devices={devices} onMend={onMend} />
  </>
);

export default RoomNotices;
