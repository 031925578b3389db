import { ASSESSMENTS } from './assessments.js';
import { daysBetween } from './time.js';
import { TOPICS } from './vocabulary.js';

const ENTRIES_COUNT_FOR_DAYS = 14;
const RESULTS_COUNT_FOR_DAYS = 60;

const EMOTIONS_OF_TOPIC = {
  depression: ['sad', 'numb'],
  anxiety: ['anxious'],
  stress: ['stressed', 'overwhelmed', 'tired'],
  relationships: ['lonely', 'angry'],
  'self-esteem': ['insecure'],
};

/**
 * The topics that recent check-ins and results point to, the weightiest first. Each tag weighs one,
 * and a topic's latest result weighs its total unless it is minimal. `results` is newest first.
 */
export const recentConcerns = ({ entries, results }, today) => {
  const tags = entries
    .filter(({ date }) => daysBetween(date, today) < ENTRIES_COUNT_FOR_DAYS)
    .flatMap(entry => entry.tags);
  const recentResults = results.filter(
    ({ takenAt }) => daysBetween(takenAt, today) < RESULTS_COUNT_FOR_DAYS,
  );

  const weightOf = topic => {
    const latest = recentResults.find(result => ASSESSMENTS[result.definitionId].topic === topic);
    const fromResult = latest && latest.band !== 'minimal' ? latest.total : 0;
    return fromResult + tags.filter(tag => EMOTIONS_OF_TOPIC[topic].includes(tag)).length;
  };

  return TOPICS.filter(topic => weightOf(topic) > 0).sort((a, b) => weightOf(b) - weightOf(a));
};
