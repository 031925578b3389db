// Edits to a psychologist's weekly blocks and blocked dates.
import { addDays } from './time.js';

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const SUGGESTED_SPANS = [
  { startTime: '09:00', endTime: '12:00' },
  { startTime: '14:00', endTime: '18:00' },
  { startTime: '19:00', endTime: '21:00' },
];

export const withAnotherBlock = (blocks, weekday) => {
  const count = blocks.filter(block => block.weekday === weekday).length;
  return [...blocks, { weekday, startTime: '', endTime: '', ...SUGGESTED_SPANS[count] }];
};

export const withDayCopied = (blocks, source, targets) => [
  ...blocks.filter(block => !targets.includes(block.weekday)),
  ...targets.flatMap(weekday =>
    blocks.filter(block => block.weekday === source).map(block => ({ ...block, weekday })),
  ),
];

/** Sorts dates and joins consecutive ones into `{ first, last }` ranges. */
export const asDateRanges = dates =>
  [...new Set(dates)].sort().reduce((ranges, date) => {
    const latest = ranges[ranges.length - 1];
    if (latest && addDays(latest.last, 1) === date) latest.last = date;
    else ranges.push({ first: date, last: date });
    return ranges;
  }, []);
