import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AddToCalendar from '../notifications/AddToCalendar.jsx';
import { Button, Stack } from '../ui/index.js';

const Preparation = ({ session }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="sm">
      <Button
        variant="tinted"
        icon="mic-outline"
        label={t('booking.details.testDevices')}
        onPress={() => navigation.navigate('DeviceCheck')}
      />
      <AddToCalendar session={session} />
    </Stack>
  );
};

export default Preparation;
