import { useTranslation } from 'react-i18next';
import { useSaveCalendarEntry } from '../../api/services/calendar.js';
import { MenuRow } from '../ui/index.js';

const AddToCalendar = ({ session }) => {
  const { t } = useTranslation();
  const save = useSaveCalendarEntry();
  return (
    <MenuRow
      icon="calendar-outline"
      label={t('notifications.addToCalendar')}
      endIcon="download-outline"
      busy={save.isPending}
      onPress={() => save.mutate(session.id)}
    />
  );
};

export default AddToCalendar;
