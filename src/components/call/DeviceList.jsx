import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { canChoose, KINDS } from '../../call/devices.js';
import OptionList from '../forms/OptionList.jsx';
import { IconButton, IconDisc, Row, Stack, Text } from '../ui/index.js';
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
        <OptionList
          label={t(`call.choose.${kind}`)}
          options={device.sources.map(({ id, label }) => ({ value: id, label }))}
          value={device.sourceId}
          onChange={sourceId => devices.choose(kind, sourceId)}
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
