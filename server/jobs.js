import { Logger, run } from 'graphile-worker';
import { features } from './features.js';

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
  new Logger(scope => (level, message, details) => {
    if (level === 'error') {
      log.warn(
        { err: details?.error, task: details?.job?.task_identifier, scope: scope.label },
        'job failed',
      );
    }
  });

export const workerOptions = services => {
  const tasks = Object.assign({ sweep }, ...features.map(feature => feature.tasks));
  return {
    pgPool: services.db.pool,
    logger: workerLog(services.log),
    noHandleSignals: true,
    concurrency: 4,
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [
        name,
        (payload, helpers) => task(services, payload, helpers),
      ]),
    ),
  };
};

export const startJobs = services =>
  run({ ...workerOptions(services), crontab: '* * * * * sweep ?max=1&priority=-1' });
