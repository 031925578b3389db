// Kept apart from content.js, which the app loads before it shows Home.
import * as z from 'zod';
import { CONTENT_STATUSES, CONTENT_TYPES } from '../content.js';
import { APP_LANGUAGES, TOPICS } from '../vocabulary.js';
import { contentCardSchema } from './content.js';
import { choice, id, instant, line, paragraphs, wholeNumberText } from './fields.js';

export const MAX_SUMMARY = 160;

const MAX_VIDEO_SECONDS = 24 * 60 * 60;

/** `?topic=` with no value filters nothing. */
const filter = ids => z.preprocess(value => value || undefined, choice(ids).optional()).optional();

export const libraryFiltersSchema = z.object({
  topic: filter(TOPICS),
  type: filter(CONTENT_TYPES),
  q: line(100).optional(),
});

export const savingSchema = z.object({ contentId: id });
export const savedContentSchema = savingSchema.extend({ userId: id, savedAt: instant });

export const deskFiltersSchema = libraryFiltersSchema.extend({
  status: filter(CONTENT_STATUSES),
  language: filter(APP_LANGUAGES),
});

export const deskCardSchema = contentCardSchema.extend({ updatedAt: instant });

export const draftSchema = z.object({
  type: choice(CONTENT_TYPES),
  language: choice(APP_LANGUAGES),
  topics: z
    .array(choice(TOPICS))
    .min(1)
    .overwrite(topics => [...new Set(topics)]),
  title: line(120).min(1),
  summary: line(MAX_SUMMARY).default(''),
  body: paragraphs(30_000).default(''),
});

/** `revision` is the one that the reviewer started from. An item's type never changes. */
export const contentEditSchema = draftSchema.omit({ type: true }).extend({ revision: z.int() });

export const videoDetailsSchema = z.object({
  durationSec: wholeNumberText(MAX_VIDEO_SECONDS).optional(),
});
