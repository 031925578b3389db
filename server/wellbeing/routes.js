// Every route here is for the client alone: nobody else has a way to these records.
import { ASSESSMENT_IDS } from '@alento/domain/assessments.js';
import { definitionOf } from '@alento/domain/questionnaires.js';
import {
  definitionSchema,
  resultSchema,
  submissionSchema,
} from '@alento/domain/schemas/assessments.js';
import { calendarDate, instant, listOf, wholeNumberText } from '@alento/domain/schemas/fields.js';
import {
  moodDeletionSchema,
  moodEntrySchema,
  moodSaveSchema,
} from '@alento/domain/schemas/mood.js';
import { safetyPlanDraftSchema, safetyPlanSchema } from '@alento/domain/schemas/safetyPlan.js';
import * as z from 'zod';
import { only } from '../http/access.js';
import { answers, body, query } from '../http/contract.js';
import { cursor, wholeList } from '../http/paging.js';
import { deleteMood, saveMood } from './editMood.js';
import { listMood } from './listMood.js';
import { listResults, readResult, removeResult, submitAnswers } from './results.js';
import { readSafetyPlan, saveSafetyPlan } from './safetyPlan.js';

const dateRange = after =>
  z
    .object({ from: calendarDate.optional(), to: calendarDate.optional(), after })
    .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'before_from' });

const moodQuery = dateRange(cursor(calendarDate));
const resultsQuery = dateRange(cursor(instant, wholeNumberText(Number.MAX_SAFE_INTEGER)));

const moodRoutes = (router, services) => {
  router.get(
    '/mood',
    only('client'),
    query(moodQuery),
    answers(200, 'List your mood entries, newest first', listOf(moodEntrySchema)),
    async (req, res) => res.json(await listMood(services, req.user, req.valid)),
  );

  router.put(
    '/mood',
    only('client'),
    body(moodSaveSchema),
    answers(200, "Save a day's mood; the latest edit wins", moodEntrySchema),
    async (req, res) => res.json(await saveMood(services, req.user, req.valid)),
  );

  router.delete(
    '/mood',
    only('client'),
    body(moodDeletionSchema),
    answers(204, "Delete a day's mood, unless it was edited later"),
    async (req, res) => {
      await deleteMood(services, req.user, req.valid);
      res.status(204).end();
    },
  );
};

const assessmentRoutes = (router, services) => {
  router.get(
    '/assessments',
    only('client'),
    answers(200, 'List the questionnaires in your language', listOf(definitionSchema)),
    (req, res) =>
      res.json(wholeList(ASSESSMENT_IDS.map(id => definitionOf(id, req.user.language)))),
  );

  router.post(
    '/assessments/results',
    only('client'),
    body(submissionSchema, '2kb'),
    answers(201, 'Score and keep your answers to a questionnaire', resultSchema),
    async (req, res) => res.status(201).json(await submitAnswers(services, req.user, req.valid)),
  );

  router.get(
    '/assessments/results',
    only('client'),
    query(resultsQuery),
    answers(200, 'List your results, newest first', listOf(resultSchema)),
    async (req, res) => res.json(await listResults(services, req.user, req.valid)),
  );

  router.get(
    '/assessments/results/:id',
    only('client'),
    answers(200, 'Read one of your results', resultSchema),
    async (req, res) => res.json(await readResult(services, req.user, req.params.id)),
  );

  router.delete(
    '/assessments/results/:id',
    only('client'),
    answers(204, 'Delete one of your results'),
    async (req, res) => {
      await removeResult(services, req.user, req.params.id);
      res.status(204).end();
    },
  );
};

const safetyPlanRoutes = (router, services) => {
  router.get(
    '/safety-plan',
    only('client'),
    answers(200, 'Read your safety plan', safetyPlanSchema),
    async (req, res) => res.json(await readSafetyPlan(services, req.user)),
  );

  router.put(
    '/safety-plan',
    only('client'),
    body(safetyPlanDraftSchema),
    answers(200, 'Save your safety plan; an empty one deletes it', safetyPlanSchema),
    async (req, res) => res.json(await saveSafetyPlan(services, req.user, req.valid)),
  );
};

export const routes = (router, services) => {
  moodRoutes(router, services);
  assessmentRoutes(router, services);
  safetyPlanRoutes(router, services);
};
