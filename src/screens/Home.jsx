import { useTranslation } from 'react-i18next';
import Screen from '../components/layout/Screen.jsx';
import { Avatar, Button, Card, Placeholder } from '../components/ui/index.js';
import { useOpenTab } from '../hooks/useRoutes.js';
import { useUser } from '../store/account.js';

const Home = () => {
  const { t } = useTranslation();
  const user = useUser();
  const openTab = useOpenTab();
  return (
    <Screen title={user.displayName} leading={<Avatar name={user.displayName} size={44} />}>
      <Card>
        <Placeholder
          icon="people-outline"
          title={t('booking.home.emptyTitle')}
          hint={t('booking.home.emptyHint')}
        >
          <Button label={t('booking.findPsychologist')} onPress={() => openTab('Find')} />
        </Placeholder>
      </Card>
    </Screen>
  );
};

export default Home;
