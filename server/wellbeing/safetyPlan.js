import { deleteSafetyPlan, findSafetyPlan, upsertSafetyPlan } from './queries.js';

const NO_PLAN = { warningSigns: '', whatHelps: '', contacts: [], updatedAt: null };

export const readSafetyPlan = async ({ db, sealer }, client) => {
  const row = await findSafetyPlan(db, client.id);
  return row ? { ...sealer.open(row.sealedPlan), updatedAt: row.updatedAt } : NO_PLAN;
};

/** Saving a plan with nothing in it deletes it. */
export const saveSafetyPlan = async ({ db, clock, sealer }, client, plan) => {
  if (Object.values(plan).every(part => part.length === 0)) {
    await deleteSafetyPlan(db, client.id);
    return NO_PLAN;
  }
  const updatedAt = clock.now();
  await upsertSafetyPlan(db, { userId: client.id, sealedPlan: sealer.seal(plan), updatedAt });
  return { ...plan, updatedAt };
};
