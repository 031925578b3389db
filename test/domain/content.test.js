import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readingMinutes, recommend } from '@alento/domain/content.js';
import { TOPICS } from '@alento/domain/vocabulary.js';
import fc from 'fast-check';

const SHELF = TOPICS.flatMap(topic => [1, 2].map(n => ({ id: `${topic} ${n}`, topics: [topic] })));
const recommendedFor = concerns => recommend(SHELF, concerns).map(item => item.id);

test('reading time rounds up at 200 words a minute', () => {
  const minutesFor = words => readingMinutes('word\n'.repeat(words));
  assert.deepEqual([0, 200, 201].map(minutesFor), [1, 1, 2]);
});

test('with no concerns, recommendations are a mix of topics', () => {
  assert.deepEqual(recommendedFor([]), [
    'depression 1',
    'anxiety 1',
    'stress 1',
    'relationships 1',
  ]);
});

test('concerns come first and take turns, and other topics fill what is left', () => {
  assert.deepEqual(recommendedFor(['stress', 'anxiety']), [
    'stress 1',
    'anxiety 1',
    'stress 2',
    'anxiety 2',
  ]);
  assert.deepEqual(recommendedFor(['stress']), [
    'stress 1',
    'stress 2',
    'depression 1',
    'anxiety 1',
  ]);
});

test('any library gives four different recommendations, or all that it has', () => {
  const item = fc.record({ topics: fc.shuffledSubarray(TOPICS, { minLength: 1 }) });
  fc.assert(
    fc.property(fc.array(item), fc.shuffledSubarray(TOPICS), (items, concerns) => {
      assert.equal(new Set(recommend(items, concerns)).size, Math.min(4, items.length));
    }),
    { seed: 1 },
  );
});
