import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../hooks/useRoutes.js';
import { Button, Placeholder } from '../ui/index.js';

const NothingBooked = () => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Placeholder
      icon="people-outline"
      title={t('booking.home.emptyTitle')}
      hint={t('booking.home.emptyHint')}
    >
      <Button label={t('booking.findPsychologist')} onPress={() => openTab('Find')} />
    </Placeholder>
  );
};

export default NothingBooked;
