import { localDate } from '@alento/domain/time.js';
import { useEffect } from 'react';
import { useSessions } from '../../api/services/appointments.js';
import { useFormat } from '../useFormat.js';

/** The dates, from `firstDate` on, on which the client had a session. */
export const useSessionDays = firstDate => {
  const { timeZone } = useFormat();
  const { data = [], hasNextPage, isFetching, isError, fetchNextPage } = useSessions('past');
  const dateOf = session => localDate(session.startsAt, timeZone);

  const inPeriod = data.filter(session => dateOf(session) >= firstDate);
  const needsOlder = hasNextPage && inPeriod.length === data.length && !isFetching && !isError;
  useEffect(() => {
    if (needsOlder) fetchNextPage();
  }, [needsOlder, fetchNextPage]);

  return new Set(inPeriod.filter(({ status }) => status === 'completed').map(dateOf));
};
