import { setTimeout as pause } from 'node:timers/promises';
import { runOnce } from 'graphile-worker';
import sql from 'sql-template-tag';
import { sweep, workerOptions } from '../server/jobs.js';

const MAX_ROUNDS = 400;

const unfinishedJobs = ({ db }) =>
  db.run(sql`
    SELECT FROM graphile_worker.jobs
    WHERE locked_at > now() - interval '10 seconds'
      OR (locked_at IS NULL AND run_at <= now() AND attempts < max_attempts)`);

/** Runs the queued jobs, and waits for those that a live worker took first. */
export const runQueuedJobs = async services => {
  for (let round = 0; await unfinishedJobs(services); round += 1) {
    if (round === MAX_ROUNDS) throw new Error('The job queue did not empty.');
    if (round > 0) await pause(25);
    await runOnce(workerOptions(services));
  }
};

export const runDueWork = async services => {
  await sweep(services);
  await runQueuedJobs(services);
};

/** Real time never runs backwards, so a stored next free slot only knows when it will get old. */
export const forgetNextFreeSlots = ({ db }) =>
  db.run(sql`UPDATE psychologists SET next_free_stale_at = 'epoch'`);

/** Sets the movable clock, and does the work that is then due. */
export const moveClock = async (services, instant, options) => {
  const before = services.clock.now();
  services.clock.set(instant, options);
  if (services.clock.now() < before) await forgetNextFreeSlots(services);
  await runDueWork(services);
};
