import { PAGE_SIZE, pageOf } from '../http/paging.js';
import { findOpenRequests } from './deletionQueries.js';
import { findStaffActions } from './staffQueries.js';

const limit = PAGE_SIZE + 1;

export const listOpenRequests = async ({ db }, { after }) =>
  pageOf(await findOpenRequests(db, { after, limit }), ({ requestedAt, id }) => [requestedAt, id]);

export const listStaffActions = async ({ db }, { after }) =>
  pageOf(await findStaffActions(db, { before: after?.[0], limit }), ({ id }) => [id]);
