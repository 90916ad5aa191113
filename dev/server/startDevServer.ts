import type {RequestListener, Server} from 'node:http';
import express, {type RequestHandler} from 'express';
import type {Logger} from 'pino';
import {APP_LINK_PREFIX, OAUTH_REDIRECT_URL} from '../../domain/appLinks';
import {DEFAULT_SMS_DAILY_QUOTA} from '../../domain/sms';
import {createSmtpEmailSender} from '../../server/adapters/emailSender';
import {createDiskFileStorage} from '../../server/adapters/fileStorage';
import {createPaymentProcessor} from '../../server/adapters/hyperswitch';
import {closeWalletAdapters} from '../../server/adapters/wallet';
import {createApp} from '../../server/app';
import type {ServerConfig} from '../../server/config';
import type {AppDependencies} from '../../server/context';
import {migrateDatabase} from '../../server/db/migrate';
import {connectPool} from '../../server/db/pool';
import {createErrorHandler} from '../../server/http/errorHandler';
import {startHttpListener} from '../../server/http/listener';
import {OAUTH_RETURN_PATH, PREVIEW_BASE_PATH} from '../shared/previewSettings';
import {createAdjustableClock} from './adjustableClock';
import {createDatabaseIfMissing} from './database';
import {createDevRouter} from './devRoutes';
import {createFakeAppStore} from './fakeAppStore';
import {createFakeIdentityProviders} from './fakeIdentityProviders';
import {FakeSmsSender} from './FakeSmsSender';
import {createFakeStateStore} from './fakeStateStore';
import {simulateNetwork} from './networkSimulation';
import {createFakeProcessorRouter} from './processor';
import {FakeProcessor} from './processor/FakeProcessor';
import {seedOnce} from './seed';
import {DEV_SECRET_KEY} from './settings';
import {startSmtpInbox} from './smtpInbox';
import {createDevWallet} from './wallet';
import {createDevTicketRouter} from './ticketRoutes';

export interface DevServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl?: string;
  /** Makes links and redirects open the phone app instead of the preview. */
  isPhoneClient?: boolean;
  /** An SMTP server to use instead of this process's own inbox. */
  smtpUrl?: string;
  logger: Logger;
  shouldSeed: boolean;
  fileDirectory: string;
  createPreview?(httpServer: Server): Promise<{handler: RequestHandler; stop?(): Promise<void>}>;
  /** Replaces some of the dependencies that the app would be handed. */
  overrides?: Partial<AppDependencies>;
}

const DEV_PATH_PATTERN = /^\/(dev\/|app\b|$)/;

function buildDevConfig(publicUrl: string, isPhoneClient = false): ServerConfig {
  return {
    publicUrl,
    appLinkPrefix: isPhoneClient ? APP_LINK_PREFIX : `${publicUrl}${PREVIEW_BASE_PATH}#`,
    oauthRedirectUrl: isPhoneClient ? OAUTH_REDIRECT_URL : publicUrl + OAUTH_RETURN_PATH,
    secretKey: DEV_SECRET_KEY,
    trustedProxyCount: 0,
    termsUrl: `${publicUrl}/dev/legal`,
    privacyUrl: `${publicUrl}/dev/legal`,
    operatorEmail: 'plans@turnout.example',
    smsDailyQuota: DEFAULT_SMS_DAILY_QUOTA,
  };
}

/** Sends `/` to the preview, and `localhost` to `publicUrl`, the origin that the hosted pages return to. */
function createPreviewRedirect(publicUrl: string): RequestHandler {
  const publicHostname = new URL(publicUrl).hostname;
  return ({path, hostname}, response, next) => {
    const isOtherOrigin =
      path === PREVIEW_BASE_PATH && hostname === 'localhost' && hostname !== publicHostname;
    if (isOtherOrigin || path === '/' || `${path}/` === PREVIEW_BASE_PATH) {
      response.redirect((isOtherOrigin ? publicUrl : '') + PREVIEW_BASE_PATH);
    } else {
      next();
    }
  };
}

/** Starts the real app with fakes handed in. All that speaks HTTP shares one port. */
export async function startDevServer(options: DevServerOptions) {
  const {logger} = options;
  await createDatabaseIfMissing(options.databaseUrl);
  const pool = await connectPool(options.databaseUrl, logger);
  await migrateDatabase(pool, logger);

  let isReady = false;
  let dispatchRequest: RequestListener | null = null;
  const listener = await startHttpListener(options.host, options.port, (request, response) =>
    dispatchRequest && (isReady || request.url !== '/health')
      ? dispatchRequest(request, response)
      : response.writeHead(503).end(),
  );
  const url =
    options.publicUrl ?? `http://${options.host === '0.0.0.0' ? '127.0.0.1' : options.host}:${listener.port}`;

  const store = await createFakeStateStore(pool);
  const clock = await createAdjustableClock(store);
  const inbox = await startSmtpInbox();
  const smsSender = new FakeSmsSender();
  const processor = new FakeProcessor(store, url);
  const appStore = createFakeAppStore(store, clock);
  const identity = await createFakeIdentityProviders(url);
  const wallet = await createDevWallet();
  const preview = await options.createPreview?.(listener.server);

  const app = createApp({
    config: buildDevConfig(url, options.isPhoneClient),
    pool,
    logger,
    clock,
    emailSender: createSmtpEmailSender(options.smtpUrl ?? inbox.smtpUrl, 'tickets@turnout.example'),
    fileStorage: await createDiskFileStorage(options.fileDirectory),
    identityProviders: identity.providers,
    paymentProcessor: createPaymentProcessor(processor.routerSettings),
    smsSender,
    purchaseVerifier: appStore.verifier,
    wallet,
    ...options.overrides,
  });

  const devListener = express()
    .use(createFakeProcessorRouter(processor))
    .use(identity.router)
    .use(wallet.router)
    .use(appStore.router)
    .use(smsSender.router)
    .use(createDevTicketRouter(pool))
    .use(createDevRouter({app, clock, inbox, processor}))
    .use(preview ? [createPreviewRedirect(url), preview.handler] : express.Router())
    .use(createErrorHandler(logger));
  const appListener = simulateNetwork(app.requestListener);
  dispatchRequest = (request, response) =>
    (DEV_PATH_PATTERN.test(request.url ?? '') ? devListener : appListener)(request, response);

  const worker = await app.startWorker();
  if (options.shouldSeed) {
    await seedOnce(store, app.context);
  }
  isReady = true;

  return {
    url,
    app,
    clock,
    inbox,
    processor,
    wallet,
    async stop() {
      app.context.streams.close();
      await worker.stop();
      await preview?.stop?.();
      listener.server.closeAllConnections();
      await listener.stop();
      app.context.emailSender.close();
      app.context.smsSender?.close();
      await Promise.all([inbox.stop(), closeWalletAdapters(wallet), pool.end()]);
    },
  };
}
