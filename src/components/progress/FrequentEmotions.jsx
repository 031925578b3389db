import { countTags } from '@alento/domain/mood.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEmotionName } from '../../hooks/wellbeing/useEmotionName.js';
import { radius, themedStyles } from '../../theme/index.js';
import { Card, Row, Stack, Text } from '../ui/index.js';

const MOST_SHOWN = 4;

const FrequentEmotions = ({ entries }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useEmotionName();
  const frequent = countTags(entries).slice(0, MOST_SHOWN);
  if (frequent.length === 0) return null;
  return (
    <Card>
      <Text variant="strong" heading={3}>
        {t('wellbeing.progress.frequent')}
      </Text>
      {frequent.map(({ tag, count }) => (
        <Stack key={tag} accessible gap="xs">
          <Row>
            <Text variant="small" grow>
              {nameOf(tag)}
            </Text>
            <Text variant="small" color="secondary">
              {t('wellbeing.progress.days', { count })}
            </Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * count) / entries.length}%` }]} />
          </View>
        </Stack>
      ))}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.muted },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
}));

export default FrequentEmotions;
