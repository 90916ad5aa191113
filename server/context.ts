import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {IdentityProviderName} from '../domain/api/accounts';
import type {Clock} from './adapters/clock';
import type {EmailSender} from './adapters/emailSender';
import type {FileStorage} from './adapters/fileStorage';
import type {IdentityProvider} from './adapters/identityProvider';
import type {PaymentProcessor} from './adapters/paymentProcessor';
import type {PurchaseVerifier} from './adapters/purchaseVerifier';
import type {SmsSender} from './adapters/smsSender';
import type {WalletAdapters} from './adapters/wallet';
import type {ServerConfig} from './config';
import type {Database} from './db/query';
import type {ClaimHandlers} from './modules/accounts/claimTypes';
import type {StreamRegistry} from './modules/notifications/StreamRegistry';
import type {PaymentHandlers} from './modules/payments/types';

/** What an entry point supplies. An optional service is null when it is not configured. */
export interface AppDependencies {
  config: ServerConfig;
  pool: Pool;
  logger: Logger;
  clock: Clock;
  emailSender: EmailSender;
  fileStorage: FileStorage;
  identityProviders: Record<IdentityProviderName, IdentityProvider | null>;
  paymentProcessor: PaymentProcessor | null;
  wallet: WalletAdapters | null;
  purchaseVerifier: PurchaseVerifier | null;
  smsSender: SmsSender | null;
}

export interface AppContext extends AppDependencies {
  /** The pool, or inside `runInTransaction` that transaction's connection. */
  db: Database;
  claimHandlers: ClaimHandlers<Transaction>;
  paymentHandlers: PaymentHandlers<Transaction>;
  streams: StreamRegistry;
}

/** A function that takes this type must run inside its caller's transaction. */
export interface Transaction extends AppContext {
  isTransaction: true;
}
