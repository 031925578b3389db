import * as z from 'zod';
import { APPROACHES, SPECIALTIES } from '../vocabulary.js';
import { choice, id, instant, line, paragraphs, spokenLanguage } from './fields.js';
import { MAX_PRICE_CENTS, psychologistSchema, searchText, typedPrice } from './psychologists.js';

export const MAX_BIO_LENGTH = 2000;
export const MAX_REASON_LENGTH = 500;
export const MAX_FILE_MEGABYTES = 15;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const FILE_TOO_LARGE = `over_file_limit:${MAX_FILE_MEGABYTES}`;
export const CREDENTIAL_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];
export const REVIEW_QUEUES = ['waiting', 'approved', 'suspended', 'rejected'];

export const credentialFileName = mediaType => `credential.${mediaType.split('/')[1]}`;

const someOf = item =>
  z
    .array(item)
    .min(1)
    .max(30)
    .overwrite(chosen => [...new Set(chosen)]);

export const applicationProfileSchema = z.object({
  registrationNumber: line(60).min(1),
  bio: paragraphs(MAX_BIO_LENGTH).min(1),
  specialties: someOf(choice(SPECIALTIES)),
  approach: choice(APPROACHES),
  languages: someOf(spokenLanguage),
  priceCents: z.int().min(0).max(MAX_PRICE_CENTS),
});

const pickedFile = z
  .custom(Boolean, 'file_required')
  .refine(({ size }) => (size ?? 0) <= MAX_FILE_BYTES, FILE_TOO_LARGE);

const formWith = file =>
  applicationProfileSchema.extend({
    priceCents: z.string().trim().min(1).pipe(typedPrice),
    credential: file,
    photo: file,
  });

export const firstApplicationFormSchema = formWith(pickedFile);
/** A file that is left out stays as it was. */
export const laterApplicationFormSchema = formWith(pickedFile.nullable());

export const reviewQueueSchema = z.object({
  queue: choice(REVIEW_QUEUES).default('waiting'),
  q: searchText,
});

/** `version` is the one that the reviewer looked at. */
const decisionSchema = z.object({ version: z.int().optional() });
const reasonedDecisionSchema = decisionSchema.extend({
  reason: paragraphs(MAX_REASON_LENGTH).min(1),
});

export const DECISION_SCHEMAS = {
  approve: decisionSchema,
  reject: reasonedDecisionSchema,
  suspend: reasonedDecisionSchema,
  reinstate: decisionSchema,
};

const evidenceSchema = z.object({
  registrationNumber: z.string(),
  credentialFileUrl: z.string().nullable(),
  credentialType: z.string().nullable(),
});

export const applicationSchema = psychologistSchema
  .omit({ acceptingNewClients: true, nextFreeAt: true })
  .extend({
    ...evidenceSchema.shape,
    userId: id,
    email: z.string(),
    status: z.enum(['pending', 'approved', 'rejected', 'suspended']),
    rejectionReason: z.string().nullable(),
    suspensionReason: z.string().nullable(),
    submittedAt: instant,
    approvedAt: instant.nullable(),
    revision: evidenceSchema.nullable(),
    version: z.int(),
    openDecisions: z.array(z.enum(Object.keys(DECISION_SCHEMAS))),
  });

export const queuedApplicationSchema = applicationSchema
  .pick({
    id: true,
    displayName: true,
    photoUrl: true,
    registrationNumber: true,
    status: true,
    submittedAt: true,
  })
  .extend({ hasRevision: z.boolean() });
