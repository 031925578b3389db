import { useTranslation } from 'react-i18next';
import { useGrid } from '../../api/services/slots.js';
import Loaded from '../layout/Loaded.jsx';
import { Callout, Card, Section, Skeleton } from '../ui/index.js';
import SlotGrid from './SlotGrid.jsx';
import Waitlist from './Waitlist.jsx';

const TimePicker = ({ psychologistId, closedToNewClients, onPick }) => {
  const { t } = useTranslation();
  return (
    <Card compact>
      <Section title={t('booking.grid.title')}>
        <Loaded query={useGrid(psychologistId)} skeleton={<Skeleton rows={4} height={56} />}>
          {({ items, onWaitlist }) => (
            <>
              {items.length > 0 ? (
                <SlotGrid slots={items} onPick={onPick} />
              ) : (
                <Callout
                  tone="neutral"
                  icon="calendar-outline"
                  message={t(
                    closedToNewClients ? 'errors.not_taking_new_clients' : 'booking.grid.empty',
                  )}
                />
              )}
              <Waitlist psychologistId={psychologistId} waiting={onWaitlist} />
            </>
          )}
        </Loaded>
      </Section>
    </Card>
  );
};

export default TimePicker;
