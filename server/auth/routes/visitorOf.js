import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';

/** What a request tells about its sender before any account is known. */
export const visitorOf = req => ({
  // Express has no address for a connection that has already closed.
  network: req.ip ?? 'closed',
  userAgent: req.get('User-Agent'),
  language: req.acceptsLanguages(APP_LANGUAGES) || 'en',
});
