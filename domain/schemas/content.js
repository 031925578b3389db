import * as z from 'zod';
import { CONTENT_STATUSES, CONTENT_TYPES } from '../content.js';
import { APP_LANGUAGES, TOPICS } from '../vocabulary.js';
import { id, instant } from './fields.js';

/** An item as lists give it: without its text. */
export const contentCardSchema = z.object({
  id,
  type: z.enum(CONTENT_TYPES),
  language: z.enum(APP_LANGUAGES),
  topics: z.array(z.enum(TOPICS)),
  title: z.string(),
  summary: z.string(),
  readingMinutes: z.int(),
  videoUrl: z.string().nullable(),
  durationSec: z.int().nullable(),
  modelWritten: z.boolean(),
  revision: z.int(),
  status: z.enum(CONTENT_STATUSES),
  publishedAt: instant.nullable(),
});

export const contentItemSchema = contentCardSchema.extend({ body: z.string() });

export const savedCardSchema = contentCardSchema.extend({ contentId: id, savedAt: instant });
