import { useTranslation } from 'react-i18next';
import { useSaveCalendarEntry } from '../../api/services/calendar.js';
import { Button } from '../ui/index.js';

const AddToCalendar = ({ session }) => {
  const { t } = useTranslation();
  const save = useSaveCalendarEntry();
  return (
    <Button
      variant="tinted"
      icon="calendar-outline"
      label={t('notifications.addToCalendar')}
      busy={save.isPending}
      onPress={() => save.mutate(session.id)}
    />
  );
};

export default AddToCalendar;
