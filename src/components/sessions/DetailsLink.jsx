import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/index.js';

const DetailsLink = ({ id, ...button }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      small
      variant="plain"
      label={t('booking.details.open')}
      onPress={() => navigation.push('SessionDetails', { id })}
      {...button}
    />
  );
};

export default DetailsLink;
