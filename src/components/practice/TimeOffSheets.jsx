import { daysOffSchema, hoursOffSchema } from '@alento/domain/schemas/availability.js';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm.js';
import { useToday } from '../../hooks/useFormat.js';
import DateField from '../forms/DateField.jsx';
import SubmitButton from '../forms/SubmitButton.jsx';
import { Row, Sheet } from '../ui/index.js';
import TimeField from './TimeField.jsx';

const AddSheet = ({ title, schemaFrom, initialValues, onAdd, onClose, children }) => {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    schema: schemaFrom(today),
    initialValues,
    onSubmit: added => {
      onAdd(added);
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('practice.timeOff.add')} />}
    >
      {children(form, today)}
    </Sheet>
  );
};

export const DaysOffSheet = props => {
  const { t } = useTranslation();
  return (
    <AddSheet
      title={t('practice.timeOff.days')}
      schemaFrom={daysOffSchema}
      initialValues={{ first: '', last: '' }}
      {...props}
    >
      {(form, today) => (
        <>
          <DateField label={t('practice.timeOff.first')} min={today} {...form.field('first')} />
          <DateField
            label={t('practice.timeOff.last')}
            hint={t('practice.timeOff.lastHint')}
            min={today}
            {...form.field('last')}
          />
        </>
      )}
    </AddSheet>
  );
};

export const HoursOffSheet = props => {
  const { t } = useTranslation();
  return (
    <AddSheet
      title={t('practice.timeOff.hours')}
      schemaFrom={hoursOffSchema}
      initialValues={{ date: '', startTime: '', endTime: '' }}
      {...props}
    >
      {(form, today) => (
        <>
          <DateField label={t('booking.facts.date')} min={today} {...form.field('date')} />
          <Row align="flex-start">
            <TimeField label={t('practice.timeOff.from')} {...form.field('startTime')} />
            <TimeField label={t('practice.timeOff.until')} {...form.field('endTime')} />
          </Row>
        </>
      )}
    </AddSheet>
  );
};
