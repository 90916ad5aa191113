import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {RateLimitRule} from '../../domain/api/route';
import {formatDuration, MINUTE_MS} from '../../domain/time';
import type {AppContext} from '../context';
import {hashText} from '../crypto';
import {sql, type Sql} from '../db/query';
import {HttpError} from './errors';

/** Counts one request against `counterKey` and throws 429 past the limit. Windows run on real time. */
export async function consumeRateLimit(
  {pool}: AppContext,
  counterKey: string,
  rule: RateLimitRule,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: rule.requestCount,
    duration: rule.windowSeconds,
  });
  try {
    await limiter.consume(hashText(counterKey).toString('base64url'));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) {
      throw error;
    }
    const delayText = formatDuration(Math.ceil(Math.max(error.msBeforeNext, 1) / MINUTE_MS) * MINUTE_MS);
    throw new HttpError(429, 'rate_limited', `Too many tries. Please try again in ${delayText}.`, {
      retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
    });
  }
}

export function buildRateLimitCleanup(): Sql {
  return sql`DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000`;
}
