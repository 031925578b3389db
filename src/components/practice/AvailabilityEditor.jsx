import { availabilityChangeSchema } from '@alento/domain/schemas/availability.js';
import { fitsHours } from '@alento/domain/series.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSaveAvailability } from '../../api/services/availability.js';
import { useOpenSeries } from '../../api/services/series.js';
import { useForm } from '../../hooks/useForm.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { showToast } from '../../store/toast.js';
import SubmitButton from '../forms/SubmitButton.jsx';
import Columns from '../layout/Columns.jsx';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';
import Screen from '../layout/Screen.jsx';
import SeriesAtRisk from '../series/SeriesAtRisk.jsx';
import { Callout } from '../ui/index.js';
import ConflictsSheet from './ConflictsSheet.jsx';
import SessionSettings from './SessionSettings.jsx';
import SlotPreview from './SlotPreview.jsx';
import TimeOff from './TimeOff.jsx';
import WeeklyHours from './WeeklyHours.jsx';

const withDraft = (availability, draft) => ({
  ...availability,
  ...draft,
  holds: availability.holds.filter(hold => fitsHours(hold, draft)),
});

const AvailabilityEditor = ({ availability }) => {
  const { t } = useTranslation();
  const wide = useWideWindow();
  const saving = useSaveAvailability();
  const { data: openSeries = [] } = useOpenSeries();
  const [sheet, setSheet] = useState(null);
  const { conflicts } = availability;

  const form = useForm({
    schema: availabilityChangeSchema,
    initialValues: availabilityChangeSchema.parse(availability),
    enableReinitialize: true,
    onSubmit: async (hours, { resetForm }) => {
      setSheet(null);
      const saved = await saving.mutateAsync(hours);
      resetForm({ values: availabilityChangeSchema.parse(saved) });
      showToast(t('practice.saved'));
      if (saved.conflicts.length > 0) setSheet('conflicts');
    },
  });

  const { data: draft } = availabilityChangeSchema.safeParse(form.values);
  const seriesAtRisk = draft ? openSeries.filter(series => !fitsHours(series, draft)) : [];
  const save = () => (seriesAtRisk.length > 0 ? setSheet('series') : form.submitForm());
  const close = () => setSheet(null);

  return (
    <Screen
      width="wide"
      title={t('common.tabs.Availability')}
      footer={
        form.dirty && (
          <SubmitButton
            form={form}
            label={t('practice.save')}
            onPress={save}
            style={wide && styles.atTheEnd}
          />
        )
      }
    >
      {conflicts.length > 0 && (
        <Callout
          tone="warning"
          title={t('practice.conflicts.title', { count: conflicts.length })}
          action={{ label: t('practice.conflicts.review'), onPress: () => setSheet('conflicts') }}
        />
      )}
      <Columns
        first={<WeeklyHours form={form} />}
        second={
          <>
            <SessionSettings form={form} />
            <TimeOff form={form} />
            <SlotPreview calendar={draft && withDraft(availability, draft)} />
          </>
        }
      />
      {sheet === 'series' && (
        <ConfirmSheet
          destructive
          title={t('practice.atRisk.question')}
          confirmLabel={t('practice.atRisk.confirm')}
          keepLabel={t('common.keepEditing')}
          onConfirm={form.submitForm}
          onClose={close}
        >
          <SeriesAtRisk series={seriesAtRisk} />
        </ConfirmSheet>
      )}
      {sheet === 'conflicts' && conflicts.length > 0 && (
        <ConflictsSheet sessions={conflicts} onClose={close} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ atTheEnd: { alignSelf: 'flex-end' } });

export default AvailabilityEditor;
