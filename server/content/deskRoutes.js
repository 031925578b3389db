import { contentItemSchema } from '@alento/domain/schemas/content.js';
import {
  contentEditSchema,
  deskCardSchema,
  deskFiltersSchema,
  draftSchema,
  videoDetailsSchema,
} from '@alento/domain/schemas/contentRequests.js';
import { id, instant, listOf } from '@alento/domain/schemas/fields.js';
import { only } from '../http/access.js';
import { answers, body, query } from '../http/contract.js';
import { cursor } from '../http/paging.js';
import {
  attachVideo,
  createDraft,
  editItem,
  listDesk,
  publishItem,
  readItem,
  removeItem,
  unpublishItem,
} from './desk.js';
import { withVideoUpload } from './videoUpload.js';

export const deskRoutes = (router, services) => {
  router.get(
    '/review/content',
    only('reviewer'),
    query(deskFiltersSchema.extend({ after: cursor(instant, id) })),
    answers(200, 'Drafts and published items, the last changed first', listOf(deskCardSchema)),
    async (req, res) => {
      res.json(await listDesk(services, req.valid));
    },
  );

  router.post(
    '/review/content',
    only('reviewer'),
    body(draftSchema),
    answers(201, 'Starts a draft', contentItemSchema),
    async (req, res) => {
      res.status(201).json(await createDraft(services, req.user, req.valid));
    },
  );

  router.get(
    '/review/content/:id',
    only('reviewer'),
    answers(200, 'An item with its text, published or not', contentItemSchema),
    async (req, res) => {
      res.json(await readItem(services, req.params.id));
    },
  );

  router.put(
    '/review/content/:id',
    only('reviewer'),
    body(contentEditSchema),
    answers(200, 'Edits an item', contentItemSchema),
    async (req, res) => {
      res.json(await editItem(services, req.user, req.params.id, req.valid));
    },
  );

  router.put(
    '/review/content/:id/video',
    only('reviewer'),
    query(videoDetailsSchema),
    answers(200, "Sets or replaces an item's video", contentItemSchema),
    withVideoUpload(req =>
      attachVideo(services, req.user, req.params.id, { ...req.valid, path: req.file.path }),
    ),
  );

  router.post(
    '/review/content/:id/publish',
    only('reviewer'),
    answers(200, 'Shows a draft to clients', contentItemSchema),
    async (req, res) => {
      res.json(await publishItem(services, req.user, req.params.id));
    },
  );

  router.post(
    '/review/content/:id/unpublish',
    only('reviewer'),
    answers(200, 'Makes a published item a draft again', contentItemSchema),
    async (req, res) => {
      res.json(await unpublishItem(services, req.user, req.params.id));
    },
  );

  router.delete(
    '/review/content/:id',
    only('reviewer'),
    answers(204, 'Deletes an item and its video'),
    async (req, res) => {
      await removeItem(services, req.user, req.params.id);
      res.status(204).end();
    },
  );
};
