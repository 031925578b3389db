import { setTimeout as pause } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { features } from './features.js';

const BUSY_SHARE = 0.9;
const GIVE_WAY_MS = 100;

/** Does the work that has come due. One failing sweep does not hold up the others. */
export const sweep = async services => {
  for (const step of features.flatMap(feature => feature.sweeps ?? [])) {
    await step(services).catch(err =>
      services.log.error({ err, sweep: step.name }, 'sweep failed'),
    );
  }
};

// The worker's own messages quote errors in full, and those can hold an address.
const workerLog = log =>
  new Logger(() => (level, message, { error, job } = {}) => {
    if (level === 'error' && !job) log.warn({ err: error }, 'job queue interrupted');
  });

const asJob = (services, task) => async (payload, helpers) => {
  try {
    await task(services, payload, helpers);
  } catch (err) {
    const { job } = helpers;
    const triesLeft = job.max_attempts - job.attempts;
    const level = triesLeft > 0 ? 'warn' : 'error';
    services.log[level]({ err, task: job.task_identifier, triesLeft }, 'job failed');
    // The queue stores the message, where a mail server's own words would leave an address.
    throw new Error(err.code ?? err.name, { cause: err });
  }
};

// Jobs share the thread with requests, for which people are waiting.
const asYieldingJob = (services, task) => async (payload, helpers) => {
  const before = performance.eventLoopUtilization();
  await asJob(services, task)(payload, helpers);
  if (performance.eventLoopUtilization(before).utilization > BUSY_SHARE) await pause(GIVE_WAY_MS);
};

export const workerOptions = (services, jobOf = asJob) => {
  const tasks = Object.assign({ sweep }, ...features.map(feature => feature.tasks));
  return {
    pgPool: services.db.pool,
    logger: workerLog(services.log),
    noHandleSignals: true,
    concurrency: 4,
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [name, jobOf(services, task)]),
    ),
  };
};

export const startJobs = services =>
  run({ ...workerOptions(services, asYieldingJob), crontab: '* * * * * sweep ?max=1&priority=-1' });
