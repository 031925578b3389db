import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSessions } from '../../api/services/appointments.js';
import { useOpenTab } from '../../hooks/useRoutes.js';
import { radius } from '../../theme/index.js';
import Cover from '../content/Cover.jsx';
import { Button, Card, Section, Stack } from '../ui/index.js';
import BookAgain from './BookAgain.jsx';

const NothingBooked = () => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { data: past = [] } = useSessions('past');
  const attended = past.find(session => session.status === 'completed');
  const latest = attended ?? past[0];
  return (
    <Stack>
      {latest && <BookAgain session={latest} />}
      <Card compact gap="lg">
        <Cover topic="relationships" height={128} style={styles.cover} />
        <Section
          gap="lg"
          title={t(attended ? 'booking.home.returnTitle' : 'booking.home.emptyTitle')}
          hint={t('booking.home.emptyHint')}
        >
          <Button label={t('booking.findPsychologist')} onPress={() => openTab('Find')} />
        </Section>
      </Card>
    </Stack>
  );
};

const styles = StyleSheet.create({ cover: { borderRadius: radius.md } });

export default NothingBooked;
