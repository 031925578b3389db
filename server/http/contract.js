// Each step of a route carries what it promises, so that the route table is also the source of
// the OpenAPI document and of the tests that walk every route.
import { id } from '@alento/domain/schemas/fields.js';
import { check } from '@alento/domain/schemas/problems.js';
import express from 'express';
import { invalidInput, notFound } from './errors.js';

export const promising = (contract, step) => Object.assign(step, { contract });

export const parsed = (schema, input) => {
  const { data, problems } = check(schema, input);
  if (problems) throw invalidInput(problems);
  return data;
};

// A form's empty field arrives as `?name=`, which means the same as leaving it out.
const withoutBlanks = values =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== ''));

const validating = (part, schema, tidy = values => values) =>
  promising({ [part]: schema }, (req, res, next) => {
    req.valid = { ...req.valid, ...parsed(schema, tidy(req[part] ?? {})) };
    next();
  });

/** `body`, `query` and `headers` each add their checked values to `req.valid`. */
export const body = (schema, limit = '100kb') => [
  express.json({ limit }),
  validating('body', schema),
];
export const query = schema => validating('query', schema, withoutBlanks);
export const headers = schema => validating('headers', schema);

/**
 * `status` may be a list. `shape` is a zod schema, a media type for answers that are not JSON, or
 * nothing for no body.
 */
export const answers = (status, summary, shape) =>
  promising({ summary, answer: { status, shape } }, (req, res, next) => next());

/** Nothing can have a malformed `:id`, so it answers like any unknown one. */
export const checkIdParameter = (req, res, next, value) => {
  const { success, data } = id.safeParse(value);
  if (!success) throw notFound();
  req.params.id = data;
  next();
};

/** Every route as `{ method, path, access, summary, answer, body?, query?, headers? }`. */
export const listRoutes = router =>
  router.stack.map(({ route }) =>
    Object.assign(
      { method: Object.keys(route.methods)[0].toUpperCase(), path: route.path },
      ...route.stack.map(layer => layer.handle.contract),
    ),
  );
