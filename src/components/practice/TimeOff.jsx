import { asDateRanges } from '@alento/domain/weeklyHours.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalize, useFormat, useToday } from '../../hooks/useFormat.js';
import Field from '../forms/Field.jsx';
import { Button, Card, IconButton, IconDisc, Row, Section, Text } from '../ui/index.js';
import { DaysOffSheet, HoursOffSheet } from './TimeOffSheets.jsx';

const Entry = ({ icon, label, onRemove }) => {
  const { t } = useTranslation();
  return (
    <Row>
      <IconDisc icon={icon} size={36} tone="lavender" square />
      <Text variant="small" grow>
        {capitalize(label)}
      </Text>
      <IconButton
        plain
        icon="trash-outline"
        color="secondary"
        label={`${t('common.remove')}: ${label}`}
        onPress={onRemove}
      />
    </Row>
  );
};

const TimeOff = ({ form }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [adding, setAdding] = useState(null);
  const days = form.field('blockedDates');
  const hours = form.field('timeOff');
  const close = () => setAdding(null);

  return (
    <Card compact>
      <Section title={t('practice.timeOff.title')} hint={t('practice.timeOff.hint')}>
        {asDateRanges(days.value.filter(date => date >= today)).map(({ first, last }) => (
          <Entry
            key={first}
            icon="calendar-clear-outline"
            label={[...new Set([first, last])].map(date => format.date(date, 'short')).join(' – ')}
            onRemove={() => days.onChange(days.value.filter(date => date < first || date > last))}
          />
        ))}
        {hours.value
          .filter(off => off.date >= today)
          .map((off, position) => (
            <Entry
              key={position}
              icon="time-outline"
              label={`${format.date(off.date, 'short')}, ${off.startTime} – ${off.endTime}`}
              onRemove={() => hours.onChange(hours.value.filter(other => other !== off))}
            />
          ))}
        <Field problem={days.problem ?? hours.problem}>
          <Row gap="sm" wrap>
            <Button
              small
              grow
              variant="tinted"
              icon="add"
              label={t('practice.timeOff.days')}
              onPress={() => setAdding('days')}
            />
            <Button
              small
              grow
              variant="tinted"
              icon="add"
              label={t('practice.timeOff.hours')}
              onPress={() => setAdding('hours')}
            />
          </Row>
        </Field>
      </Section>
      {adding === 'days' && (
        <DaysOffSheet
          onAdd={dates => days.onChange([...new Set([...days.value, ...dates])])}
          onClose={close}
        />
      )}
      {adding === 'hours' && (
        <HoursOffSheet onAdd={off => hours.onChange([...hours.value, off])} onClose={close} />
      )}
    </Card>
  );
};

export default TimeOff;
