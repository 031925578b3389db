import { daysBetween, localDate } from './time.js';

export const MOOD_SCORES = [1, 2, 3, 4, 5];

/** The tags that the app offers. An entry may carry any other short text too. */
export const EMOTIONS = [
  'calm',
  'happy',
  'grateful',
  'hopeful',
  'loved',
  'tired',
  'anxious',
  'stressed',
  'overwhelmed',
  'sad',
  'numb',
  'lonely',
  'angry',
  'insecure',
];

/** The periods of Progress, in days. */
export const PERIODS = [30, 90];

export const isFutureDate = (date, timeZone, now) => date > localDate(now, timeZone);

export const newestFirst = entries => [...entries].sort((a, b) => (a.date < b.date ? 1 : -1));

export const averageScore = entries =>
  entries.reduce((sum, { score }) => sum + score, 0) / entries.length;

/** `{ tag, count }` for each tag in use, the most frequent first. */
export const countTags = entries => {
  const counts = new Map();
  for (const tag of entries.flatMap(entry => entry.tags)) {
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return [...counts].map(([tag, count]) => ({ tag, count })).sort((a, b) => b.count - a.count);
};

/** Splits entries wherever a day was skipped, so that no line is drawn through a day with none. */
export const unbrokenRuns = entries => {
  const runs = [];
  let later;
  for (const entry of newestFirst(entries)) {
    if (!later || daysBetween(entry.date, later.date) > 1) runs.unshift([]);
    runs[0].unshift(entry);
    later = entry;
  }
  return runs;
};
