import { useTranslation } from 'react-i18next';
import Point from '../layout/Point.jsx';
import { Card, Text } from '../ui/index.js';

const CALLS = { calls: 'videocam-outline' };
const TRACKING = { tracking: 'eye-off-outline' };

/** The subjects that each role is told about, with their icons. */
const SUBJECTS = {
  client: {
    wellbeing: 'heart-outline',
    bookings: 'calendar-outline',
    contact: 'mail-outline',
    ...CALLS,
    ...TRACKING,
  },
  psychologist: {
    listing: 'person-outline',
    credential: 'document-lock-outline',
    clients: 'heart-outline',
    ...CALLS,
    ...TRACKING,
  },
  reviewer: { decisions: 'receipt-outline', offLimits: 'heart-outline', ...TRACKING },
};

const WhoSeesWhat = ({ audience }) => {
  const { t } = useTranslation();
  return (
    <Card compact gap="lg">
      <Text variant="subheading" heading={2}>
        {t('privacy.whoSeesWhat')}
      </Text>
      {Object.entries(SUBJECTS[audience]).map(([subject, icon]) => (
        <Point
          key={subject}
          icon={icon}
          title={t(`privacy.sees.${subject}.what`)}
          text={t(`privacy.sees.${subject}.who`)}
        />
      ))}
      <Text variant="caption" color="secondary">
        {t('privacy.operatorNote')}
      </Text>
    </Card>
  );
};

export default WhoSeesWhat;
