import {
  contentCardSchema,
  contentItemSchema,
  savedCardSchema,
} from '@alento/domain/schemas/content.js';
import {
  libraryFiltersSchema,
  savedContentSchema,
  savingSchema,
} from '@alento/domain/schemas/contentRequests.js';
import { id, instant, listOf } from '@alento/domain/schemas/fields.js';
import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';
import * as z from 'zod';
import { anyone, anyRole, only } from '../http/access.js';
import { answers, body, parsed, query } from '../http/contract.js';
import { cursor } from '../http/paging.js';
import { browseLibrary, listHighlights, readPublishedItem } from './library.js';
import { listSaved, saveItem, unsaveItem } from './saved.js';
import { videoFileFor } from './videoFiles.js';

export const libraryRoutes = (router, services) => {
  router.get(
    '/content',
    anyRole,
    query(libraryFiltersSchema.extend({ after: cursor(z.enum(APP_LANGUAGES), instant, id) })),
    answers(200, "Published items, the caller's language first", listOf(contentCardSchema)),
    async (req, res) => {
      res.json(await browseLibrary(services, req.user, req.valid));
    },
  );

  router.get(
    '/content/highlights',
    anyRole,
    answers(200, 'The newest items of each topic', listOf(contentCardSchema)),
    async (req, res) => {
      res.json(await listHighlights(services, req.user));
    },
  );

  router.get(
    '/content/:id',
    anyRole,
    answers(200, 'A published item with its text', contentItemSchema),
    async (req, res) => {
      res.json(await readPublishedItem(services, req.params.id));
    },
  );

  // A video element cannot send a token, so the unguessable address is the permission.
  router.get(
    '/videos/:id',
    anyone,
    answers([200, 206], "The file behind an item's videoUrl, whole or by range", 'video/*'),
    async (req, res) => {
      res.sendFile(await videoFileFor(services, req.params.id), {
        root: services.settings.mediaDir,
      });
    },
  );
};

export const savedRoutes = (router, services) => {
  router.get(
    '/saved',
    only('client'),
    query(z.object({ after: cursor(instant, id) })),
    answers(200, 'Saved items, the latest first', listOf(savedCardSchema)),
    async (req, res) => {
      res.json(await listSaved(services, req.user, req.valid));
    },
  );

  router.post(
    '/saved',
    only('client'),
    body(savingSchema),
    answers(201, 'Saves an item', savedContentSchema),
    async (req, res) => {
      res.status(201).json(await saveItem(services, req.user, req.valid.contentId));
    },
  );

  // Some clients and proxies drop the body of a DELETE.
  router.delete(
    '/saved',
    only('client'),
    query(savingSchema.partial()),
    body(savingSchema.partial()),
    answers(204, 'Unsaves the item named in the body or the query'),
    async (req, res) => {
      await unsaveItem(services, req.user, parsed(savingSchema, req.valid).contentId);
      res.status(204).end();
    },
  );
};
