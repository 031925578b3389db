import { TOPICS } from './vocabulary.js';

export const CONTENT_TYPES = ['article', 'video'];
export const CONTENT_STATUSES = ['draft', 'published'];

export const VIDEO_TYPES = ['video/mp4', 'video/webm'];
export const MAX_VIDEO_MB = 500;
export const MAX_VIDEO_BYTES = MAX_VIDEO_MB * 1024 * 1024;

const WORDS_PER_MINUTE = 200;
const RECOMMENDED_ITEMS = 4;

export const readingMinutes = text => Math.ceil(text.trim().split(/\s+/).length / WORDS_PER_MINUTE);

/** What keeps an item from being published, as problem codes by field, or null. */
export const publishingProblems = ({ type, body, videoUrl }) => {
  const problems = {
    ...(!body && { body: 'needed_to_publish' }),
    ...(type === 'video' && !videoUrl && { video: 'needed_to_publish' }),
  };
  return Object.keys(problems).length > 0 ? problems : null;
};

// The first item of each topic, then the second of each, and so on.
const takingTurns = (items, topics) => {
  const shelves = topics.map(topic => items.filter(item => item.topics.includes(topic)));
  return items.flatMap((_, place) => shelves.flatMap(shelf => shelf[place] ?? []));
};

/** A few of `items`: those on the `concerns`, most relevant topic first, then a mix of the rest. */
export const recommend = (items, concerns) => {
  const ranked = new Set([...takingTurns(items, concerns), ...takingTurns(items, TOPICS)]);
  return [...ranked].slice(0, RECOMMENDED_ITEMS);
};
