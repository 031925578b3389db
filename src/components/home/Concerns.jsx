import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenTab } from '../../hooks/useRoutes.js';
import { radius, space } from '../../theme/index.js';
import { Card, Grid, IconDisc, Section, Tappable, Text } from '../ui/index.js';

const CONCERNS = [
  { specialty: 'anxiety', icon: 'pulse-outline', tone: 'info' },
  { specialty: 'depression', icon: 'rainy-outline', tone: 'lavender' },
  { specialty: 'stress', icon: 'flash-outline', tone: 'warning' },
  { specialty: 'relationships', icon: 'people-outline', tone: 'success' },
  { specialty: 'self-esteem', icon: 'sunny-outline', tone: 'warning' },
  { specialty: 'sleep', icon: 'moon-outline', tone: 'lavender' },
];

const Concerns = () => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Card compact>
      <Section title={t('booking.home.concerns')}>
        <Grid columns={3} atLeast={78} gap="xs">
          {CONCERNS.map(({ specialty, ...disc }) => (
            <Tappable
              key={specialty}
              onPress={() => openTab('Find', { specialty })}
              style={styles.concern}
            >
              <IconDisc size={56} {...disc} />
              <Text variant="caption" center>
                {t(`common.specialties.${specialty}`)}
              </Text>
            </Tappable>
          ))}
        </Grid>
      </Section>
    </Card>
  );
};

const styles = StyleSheet.create({
  concern: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});

export default Concerns;
