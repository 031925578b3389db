import { erasureDueAt } from '@alento/domain/erasure.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { Callout } from '../ui/index.js';

const PendingDeletion = ({ requestedAt }) => {
  const { t } = useTranslation();
  const date = useFormat().dayOf(erasureDueAt(requestedAt), 'withYear');
  return (
    <Callout
      tone="warning"
      icon="hourglass-outline"
      title={t('privacy.deletion.pendingTitle')}
      message={t('privacy.deletion.pendingMessage', { date })}
    />
  );
};

export default PendingDeletion;
