import { changeDeadline, isPastChangeDeadline } from '@alento/domain/policy.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useByClock } from '../../hooks/useNow.js';
import { Callout } from '../ui/index.js';

/** The 24-hour policy, with the exact deadline of this session or slot. */
const ChangePolicy = ({ session }) => {
  const { t } = useTranslation();
  const deadline = useFormat().instant(changeDeadline(session));
  const passed = useByClock(now => isPastChangeDeadline(session, now));
  return (
    <Callout
      tone={passed ? 'warning' : 'info'}
      title={t('booking.policy.title')}
      message={t(passed ? 'booking.policy.passed' : 'booking.policy.open', { deadline })}
    />
  );
};

export default ChangePolicy;
