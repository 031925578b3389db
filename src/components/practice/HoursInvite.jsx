import { useTranslation } from 'react-i18next';
import { useAvailability } from '../../api/services/availability.js';
import { useOpenTab } from '../../hooks/useRoutes.js';
import Offer from '../layout/Offer.jsx';
import { Button } from '../ui/index.js';

const HoursInvite = () => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  if (useAvailability().data?.blocks.length !== 0) return null;
  return (
    <Offer
      icon="time-outline"
      title={t('practice.invite.title')}
      message={t('practice.invite.hint')}
    >
      <Button grow label={t('practice.invite.action')} onPress={() => openTab('Availability')} />
    </Offer>
  );
};

export default HoursInvite;
