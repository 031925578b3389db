import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSeries, useRequestSeries } from '../../api/services/series.js';
import { showToast } from '../../store/toast.js';
import ChipsField from '../forms/ChipsField.jsx';
import ActionFailure from '../layout/ActionFailure.jsx';
import { Button, Card, Section } from '../ui/index.js';
import SeriesCard from './SeriesCard.jsx';

/** Offers a client to make a session's hour a regular one, or shows the series it belongs to. */
const KeepThisTime = ({ session }) => {
  const { t } = useTranslation();
  const request = useRequestSeries(session.id);
  const [everyWeeks, setEveryWeeks] = useState(1);
  const { data: open } = useOpenSeries();
  if (!open) return null;
  const series = open.find(({ id }) => id === session.seriesId);
  if (series) return <SeriesCard series={series} />;

  const rhythms = [1, 2].map(value => ({ value, label: t(`booking.series.every.${value}`) }));
  const ask = () =>
    request.mutate(everyWeeks, { onSuccess: () => showToast(t('booking.series.asked')) });
  return (
    <Card>
      <Section
        title={t('booking.series.offer')}
        hint={t('booking.series.offerHint', { name: session.psychologist.displayName })}
      >
        <ChipsField
          groupLabel={t('booking.series.howOften')}
          options={rhythms}
          value={everyWeeks}
          onChange={setEveryWeeks}
        />
        <ActionFailure error={request.error} />
        <Button
          variant="tinted"
          icon="repeat"
          label={t('booking.series.ask')}
          busy={request.isPending}
          onPress={ask}
        />
      </Section>
    </Card>
  );
};

export default KeepThisTime;
