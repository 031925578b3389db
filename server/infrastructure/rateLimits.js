import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { tooManyRequests } from '../http/errors.js';
import { digestOf } from './digest.js';

export const limitKeyOf = (settings, who) => digestOf(settings, who).toString('base64url');

/**
 * Gives `limit({ name, tries, seconds }, who)`, which counts one try and throws a 429 past the last.
 * It resolves with a function that takes the try back, for limits that count only failures.
 */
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
    const key = limitKeyOf(settings, who);
    try {
      await limiter.consume(key);
      return () => limiter.reward(key);
    } catch (refusal) {
      throw refusal instanceof RateLimiterRes ? tooManyRequests(refusal.msBeforeNext) : refusal;
    }
  };
