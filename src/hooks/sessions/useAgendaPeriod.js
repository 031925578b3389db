import { addDays, datesFromTo } from '@alento/domain/time.js';
import { useState } from 'react';
import { useAgendaWeek } from '../../api/services/agenda.js';
import { useFormat, useToday } from '../useFormat.js';

/** The day or week on show. A week runs from today's weekday, so that it always looks ahead. */
export const useAgendaPeriod = () => {
  const today = useToday();
  const { timeZone } = useFormat();
  const [span, setSpan] = useState('week');
  const [daysAhead, setDaysAhead] = useState(0);
  const weeksAhead = Math.floor(daysAhead / 7);
  const [firstDay, length] = span === 'day' ? [daysAhead, 1] : [weeksAhead * 7, 7];

  return {
    span,
    setSpan,
    dates: datesFromTo(addDays(today, firstDay), addDays(today, firstDay + length - 1)),
    isCurrent: firstDay === 0,
    step: direction => setDaysAhead(firstDay + direction * length),
    backToToday: () => setDaysAhead(0),
    week: useAgendaWeek(weeksAhead, { today, timeZone }),
  };
};
