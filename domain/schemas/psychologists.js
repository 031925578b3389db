import * as z from 'zod';
import { parsePrice } from '../money.js';
import { APPROACHES, SPECIALTIES } from '../vocabulary.js';
import { choice, id, instant, line, oneOrMany, wholeNumberText, spokenLanguage } from './fields.js';

export const MAX_PRICE_CENTS = 1_000_000_00;

const centsOf = (text, context) => {
  if (text === '') return undefined;
  const { cents, problem } = parsePrice(text);
  if (problem) context.addIssue(problem);
  if (cents > MAX_PRICE_CENTS) context.addIssue(`too_large:${MAX_PRICE_CENTS / 100}`);
  return cents;
};

/** A price field's text, as cents. An empty field gives undefined. */
export const typedPrice = z.string().trim().transform(centsOf);

const inRisingOrder = z.refine(
  ({ minPriceCents = 0, maxPriceCents = Infinity }) => minPriceCents <= maxPriceCents,
  {
    error: 'below_minimum_price',
    path: ['maxPriceCents'],
    when: ({ issues }) => issues.length === 0,
  },
);

export const priceRangeFormSchema = z
  .object({ minPriceCents: typedPrice, maxPriceCents: typedPrice })
  .check(inRisingOrder);

export const searchText = line(100).optional();

export const findFiltersSchema = z
  .object({
    q: searchText,
    specialty: oneOrMany(choice(SPECIALTIES), SPECIALTIES.length),
    approach: choice(APPROACHES),
    language: spokenLanguage,
    minPriceCents: wholeNumberText(MAX_PRICE_CENTS),
    maxPriceCents: wholeNumberText(MAX_PRICE_CENTS),
    availableThisWeek: z.stringbool(),
  })
  .partial()
  .check(inRisingOrder);

export const psychologistCardSchema = z.object({
  id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  specialties: z.array(z.string()),
  approach: z.string(),
  languages: z.array(z.string()),
  priceCents: z.int(),
  currency: z.string(),
  sessionMinutes: z.int(),
  acceptingNewClients: z.boolean(),
  nextFreeAt: instant.nullable(),
});

export const psychologistSchema = psychologistCardSchema.extend({
  bio: z.string(),
  registrationNumber: z.string(),
  approvedAt: instant,
});
