import { ASSESSMENTS, highestTotal } from '@alento/domain/assessments.js';
import { toMs } from '@alento/domain/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Polyline, Rect } from 'react-native-svg';
import { useFormat } from '../../hooks/useFormat.js';
import { useColors } from '../../theme/index.js';
import { Row, Text } from '../ui/index.js';
import ChartFrame, { linearScale } from './ChartFrame.jsx';

const POINT_HEIGHT = 6.5;
const INSET = 12;
const DOT = 4.5;

const heightOf = ({ min, max }) => (max - min + 1) * POINT_HEIGHT;

/** One questionnaire's totals over time, against its bands. `results` is newest first. */
const ScoreChart = ({ definitionId, results }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const { bands } = ASSESSMENTS[definitionId];
  const highest = highestTotal(definitionId);
  const ends = [results[results.length - 1].takenAt, results[0].takenAt];
  const inWords = results
    .map(({ takenAt, total }) => `${format.dayOf(takenAt, 'withYear')}: ${total}`)
    .join('; ');

  const draw = width => {
    const xOf = linearScale(ends.map(toMs), [INSET, width - INSET]);
    const points = results.map(({ id, takenAt, total }) => ({
      id,
      x: xOf(toMs(takenAt)),
      y: (highest - total + 0.5) * POINT_HEIGHT + DOT,
    }));
    return (
      <>
        {bands.map((band, severity) => (
          <Rect
            key={band.label}
            y={(highest - band.max) * POINT_HEIGHT + DOT}
            width={width}
            height={heightOf(band) - 1}
            rx={4}
            fill={colors.accent}
            fillOpacity={0.08 * (severity + 1)}
          />
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.deep}
          strokeWidth={2}
        />
        {points.map(({ id, x, y }) => (
          <Circle key={id} cx={x} cy={y} r={DOT} fill={colors.deep} />
        ))}
      </>
    );
  };

  return (
    <Row gap="sm" align="flex-start">
      <View aria-hidden style={styles.scale}>
        {bands.map(band => (
          <View key={band.label} style={[styles.band, { height: heightOf(band) }]}>
            <Text variant="axis" color="secondary" allowFontScaling={false}>
              {t(`wellbeing.bands.${band.label}`)}
            </Text>
          </View>
        ))}
      </View>
      <ChartFrame
        label={t('wellbeing.progress.scoresLabel', { scores: inWords })}
        height={(highest + 1) * POINT_HEIGHT + 2 * DOT}
        ticks={ends.map(instant => format.dayOf(instant, 'dayMonth'))}
      >
        {draw}
      </ChartFrame>
    </Row>
  );
};

const styles = StyleSheet.create({
  scale: { flexDirection: 'column-reverse', width: 94, paddingTop: DOT },
  band: { justifyContent: 'center' },
});

export default ScoreChart;
