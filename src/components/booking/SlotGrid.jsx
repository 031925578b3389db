import { slotsByDate } from '@alento/domain/slots.js';
import { MINUTE } from '@alento/domain/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { capitalize, useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { space } from '../../theme/index.js';
import { Button, Grid, Row, Stack, Tag, Text } from '../ui/index.js';
import DayTile from './DayTile.jsx';

// Seven thumb-sized days, so that weekdays line up, need a window this wide.
const WHOLE_WEEK_FITS = 375;

const Times = ({ slots, onPick }) => {
  const { time } = useFormat();
  return onPick ? (
    <Grid columns={3} atLeast={72}>
      {slots.map(slot => (
        <Button
          key={slot.startsAt}
          small
          grow
          variant="outline"
          label={time(slot.startsAt)}
          onPress={() => onPick(slot)}
        />
      ))}
    </Grid>
  ) : (
    <Row gap="sm" wrap>
      {slots.map(slot => (
        <Tag key={slot.startsAt} tone="info" label={time(slot.startsAt)} />
      ))}
    </Row>
  );
};

/** Two weeks of days, and the chosen day's times. Without `onPick` it is only a preview. */
const SlotGrid = ({ slots, onPick }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosenDate, setChosenDate] = useState(null);
  const daysInRow = useWindowDimensions().width >= WHOLE_WEEK_FITS ? 7 : 5;
  const days = slotsByDate(slots, format.timeZone, useNow(MINUTE));
  const openDays = days.filter(day => day.slots.length > 0);
  const chosen = openDays.find(day => day.date === chosenDate) ?? openDays[0];

  return (
    <Stack gap="lg">
      <Grid
        role="radiogroup"
        aria-label={t('booking.grid.days')}
        columns={daysInRow}
        atLeast={31}
        gap="none"
        style={styles.days}
      >
        {days.map(day => (
          <DayTile
            key={day.date}
            date={day.date}
            summary={
              day.slots.length > 0
                ? t('booking.grid.freeTimes', { count: day.slots.length })
                : t('booking.grid.noTimes')
            }
            filled={day.slots.length > 0}
            disabled={day.slots.length === 0}
            selected={day === chosen}
            onPress={() => setChosenDate(day.date)}
          />
        ))}
      </Grid>
      {chosen && (
        <Stack>
          <Stack gap="none">
            <Text variant="strong">{capitalize(format.date(chosen.date))}</Text>
            <Text variant="small" color="secondary">
              {t('booking.inZone', { zone: format.zone(chosen.slots[0].startsAt) })}
            </Text>
          </Stack>
          <Times slots={chosen.slots} onPick={onPick} />
        </Stack>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ days: { marginHorizontal: -space.xs } });

export default SlotGrid;
