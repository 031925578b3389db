import { changeSincePrevious } from '@alento/domain/assessments.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { Callout } from '../ui/index.js';

const LOOKS = {
  lower: { icon: 'trending-down', tone: 'success' },
  higher: { icon: 'trending-up', tone: 'warning' },
};

/** Compares a result with the one before, and says whether the difference is large enough to matter. */
const ScoreChange = ({ result, history }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const change = changeSincePrevious(result, history);
  if (!change) return null;

  const { points, since, meaningful } = change;
  const date = format.dayOf(since, 'withYear');
  if (points === 0) {
    return <Callout tone="neutral" icon="remove" title={t('wellbeing.change.same', { date })} />;
  }
  const direction = points < 0 ? 'lower' : 'higher';
  return (
    <Callout
      icon={LOOKS[direction].icon}
      tone={meaningful ? LOOKS[direction].tone : 'neutral'}
      title={t(`wellbeing.change.points.${direction}`, { count: Math.abs(points), date })}
      message={t(meaningful ? `wellbeing.change.matters.${direction}` : 'wellbeing.change.small')}
    />
  );
};

export default ScoreChange;
