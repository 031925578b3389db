import { useTranslation } from 'react-i18next';
import { capitalize, useFormat } from '../../hooks/useFormat.js';
import { Fact } from '../ui/index.js';

const SessionFacts = ({ session }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Fact
        icon="calendar-outline"
        label={t('booking.facts.date')}
        value={capitalize(format.dayOf(session.startsAt))}
      />
      <Fact
        icon="time-outline"
        label={t('booking.facts.time')}
        value={format.timeRange(session)}
        hint={format.zone(session.startsAt)}
      />
      <Fact
        icon="wallet-outline"
        label={t('booking.facts.price')}
        value={format.price(session)}
        hint={t('booking.facts.noPayments')}
      />
    </>
  );
};

export default SessionFacts;
