import { formatZone } from '@alento/domain/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { useSaveProfile } from '../../api/services/profile.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useUser } from '../../store/account.js';
import { now } from '../../store/clock.js';
import { showToast } from '../../store/toast.js';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';
import Offer from '../layout/Offer.jsx';
import ZoneChangeWarning from '../practice/ZoneChangeWarning.jsx';
import { Button } from '../ui/index.js';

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
    <>
      <Offer
        icon="earth-outline"
        title={t('accounts.zone.title')}
        message={t('accounts.zone.message', zones)}
      >
        <Button
          small
          grow
          variant="tinted"
          label={t('accounts.zone.switch')}
          busy={save.isPending}
          onPress={needsWarning ? () => setWarning(true) : switchZone}
        />
        <Button small grow variant="plain" label={t('accounts.zone.keep')} onPress={onDecline} />
      </Offer>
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
    </>
  );
};

export default ZoneOfferCard;
