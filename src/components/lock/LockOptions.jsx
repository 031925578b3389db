import { LOCK_DELAYS } from '@alento/domain/pin.js';
import { MINUTE } from '@alento/domain/time.js';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { reportStorageFailure } from '../../api/errors.js';
import { ports } from '../../ports/index.js';
import { changeLock, lockNow } from '../../store/pin.js';
import ChipsField from '../forms/ChipsField.jsx';
import { Button, Callout, Card, Menu, MenuRow, SwitchRow } from '../ui/index.js';

const change = changes => changeLock(changes).catch(reportStorageFailure);

const LockOptions = ({ settings, onChangePin, onTurnOff }) => {
  const { t } = useTranslation();
  const { data: sensor } = useQuery({ queryKey: ['sensor'], queryFn: ports.biometrics.sensor });
  const delays = LOCK_DELAYS.map(delay => ({
    value: delay,
    label: delay ? t('common.minutes', { count: delay / MINUTE }) : t('privacy.lock.atOnce'),
  }));
  return (
    <>
      <Callout tone="success" icon="lock-closed" message={t('privacy.lock.isOn')} />
      <Card>
        <ChipsField
          label={t('privacy.lock.delay')}
          hint={t('privacy.lock.delayHint')}
          options={delays}
          value={settings.locksAfter}
          onChange={locksAfter => change({ locksAfter })}
        />
      </Card>
      <Menu>
        {sensor && (
          <SwitchRow
            icon="finger-print"
            label={t(`privacy.lock.sensors.${sensor}`)}
            hint={t('privacy.lock.sensorHint')}
            value={settings.biometrics}
            onChange={biometrics => change({ biometrics })}
          />
        )}
        <MenuRow icon="keypad-outline" label={t('privacy.lock.changePin')} onPress={onChangePin} />
        <MenuRow icon="lock-open-outline" label={t('privacy.lock.turnOff')} onPress={onTurnOff} />
      </Menu>
      <Button icon="lock-closed-outline" label={t('privacy.lock.lockNow')} onPress={lockNow} />
    </>
  );
};

export default LockOptions;
