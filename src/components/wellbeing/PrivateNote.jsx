import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../ui/index.js';

const PrivateNote = () => {
  const { t } = useTranslation();
  return (
    <Row gap="sm" justify="center">
      <Icon name="lock-closed-outline" size={16} color="secondary" />
      <Text variant="small" color="secondary">
        {t('wellbeing.private')}
      </Text>
    </Row>
  );
};

export default PrivateNote;
