import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AddToCalendar from '../notifications/AddToCalendar.jsx';
import { Menu, MenuRow } from '../ui/index.js';

const Preparation = ({ session }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Menu>
      <MenuRow
        icon="mic-outline"
        label={t('booking.details.testDevices')}
        onPress={() => navigation.navigate('DeviceCheck')}
      />
      <AddToCalendar session={session} />
    </Menu>
  );
};

export default Preparation;
