import {buildIdempotencyCleanup} from '../../http/idempotency';
import {buildRateLimitCleanup} from '../../http/rateLimit';
import type {ServerModule} from '../../module';
import {routes} from './routes';

export const systemModule: ServerModule = {
  routes,
  cleanupStatements: [buildIdempotencyCleanup, buildRateLimitCleanup],
};
