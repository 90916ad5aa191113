import {z} from 'zod';
import {systemClock} from './adapters/clock';
import {createSmtpEmailSender} from './adapters/emailSender';
import {createDiskFileStorage} from './adapters/fileStorage';
import {loadPaymentProcessor} from './adapters/hyperswitch';
import {loadIdentityProviders} from './adapters/oidcProviders';
import {loadSmsSender} from './adapters/smppSmsSender';
import {closeWalletAdapters, loadWalletAdapters} from './adapters/wallet';
import {createApp} from './app';
import {readServerConfig} from './config';
import {migrateDatabase} from './db/migrate';
import {connectPool} from './db/pool';
import {readEnvironment} from './environment';
import {startHttpListener} from './http/listener';
import {installJobRejectionHandler} from './jobs/rejectionHandler';
import {createLogger} from './logger';
import {runProcess} from './process';

const environmentSchema = z.object({
  DATABASE_URL: z.string(),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  EMAIL_FROM: z.email(),
  FILE_STORAGE_DIRECTORY: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

runProcess(async () => {
  const environment = readEnvironment(environmentSchema);
  const logger = createLogger(environment.LOG_LEVEL);
  installJobRejectionHandler(logger);
  const config = readServerConfig();
  const adapters = {
    config,
    clock: systemClock,
    emailSender: createSmtpEmailSender(environment.SMTP_URL, environment.EMAIL_FROM),
    fileStorage: await createDiskFileStorage(environment.FILE_STORAGE_DIRECTORY),
    identityProviders: await loadIdentityProviders(),
    paymentProcessor: loadPaymentProcessor(),
    wallet: await loadWalletAdapters(config.publicUrl, logger, systemClock.getCurrentTime()),
    // The app ships without a billing library, so the operator activates plans with server/cli.ts.
    purchaseVerifier: null,
    smsSender: loadSmsSender(logger),
  };
  const pool = await connectPool(environment.DATABASE_URL, logger);
  await migrateDatabase(pool, logger);

  const app = createApp({...adapters, pool, logger});
  const worker = await app.startWorker();
  const listener = await startHttpListener(environment.HOST, environment.PORT, app.requestListener);
  logger.info({host: environment.HOST, port: listener.port}, 'server listening');

  return {
    async stop() {
      app.context.streams.close();
      await Promise.all([listener.stop(), worker.stop()]);
      adapters.emailSender.close();
      adapters.smsSender?.close();
      await closeWalletAdapters(adapters.wallet);
      await pool.end();
    },
  };
});
