import {
  applicationSchema,
  DECISION_SCHEMAS,
  queuedApplicationSchema,
  reviewQueueSchema,
} from '@alento/domain/schemas/applications.js';
import { id, instant, listOf } from '@alento/domain/schemas/fields.js';
import { only } from '../http/access.js';
import { answers, body, query } from '../http/contract.js';
import { notFound } from '../http/errors.js';
import { cursor } from '../http/paging.js';
import { listApplications, readApplication } from './applications.js';
import { decideApplication } from './decideApplication.js';

const DECISION_SUMMARIES = {
  approve: 'Approve a pending application or a revision',
  reject: 'Reject a pending application or a revision',
  suspend: 'Suspend a psychologist and cancel their future sessions',
  reinstate: 'Lift a suspension',
};

export const reviewRoutes = (router, services) => {
  router.get(
    '/review/applications',
    only('reviewer'),
    query(reviewQueueSchema.extend({ after: cursor(instant, id) })),
    answers(200, 'One queue of applications, the oldest first', listOf(queuedApplicationSchema)),
    async (req, res) => {
      res.json(await listApplications(services, req.valid));
    },
  );

  router.get(
    '/review/applications/:id',
    only('reviewer'),
    answers(200, 'An application', applicationSchema),
    async (req, res) => {
      const application = await readApplication(services, req.params.id);
      if (!application) throw notFound();
      res.json(application);
    },
  );

  for (const [decision, summary] of Object.entries(DECISION_SUMMARIES)) {
    router.post(
      `/review/applications/:id/${decision}`,
      only('reviewer'),
      body(DECISION_SCHEMAS[decision]),
      answers(200, summary, applicationSchema),
      async (req, res) => {
        const verdict = { ...req.valid, id: req.params.id, decision };
        res.json(await decideApplication(services, req.user, verdict));
      },
    );
  }
};
