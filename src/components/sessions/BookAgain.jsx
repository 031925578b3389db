import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '../ui/index.js';

const BookAgain = ({ session: { psychologistId, psychologist } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (psychologist.displayName === null) return null;
  return (
    <Menu>
      <MenuRow
        icon="add-circle-outline"
        label={t('booking.bookAgain', { name: psychologist.displayName })}
        onPress={() =>
          navigation.navigate('PsychologistDetail', { id: psychologistId, show: 'times' })
        }
      />
    </Menu>
  );
};

export default BookAgain;
