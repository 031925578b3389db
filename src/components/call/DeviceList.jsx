import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { canChoose, KINDS } from '../../call/devices.js';
import { Icon, IconButton, IconDisc, MenuRow, Row, Stack, Text } from '../ui/index.js';
import { DEVICE_ICONS } from './DeviceControls.jsx';
import DeviceProblem from './DeviceProblem.jsx';
import SoundMeter from './SoundMeter.jsx';

const STATUS_TONES = {
  ready: 'success',
  opening: 'neutral',
  off: 'neutral',
  unavailable: 'warning',
};

const statusOf = ({ on, capture, problem }) => {
  if (problem) return 'unavailable';
  if (!on) return 'off';
  return capture ? 'ready' : 'opening';
};

const Sources = ({ label, device: { sources, sourceId }, onChoose }) => (
  <View role="radiogroup" aria-label={label}>
    {sources.map(source => (
      <MenuRow
        key={source.id}
        role="radio"
        aria-checked={source.id === sourceId}
        label={source.label}
        end={source.id === sourceId && <Icon name="checkmark-circle" size={22} color="primary" />}
        onPress={() => onChoose(source.id)}
      />
    ))}
  </View>
);

const Device = ({ devices, kind }) => {
  const { t } = useTranslation();
  const device = useStore(devices.store, state => state[kind]);
  const [choosing, setChoosing] = useState(false);
  const status = statusOf(device);
  const offersChoice = device.on && canChoose(device);
  return (
    <Stack gap="sm">
      <Row>
        <IconDisc icon={DEVICE_ICONS[kind]} tone={STATUS_TONES[status]} square />
        <Stack gap="none" grow>
          <Text variant="strong">{t(`call.device.${kind}`)}</Text>
          <Text variant="small" color="secondary">
            {t(`call.status.${kind}.${status}`)}
          </Text>
        </Stack>
        {kind === 'audio' && status === 'ready' && <SoundMeter capture={device.capture} />}
        {offersChoice && (
          <IconButton
            icon={choosing ? 'chevron-up' : 'chevron-down'}
            label={t(`call.choose.${kind}`)}
            aria-expanded={choosing}
            onPress={() => setChoosing(!choosing)}
          />
        )}
      </Row>
      {offersChoice && choosing && (
        <Sources
          label={t(`call.choose.${kind}`)}
          device={device}
          onChoose={sourceId => devices.choose(kind, sourceId)}
        />
      )}
      {device.problem && (
        <DeviceProblem kind={kind} problem={device.problem} onRetry={() => devices.turnOn(kind)} />
      )}
    </Stack>
  );
};

const DeviceList = ({ devices }) => (
  <Stack gap="lg">
    {KINDS.map(kind => (
      <Device key={kind} devices={devices} kind={kind} />
    ))}
  </Stack>
);

export default DeviceList;
