import { ASSESSMENTS, highestTotal } from '@alento/domain/assessments.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { radius, textWidth, themedStyles } from '../../theme/index.js';
import { Card, Row, Stack, Text } from '../ui/index.js';

const BandScale = ({ bands, current }) => {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs">
      {bands.map(({ min, max, label }) => (
        <Stack key={label} gap="xs" grow>
          <View style={[styles.band, label === current && styles.currentBand]} />
          <Text variant="caption" color={label === current ? 'deep' : 'secondary'} center>
            {`${min}–${max}`}
          </Text>
        </Stack>
      ))}
    </Row>
  );
};

const ScoreCard = ({ result: { definitionId, total, band, riskFlagged, takenAt } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Card gap="lg">
      <Stack gap="sm" align="center">
        <View accessible style={styles.total}>
          <Text variant="display" color="deep">
            {total}
          </Text>
          <Text variant="caption" color="secondary">
            {t('wellbeing.result.outOf', { highest: highestTotal(definitionId) })}
          </Text>
        </View>
        <Text variant="title" heading={2} center>
          {t(`wellbeing.bands.${band}`)}
        </Text>
        <Text variant="small" color="secondary" center>
          {format.dayOf(takenAt, 'withYear')}
        </Text>
      </Stack>
      <BandScale bands={ASSESSMENTS[definitionId].bands} current={band} />
      {/* A low total must not reassure someone who has thought of self-harm. */}
      <Text>{t(riskFlagged ? 'wellbeing.result.riskGuidance' : `wellbeing.guidance.${band}`)}</Text>
      <Text variant="smallStrong">{t('wellbeing.result.notDiagnosis')}</Text>
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  total: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: textWidth(100),
    minHeight: textWidth(100),
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
  band: { height: 8, borderRadius: radius.pill, backgroundColor: colors.track },
  currentBand: { backgroundColor: colors.primary },
}));

export default ScoreCard;
