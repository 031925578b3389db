import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useOpenTab } from '../../hooks/useRoutes.js';
import { space, themedStyles } from '../../theme/index.js';
import { Button, Card, IconDisc, Row, Stack, Text } from '../ui/index.js';
import CrisisLines from './CrisisLines.jsx';

/** Shown for an answer that speaks of death or self-harm. */
const CrisisCard = ({ onLayout }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  useAnnouncement(t('wellbeing.crisis.message'));
  return (
    <Card gap="lg" style={styles.card} onLayout={onLayout}>
      <Stack role="alert">
        <Row>
          <IconDisc icon="heart" tone="danger" />
          <Text variant="subheading" heading={2} grow>
            {t('wellbeing.crisis.title')}
          </Text>
        </Row>
        <Text>{t('wellbeing.crisis.message')}</Text>
        <Text variant="smallStrong">{t('wellbeing.crisis.unmonitored')}</Text>
      </Stack>
      <CrisisLines />
      <Stack gap="sm" style={styles.afterwards}>
        <Button
          variant="outline"
          icon="calendar-outline"
          label={t('wellbeing.crisis.book')}
          onPress={() => openTab('Find')}
        />
        <Button
          variant="tinted"
          icon="shield-checkmark-outline"
          label={t('wellbeing.plan.title')}
          onPress={() => navigation.navigate('SafetyPlan')}
        />
      </Stack>
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  card: { borderWidth: 1.5, borderColor: colors.danger },
  afterwards: { paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.track },
}));

export default CrisisCard;
