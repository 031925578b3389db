import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { canFlip, KINDS } from '../../call/devices.js';
import RoundButton from './RoundButton.jsx';

export const DEVICE_ICONS = { audio: 'mic', video: 'videocam' };

const DeviceControls = ({ devices }) => {
  const { t } = useTranslation();
  const state = useStore(devices.store);
  return (
    <>
      {KINDS.map(kind => {
        const on = state[kind].on && !state[kind].problem;
        return (
          <RoundButton
            key={kind}
            look={on ? 'idle' : 'off'}
            icon={on ? DEVICE_ICONS[kind] : `${DEVICE_ICONS[kind]}-off`}
            label={on ? t(`call.turnOff.${kind}`) : t(`call.turnOn.${kind}`)}
            onPress={() => (on ? devices.turnOff(kind) : devices.turnOn(kind))}
          />
        );
      })}
      {canFlip(state.video) && (
        <RoundButton
          icon="camera-reverse"
          label={t('call.flipCamera')}
          disabled={!state.video.on}
          onPress={devices.flipCamera}
        />
      )}
    </>
  );
};

export default DeviceControls;
