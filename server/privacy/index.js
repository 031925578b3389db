import { routes } from './routes.js';
import { mailDeletionWarning, warnReviewers } from './warnReviewers.js';

export default { routes, tasks: { mailDeletionWarning }, sweeps: [warnReviewers] };
