import { recentConcerns } from '@alento/domain/concerns.js';
import { useMemo } from 'react';
import { useResults } from '../../api/services/assessments.js';
import { useToday } from '../useFormat.js';
import { useMood } from './useMood.js';

/** Topic ids, the most relevant first, worked out on the device from mood tags and results. */
export const useRecentConcerns = () => {
  const { entries } = useMood();
  const { data: results } = useResults();
  const today = useToday();
  return useMemo(
    () => recentConcerns({ entries, results: results ?? [] }, today),
    [entries, results, today],
  );
};
