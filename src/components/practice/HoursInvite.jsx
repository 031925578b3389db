import { useTranslation } from 'react-i18next';
import { useAvailability } from '../../api/services/availability.js';
import { useOpenTab } from '../../hooks/useRoutes.js';
import { Button, Card, Section } from '../ui/index.js';

const HoursInvite = () => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  if (useAvailability().data?.blocks.length !== 0) return null;
  return (
    <Card tinted>
      <Section title={t('practice.invite.title')} hint={t('practice.invite.hint')}>
        <Button label={t('practice.invite.action')} onPress={() => openTab('Availability')} />
      </Section>
    </Card>
  );
};

export default HoursInvite;
