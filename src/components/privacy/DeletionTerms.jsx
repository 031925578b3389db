import { ERASURE_DAYS } from '@alento/domain/erasure.js';
import { useTranslation } from 'react-i18next';
import Point from '../layout/Point.jsx';
import { Card, Text } from '../ui/index.js';

const DeletionTerms = ({ audience }) => {
  const { t } = useTranslation();
  return (
    <Card compact gap="lg">
      <Text variant="subheading" heading={2}>
        {t('privacy.deletion.whatHappens')}
      </Text>
      <Point
        icon="pause-outline"
        title={t('privacy.deletion.atOnceTitle')}
        text={t(`privacy.deletion.atOnce.${audience}`)}
      />
      <Point
        icon="trash-outline"
        tone="danger"
        title={t('privacy.deletion.erasedTitle', { days: ERASURE_DAYS })}
        text={t(`privacy.deletion.erased.${audience}`)}
      />
      <Point
        icon="time-outline"
        title={t('privacy.deletion.keptTitle')}
        text={t(`privacy.deletion.kept.${audience}`)}
      />
      <Point
        icon="arrow-undo-outline"
        title={t('privacy.deletion.withdrawTitle')}
        text={t('privacy.deletion.withdrawHint')}
      />
    </Card>
  );
};

export default DeletionTerms;
