import { entriesIn } from './listMood.js';
import { findMoodMonths, findResults } from './queries.js';
import { openResult } from './results.js';
import { readSafetyPlan } from './safetyPlan.js';

export const personalData = async (services, user) => {
  const { db, sealer } = services;
  const [months, results, plan] = await Promise.all([
    findMoodMonths(db, user.id),
    findResults(db, user.id),
    readSafetyPlan(services, user),
  ]);
  return {
    moodEntries: entriesIn(sealer, months),
    assessmentResults: results.map(row => openResult(sealer, row)),
    safetyPlan: plan.updatedAt ? plan : null,
  };
};
