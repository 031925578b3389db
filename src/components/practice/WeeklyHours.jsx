import { weekdayName } from '@alento/domain/time.js';
import { WEEK_FROM_MONDAY, withDayCopied } from '@alento/domain/weeklyHours.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalize, useFormat } from '../../hooks/useFormat.js';
import ChipsField from '../forms/ChipsField.jsx';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';
import { Card, Section } from '../ui/index.js';
import DayHours from './DayHours.jsx';

const CopyDaySheet = ({ form, source, onClose }) => {
  const { t, i18n } = useTranslation();
  const [targets, setTargets] = useState([]);
  const nameOf = weekday => capitalize(weekdayName(weekday, i18n.language));
  const otherDays = WEEK_FROM_MONDAY.filter(value => value !== source).map(value => ({
    value,
    label: nameOf(value),
  }));

  const copy = () => {
    form.setFieldValue('blocks', withDayCopied(form.values.blocks, source, targets));
    onClose();
  };

  return (
    <ConfirmSheet
      title={t('practice.hours.copy', { day: nameOf(source) })}
      confirmLabel={t('practice.hours.copyConfirm')}
      onConfirm={copy}
      onClose={onClose}
    >
      <ChipsField
        label={t('practice.hours.copyTo')}
        options={otherDays}
        value={targets}
        onChange={setTargets}
      />
    </ConfirmSheet>
  );
};

const WeeklyHours = ({ form }) => {
  const { t } = useTranslation();
  const [copying, setCopying] = useState(null);
  return (
    <Card compact>
      <Section
        title={t('practice.hours.title')}
        hint={t('booking.inZone', { zone: useFormat().zone() })}
      >
        {WEEK_FROM_MONDAY.map(weekday => (
          <DayHours
            key={weekday}
            form={form}
            weekday={weekday}
            onCopy={() => setCopying(weekday)}
          />
        ))}
      </Section>
      {copying !== null && (
        <CopyDaySheet form={form} source={copying} onClose={() => setCopying(null)} />
      )}
    </Card>
  );
};

export default WeeklyHours;
