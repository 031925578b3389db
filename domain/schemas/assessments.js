import * as z from 'zod';
import { ASSESSMENT_IDS, ASSESSMENTS, HIGHEST_ANSWER } from '../assessments.js';
import { choice, id, instant } from './fields.js';

/** A retry with the same `id` leaves one result, not two. */
export const submissionSchema = z
  .object({
    id: id.optional(),
    definitionId: choice(ASSESSMENT_IDS),
    answers: z.array(z.int().min(0).max(HIGHEST_ANSWER)),
  })
  .refine(({ definitionId, answers }) => answers.length === ASSESSMENTS[definitionId].itemCount, {
    path: ['answers'],
    error: 'one_answer_per_question',
  });

export const resultSchema = z.object({
  id,
  userId: id,
  definitionId: z.enum(ASSESSMENT_IDS),
  answers: z.array(z.int()),
  total: z.int(),
  band: z.string(),
  riskFlagged: z.boolean(),
  takenAt: instant,
});

export const definitionSchema = z.object({
  id: z.enum(ASSESSMENT_IDS),
  title: z.string(),
  stem: z.string(),
  items: z.array(z.object({ text: z.string(), riskFlag: z.boolean() })),
  options: z.array(z.object({ label: z.string(), value: z.int() })),
  bands: z.array(z.object({ min: z.int(), max: z.int(), label: z.string() })),
  credit: z.string(),
});
