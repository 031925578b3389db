import { addDays } from '@alento/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { capitalize, useFormat } from '../../hooks/useFormat.js';
import { space, themedStyles } from '../../theme/index.js';
import { Button, IconButton, Row, Stack, Text } from '../ui/index.js';
import EntrySummary from '../wellbeing/EntrySummary.jsx';

/** The chart's selected day. Its arrows reach any day without aiming at the chart. */
const SelectedDay = ({ first, last, entries, sessionDays, selected, onSelect }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const date = useFormat().date(selected);
  const entry = entries.find(other => other.date === selected);
  const open = () => navigation.navigate('CheckIn', { date: selected });
  return (
    <Stack
      role="group"
      aria-label={t('wellbeing.progress.selectedDay')}
      aria-live="polite"
      style={styles.day}
    >
      <Row gap="sm">
        <IconButton
          icon="chevron-back"
          label={t('wellbeing.progress.previousDay')}
          disabled={selected === first}
          onPress={() => onSelect(addDays(selected, -1))}
        />
        <Stack gap="none" grow>
          <Text variant="smallStrong" center>
            {capitalize(date)}
          </Text>
          {sessionDays.has(selected) && (
            <Text variant="caption" color="lavender" center>
              {t('wellbeing.progress.hadSession')}
            </Text>
          )}
        </Stack>
        <IconButton
          icon="chevron-forward"
          label={t('wellbeing.progress.nextDay')}
          disabled={selected === last}
          onPress={() => onSelect(addDays(selected, 1))}
        />
      </Row>
      {entry ? (
        <EntrySummary
          entry={entry}
          end={
            <IconButton
              plain
              icon="create-outline"
              color="link"
              label={t('wellbeing.mood.editDay', { date })}
              onPress={open}
            />
          }
        />
      ) : (
        <Row wrap>
          <Stack atLeast={96}>
            <Text variant="small" color="secondary">
              {t('wellbeing.progress.noEntry')}
            </Text>
          </Stack>
          <Button
            small
            variant="tinted"
            icon="add"
            label={t('wellbeing.progress.fillIn')}
            onPress={open}
          />
        </Row>
      )}
    </Stack>
  );
};

const useStyles = themedStyles(colors => ({
  day: { paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.track },
}));

export default SelectedDay;
