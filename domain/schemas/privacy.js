import * as z from 'zod';
import { ROLES } from '../vocabulary.js';
import { id, instant } from './fields.js';

export const deletionRequestSchema = z.object({
  id,
  userId: id,
  requestedAt: instant,
  dueAt: instant,
  status: z.enum(['open', 'done']),
  completedAt: instant.nullable(),
});

export const queuedDeletionSchema = deletionRequestSchema.extend({
  displayName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
});

// A name is null once its owner has been erased, or its item deleted.
export const staffActionSchema = z.object({
  id: z.string(),
  action: z.enum([
    'application_approved',
    'application_rejected',
    'revision_approved',
    'revision_rejected',
    'psychologist_suspended',
    'psychologist_reinstated',
    'credential_viewed',
    'content_published',
    'content_unpublished',
    'content_edited',
    'content_deleted',
    'deletion_completed',
    'reviewer_added',
  ]),
  actedAt: instant,
  reviewerId: id.nullable(),
  reviewerName: z.string().nullable(),
  subjectId: id,
  subjectName: z.string().nullable(),
});

/** Each feature adds sections of its own. */
export const exportSchema = z.looseObject({ exportedAt: instant });
