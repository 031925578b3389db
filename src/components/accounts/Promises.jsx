import { useTranslation } from 'react-i18next';
import { IconDisc, Row, Stack, Text } from '../ui/index.js';

const ICONS = {
  vetted: 'shield-checkmark-outline',
  video: 'videocam-outline',
  private: 'lock-closed-outline',
};

const Promises = () => {
  const { t } = useTranslation();
  return (
    <Stack role="list" gap="sm">
      {Object.entries(ICONS).map(([promise, icon]) => (
        <Row key={promise} role="listitem">
          <IconDisc icon={icon} size={36} />
          <Text variant="small" grow>
            {t(`accounts.welcome.promises.${promise}`)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
};

export default Promises;
