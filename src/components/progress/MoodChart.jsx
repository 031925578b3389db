import { MOOD_SCORES, unbrokenRuns } from '@alento/domain/mood.js';
import { addDays, daysBetween } from '@alento/domain/time.js';
import { StyleSheet } from 'react-native';
import { Circle, Line, Polygon, Polyline, Rect } from 'react-native-svg';
import { useFormat } from '../../hooks/useFormat.js';
import { useColors } from '../../theme/index.js';
import { MOOD_FILLS } from '../../theme/moods.js';
import { Row, Stack } from '../ui/index.js';
import MoodFace from '../wellbeing/MoodFace.jsx';
import ChartFrame, { linearScale } from './ChartFrame.jsx';

const FACE = 22;
const SCALE_HEIGHT = 166;
const HEIGHT = SCALE_HEIGHT + 14;
const INSET = 9;

const yOf = linearScale([1, MOOD_SCORES.length], [SCALE_HEIGHT - FACE / 2, FACE / 2]);
const triangleAt = x => `${x},${HEIGHT - 12} ${x + 5},${HEIGHT - 3} ${x - 5},${HEIGHT - 3}`;

const Drawing = ({ width, first, last, entries, sessionDays, selected }) => {
  const colors = useColors();
  const xOfDay = linearScale([0, daysBetween(first, last)], [INSET, width - INSET]);
  const xOf = date => xOfDay(daysBetween(first, date));
  const crowded = xOfDay(1) - xOfDay(0) < 6;
  const chosen = entries.find(({ date }) => date === selected);
  return (
    <>
      <Rect
        x={xOf(selected) - INSET}
        width={2 * INSET}
        height={HEIGHT}
        rx={INSET}
        fill={colors.tint}
      />
      {MOOD_SCORES.map(score => (
        <Line key={score} x2={width} y1={yOf(score)} y2={yOf(score)} stroke={colors.track} />
      ))}
      {[...sessionDays].map(date => (
        <Polygon key={date} points={triangleAt(xOf(date))} fill={colors.lavender} />
      ))}
      {unbrokenRuns(entries).map(run => (
        <Polyline
          key={run[0].date}
          points={run.map(({ date, score }) => `${xOf(date)},${yOf(score)}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={crowded ? 1.5 : 2.5}
          strokeLinejoin="round"
        />
      ))}
      {entries.map(({ date, score }) => (
        <Circle
          key={date}
          cx={xOf(date)}
          cy={yOf(score)}
          r={crowded ? 2 : 3.5}
          fill={colors.primary}
        />
      ))}
      {chosen && (
        <Circle
          cx={xOf(selected)}
          cy={yOf(chosen.score)}
          r={6.5}
          fill={MOOD_FILLS[chosen.score]}
          stroke={colors.deep}
          strokeWidth={2.5}
        />
      )}
    </>
  );
};

/** The entries from the date `first` to `last`. A tap selects the nearest day. */
const MoodChart = ({ label, onSelect, ...drawing }) => {
  const format = useFormat();
  const { first, last } = drawing;
  const span = daysBetween(first, last);
  const middle = addDays(first, Math.round(span / 2));
  const ticks = [first, middle, last].map(date => format.date(date, 'dayMonth'));

  const selectAt = (x, width) => {
    const day = Math.round(linearScale([INSET, width - INSET], [0, span])(x));
    onSelect(addDays(first, Math.min(Math.max(day, 0), span)));
  };

  return (
    <Row gap="sm" align="flex-start">
      <Stack gap="none" justify="space-between" style={styles.scale}>
        {MOOD_SCORES.map(score => (
          <MoodFace key={score} score={score} size={FACE} />
        ))}
      </Stack>
      <ChartFrame label={label} height={HEIGHT} ticks={ticks} onTap={selectAt}>
        {width => <Drawing width={width} {...drawing} />}
      </ChartFrame>
    </Row>
  );
};

const styles = StyleSheet.create({
  scale: { flexDirection: 'column-reverse', height: SCALE_HEIGHT },
});

export default MoodChart;
