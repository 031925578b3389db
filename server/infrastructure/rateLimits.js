import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { tooManyRequests } from '../http/errors.js';
import { digestOf } from './digest.js';

/** Gives `limit({ name, tries, seconds }, who)`, which counts one try and throws a 429 past the last. */
export const createRateLimit =
  (db, settings) =>
  async ({ name, tries, seconds }, who) => {
    const limiter = new RateLimiterPostgres({
      storeClient: db.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: tries,
      duration: seconds,
    });
    try {
      await limiter.consume(digestOf(settings, who).toString('base64url'));
    } catch (refusal) {
      throw refusal instanceof RateLimiterRes ? tooManyRequests(refusal.msBeforeNext) : refusal;
    }
  };
