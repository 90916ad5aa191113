import type {Transaction} from './context';
import type {Sql} from './db/query';
import type {ResourceScopeQuery} from './http/authorization';
import type {RouteHandler} from './http/handler';
import type {DueJobSource, JobHandler} from './jobs/job';
import type {ClaimHandlers} from './modules/accounts/claimTypes';
import type {PaymentHandlers} from './modules/payments/types';

/** What one area of the product contributes to the server. */
export interface ServerModule {
  routes?: RouteHandler[];
  /** Lookups for the resources that access rules name. */
  resources?: Record<string, ResourceScopeQuery>;
  jobs?: JobHandler[];
  dueJobs?: DueJobSource[];
  /** Run hourly to delete rows that have expired by `now`. */
  cleanupStatements?: ((now: Date) => Sql)[];
  claimHandlers?: ClaimHandlers<Transaction>;
  paymentHandlers?: PaymentHandlers<Transaction>;
}
