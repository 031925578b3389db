import { weekdayName } from '@alento/domain/time.js';
import { withAnotherBlock } from '@alento/domain/weeklyHours.js';
import { useTranslation } from 'react-i18next';
import { capitalize } from '../../hooks/useFormat.js';
import { space, themedStyles } from '../../theme/index.js';
import { IconButton, Row, Stack, Text } from '../ui/index.js';
import TimeField from './TimeField.jsx';

const DayHours = ({ form, weekday, onCopy }) => {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const day = capitalize(weekdayName(weekday, i18n.language));
  const { value: blocks, onChange: setBlocks } = form.field('blocks');
  const positions = blocks.flatMap((block, position) =>
    block.weekday === weekday ? [position] : [],
  );

  return (
    <Stack gap="sm" style={styles.day}>
      <Row gap="xs">
        <Row gap="xs" justify="space-between" grow wrap>
          <Text variant="strong" heading={3}>
            {day}
          </Text>
          {positions.length === 0 && (
            <Text variant="small" color="secondary">
              {t('practice.hours.none')}
            </Text>
          )}
        </Row>
        {positions.length > 0 && (
          <IconButton
            plain
            icon="copy-outline"
            color="link"
            label={t('practice.hours.copy', { day })}
            onPress={onCopy}
          />
        )}
        <IconButton
          plain
          icon="add-circle-outline"
          color="link"
          label={t('practice.hours.add', { day })}
          onPress={() => setBlocks(withAnotherBlock(blocks, weekday))}
        />
      </Row>
      {positions.map(position => (
        <Row key={position} gap="sm" align="flex-start">
          <TimeField
            aria-label={t('practice.hours.from', { day })}
            {...form.field(`blocks.${position}.startTime`)}
          />
          <TimeField
            aria-label={t('practice.hours.until', { day })}
            {...form.field(`blocks.${position}.endTime`)}
          />
          <IconButton
            plain
            icon="trash-outline"
            color="secondary"
            label={t('practice.hours.remove', { day })}
            onPress={() => setBlocks(blocks.filter((_, other) => other !== position))}
            style={styles.remove}
          />
        </Row>
      ))}
    </Stack>
  );
};

const useStyles = themedStyles(colors => ({
  day: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
  remove: { marginTop: space.xs },
}));

export default DayHours;
