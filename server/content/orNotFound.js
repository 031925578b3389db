import { notFound } from '../http/errors.js';

export const orNotFound = row => {
  if (!row) throw notFound();
  return row;
};
