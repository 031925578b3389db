import * as z from 'zod';
import { instant, line, paragraphs } from './fields.js';

export const MAX_PLAN_TEXT_LENGTH = 2000;
export const MAX_CONTACTS = 6;

// A number copied from a contacts app brings invisible direction marks and typographic dashes.
const tidyPhone = typed =>
  typed.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').replace(/[\u2010-\u2015]/g, '-');

/** "+55 (11) 5555-0100" is dialled as "+551155550100". */
export const dialledForm = phone => phone.replace(/[\s()./-]/g, '');

const phone = line(40)
  .min(1)
  .overwrite(tidyPhone)
  .refine(typed => /^[+*]?\d{2,17}$/.test(dialledForm(typed)), 'invalid_phone');

export const safetyPlanDraftSchema = z.object({
  warningSigns: paragraphs(MAX_PLAN_TEXT_LENGTH),
  whatHelps: paragraphs(MAX_PLAN_TEXT_LENGTH),
  contacts: z.array(z.object({ name: line(80).min(1), phone })).max(MAX_CONTACTS),
});

/** `updatedAt` is null while there is no plan. */
export const safetyPlanSchema = safetyPlanDraftSchema.extend({ updatedAt: instant.nullable() });
