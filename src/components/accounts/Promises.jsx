import { useTranslation } from 'react-i18next';
import Point from '../layout/Point.jsx';
import { Stack } from '../ui/index.js';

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
        <Point
          key={promise}
          role="listitem"
          icon={icon}
          text={t(`accounts.welcome.promises.${promise}`)}
        />
      ))}
    </Stack>
  );
};

export default Promises;
