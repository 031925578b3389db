import { useTranslation } from 'react-i18next';
import { useSeriesRhythm } from '../../hooks/sessions/useSeriesRhythm.js';
import { Callout, Text } from '../ui/index.js';

/** Warns a psychologist of the series that an unsaved change would end. */
const SeriesAtRisk = ({ series }) => {
  const { t } = useTranslation();
  const rhythmOf = useSeriesRhythm();
  if (series.length === 0) return null;
  return (
    <Callout
      tone="warning"
      title={t('practice.atRisk.title', { count: series.length })}
      message={t('practice.atRisk.meaning')}
    >
      {series.map(one => (
        <Text key={one.id} variant="smallStrong">
          {`${one.clientName} · ${rhythmOf(one)}`}
        </Text>
      ))}
    </Callout>
  );
};

export default SeriesAtRisk;
