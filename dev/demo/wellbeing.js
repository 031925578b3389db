import { randomUUID } from 'node:crypto';
import { addDays, DAY, localDate } from '@alento/domain/time.js';
import { saveMood } from '../../server/wellbeing/editMood.js';
import { submitAnswers } from '../../server/wellbeing/results.js';
import { saveSafetyPlan } from '../../server/wellbeing/safetyPlan.js';

// One character a day, ending yesterday: a slow, uneven recovery. A dot is a skipped day.
const SCORES = '22112223..2212233322233323...33344332233344332233344.44334445544344445544';

const TAGS = {
  1: [['sad', 'overwhelmed']],
  2: [['anxious', 'tired'], ['sad', 'lonely'], ['stressed']],
  3: [['tired'], ['anxious', 'hopeful'], []],
  4: [['calm'], ['hopeful', 'grateful'], ['calm', 'loved']],
  5: [['happy', 'grateful']],
};

const NOTES = {
  1: 'Hard to get out of bed. Cancelled dinner.',
  2: 'Kept going over the meeting in my head.',
  3: 'Nothing special. Went to bed early.',
  4: 'Walked by the river before work, and it helped.',
  5: 'Lunch with Marta. I laughed until it hurt.',
};

const RESULTS = [
  { daysAgo: 70, definitionId: 'depression9', answers: [2, 2, 3, 2, 1, 2, 2, 1, 0] },
  { daysAgo: 68, definitionId: 'anxiety7', answers: [3, 2, 2, 2, 1, 2, 2] },
  { daysAgo: 44, definitionId: 'depression9', answers: [2, 2, 2, 2, 1, 2, 1, 1, 0] },
  { daysAgo: 40, definitionId: 'anxiety7', answers: [2, 2, 2, 1, 1, 1, 1] },
  { daysAgo: 16, definitionId: 'depression9', answers: [1, 1, 1, 2, 0, 1, 1, 0, 0] },
  { daysAgo: 9, definitionId: 'anxiety7', answers: [2, 1, 2, 1, 0, 1, 1] },
];

const SAFETY_PLAN = {
  warningSigns: 'I stop answering messages.\nI lie awake going over the same thought.',
  whatHelps: 'A walk by the river, without my phone.\nA warm shower, then music.',
  // Ofcom keeps this range of numbers for fiction.
  contacts: [{ name: 'Marta, my sister', phone: '+44 7700 900123' }],
};

/** Gives a client ten weeks of check-ins and results, and a safety plan. */
export const addWellbeingHistory = async (services, client) => {
  const now = services.clock.now();
  const today = localDate(now, client.timeZone);

  for (const [day, mark] of [...SCORES].entries()) {
    if (mark === '.') continue;
    await saveMood(services, client, {
      id: randomUUID(),
      date: addDays(today, day - SCORES.length),
      score: Number(mark),
      tags: TAGS[mark][day % TAGS[mark].length],
      note: day % 4 === 0 ? NOTES[mark] : null,
    });
  }
  for (const { daysAgo, ...submission } of RESULTS) {
    const clock = { now: () => new Date(now - daysAgo * DAY) };
    await submitAnswers({ ...services, clock }, client, submission);
  }
  await saveSafetyPlan(services, client, SAFETY_PLAN);
};
