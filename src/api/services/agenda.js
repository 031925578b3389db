import { appointmentSchema } from '@alento/domain/schemas/appointments.js';
import { addDays, instantAt, toIso } from '@alento/domain/time.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keptOffline } from '../offlineCache.js';
import { fetchWholeList } from '../pages.js';

const fetchWeek = async (firstDate, timeZone, signal) => {
  const [from, to] = [0, 7].map(days =>
    toIso(instantAt(addDays(firstDate, days), '00:00', timeZone)),
  );
  const sessions = await fetchWholeList('/appointments', appointmentSchema, {
    params: { from, to },
    signal,
  });
  return { firstDate, sessions };
};

/** Seven days of sessions, counted in weeks from today so that the present week can be kept offline. */
export const useAgendaWeek = (weeksAhead, { today, timeZone }) => {
  const firstDate = addDays(today, 7 * weeksAhead);
  const week = useQuery({
    queryKey: ['appointments', 'agenda', weeksAhead],
    queryFn: ({ signal }) => fetchWeek(firstDate, timeZone, signal),
    ...(weeksAhead === 0 && keptOffline),
  });

  const { refetch } = week;
  const fromAnotherDay = Boolean(week.data) && week.data.firstDate !== firstDate;
  useEffect(() => {
    if (fromAnotherDay) refetch();
  }, [fromAnotherDay, firstDate, refetch]);

  return week;
};
