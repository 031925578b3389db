import { ASSESSMENTS } from '@alento/domain/assessments.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { radius, themedStyles } from '../../theme/index.js';
import { Icon, Row, Stack, Text } from '../ui/index.js';

/** The face of a button that opens the result. */
const ResultSummary = ({ result: { definitionId, total, band, takenAt } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const topic = t(`common.specialties.${ASSESSMENTS[definitionId].topic}`);
  return (
    <Row wrap>
      <View style={styles.total}>
        <Text variant="heading" color="deep">
          {total}
        </Text>
      </View>
      <Stack gap="none" atLeast={88}>
        <Text variant="strong">{`${topic} · ${t(`wellbeing.bands.${band}`)}`}</Text>
        <Text variant="small" color="secondary">
          {format.dayOf(takenAt, 'withYear')}
        </Text>
      </Stack>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  total: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    minHeight: 48,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
}));

export default ResultSummary;
