import { id, instant, listOf, wholeNumberText } from '@alento/domain/schemas/fields.js';
import {
  deletionRequestSchema,
  exportSchema,
  queuedDeletionSchema,
  staffActionSchema,
} from '@alento/domain/schemas/privacy.js';
import * as z from 'zod';
import { anyRole, only } from '../http/access.js';
import { answers, query } from '../http/contract.js';
import { cursor } from '../http/paging.js';
import { completeDeletion } from './completeDeletion.js';
import { exportEverything } from './exportEverything.js';
import { requestDeletion, withdrawDeletion } from './requestDeletion.js';
import { listOpenRequests, listStaffActions } from './reviewerLists.js';
import { moodSpreadsheet, scoresSpreadsheet } from './spreadsheets.js';

export const routes = (router, services) => {
  router.get(
    '/me/export',
    anyRole,
    answers(200, 'Everything held about the caller', exportSchema),
    async (req, res) => {
      const everything = await exportEverything(services, req.user);
      // Indented, because a person will open it.
      res.attachment('alento-data.json').send(JSON.stringify(everything, null, 2));
    },
  );

  router.get(
    '/me/export/mood.csv',
    only('client'),
    answers(200, 'Mood entries for a spreadsheet, oldest first', 'text/csv'),
    async (req, res) => {
      const spreadsheet = await moodSpreadsheet(services, req.user);
      res.attachment('alento-check-ins.csv').send(spreadsheet);
    },
  );

  router.get(
    '/me/export/scores.csv',
    only('client'),
    answers(200, 'Questionnaire scores for a spreadsheet, oldest first', 'text/csv'),
    async (req, res) => {
      const spreadsheet = await scoresSpreadsheet(services, req.user);
      res.attachment('alento-scores.csv').send(spreadsheet);
    },
  );

  router.post(
    '/deletion-requests',
    only('client', 'psychologist'),
    answers(201, 'Ask for erasure, and sign out the other devices', deletionRequestSchema),
    async (req, res) => {
      res.status(201).json(await requestDeletion(services, req.account));
    },
  );

  router.delete(
    '/deletion-requests',
    only('client', 'psychologist'),
    answers(204, "Withdraw the caller's open request"),
    async (req, res) => {
      await withdrawDeletion(services, req.user);
      res.status(204).end();
    },
  );

  router.get(
    '/review/deletion-requests',
    only('reviewer'),
    query(z.object({ after: cursor(instant, id) })),
    answers(200, 'Open deletion requests, oldest first', listOf(queuedDeletionSchema)),
    async (req, res) => {
      res.json(await listOpenRequests(services, req.valid));
    },
  );

  router.post(
    '/review/deletion-requests/:id/complete',
    only('reviewer'),
    answers(200, 'Erase the person who asked', deletionRequestSchema),
    async (req, res) => {
      res.json(await completeDeletion(services, req.user, req.params.id));
    },
  );

  router.get(
    '/review/staff-actions',
    only('reviewer'),
    query(z.object({ after: cursor(wholeNumberText(Number.MAX_SAFE_INTEGER)) })),
    answers(200, 'The staff record, newest first', listOf(staffActionSchema)),
    async (req, res) => {
      res.json(await listStaffActions(services, req.valid));
    },
  );
};
