import { formatZone } from '@alento/domain/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveProfile } from '../../api/services/profile.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useUser } from '../../store/account.js';
import { now } from '../../store/clock.js';
import { showToast } from '../../store/toast.js';
import { showError } from '../../api/errors.js';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';
import ZoneChangeWarning from '../practice/ZoneChangeWarning.jsx';
import { Button, Card, IconDisc, Row, Stack, Text } from '../ui/index.js';

const ZoneOfferCard = ({ zone, onDecline }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSaveProfile();
  const [warning, setWarning] = useState(false);
  // A psychologist's working hours move with the zone.
  const needsWarning = useUser().role === 'psychologist';
  const zones = { here: formatZone(zone, now()), profile: format.zone() };

  const switchZone = () => {
    setWarning(false);
    save
      .mutateAsync({ timeZone: zone })
      .then(() => showToast(t('accounts.zone.switched', zones)), showError);
  };

  return (
    <Card compact>
      <Row align="flex-start">
        <IconDisc icon="earth-outline" />
        <Stack gap="xs" grow>
          <Text variant="strong" heading={2}>
            {t('accounts.zone.title')}
          </Text>
          <Text variant="small" color="secondary">
            {t('accounts.zone.message', zones)}
          </Text>
        </Stack>
      </Row>
      <Row gap="sm" wrap>
        <Button
          small
          grow
          variant="tinted"
          label={t('accounts.zone.switch')}
          busy={save.isPending}
          onPress={needsWarning ? () => setWarning(true) : switchZone}
        />
        <Button small grow variant="plain" label={t('accounts.zone.keep')} onPress={onDecline} />
      </Row>
      {warning && (
        <ConfirmSheet
          title={t('accounts.zone.confirm', zones)}
          confirmLabel={t('accounts.zone.switch')}
          onConfirm={switchZone}
          onClose={() => setWarning(false)}
        >
          <ZoneChangeWarning timeZone={zone} />
        </ConfirmSheet>
      )}
    </Card>
  );
};

export default ZoneOfferCard;
