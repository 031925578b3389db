import * as z from 'zod';
import { MOOD_SCORES } from '../mood.js';
import { calendarDate, id, instant, line, paragraphs, timeZone } from './fields.js';

export const MAX_MOOD_NOTE_LENGTH = 2000;
const MAX_TAGS = 20;
const MAX_TAG_LENGTH = 40;

const score = z.int().min(1).max(MOOD_SCORES.length);

export const checkInSchema = z.object({
  score,
  tags: z
    .array(line(MAX_TAG_LENGTH).min(1))
    .max(MAX_TAGS)
    .overwrite(tags => [...new Set(tags)])
    .default([]),
  note: paragraphs(MAX_MOOD_NOTE_LENGTH).nullish(),
});

export const moodSaveSchema = checkInSchema.extend({
  id,
  date: calendarDate,
  editedAt: instant.nullish(),
  timeZone: timeZone.nullish(),
});

export const moodDeletionSchema = z.object({
  id: id.optional(),
  date: calendarDate,
  editedAt: instant.nullish(),
});

export const moodEntrySchema = z.object({
  id,
  userId: id,
  date: calendarDate,
  score,
  tags: z.array(z.string()),
  note: z.string().nullable(),
  createdAt: instant,
  editedAt: instant,
});
