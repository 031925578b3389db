import { useTranslation } from 'react-i18next';
import { capitalize, useFormat } from '../../hooks/useFormat.js';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';
import { Fact } from '../ui/index.js';
import ChangePolicy from './ChangePolicy.jsx';

const MoveSheet = ({ slot, ...confirmation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ConfirmSheet
      title={t('booking.move.question')}
      confirmLabel={t('booking.move.confirm')}
      keepLabel={t('booking.move.another')}
      {...confirmation}
    >
      <Fact
        icon="calendar-outline"
        label={t('booking.move.newTime')}
        value={capitalize(format.instant(slot.startsAt))}
        hint={format.zone(slot.startsAt)}
      />
      <ChangePolicy session={slot} />
    </ConfirmSheet>
  );
};

export default MoveSheet;
