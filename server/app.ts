import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import {SERVER_TIME_HEADER} from '../domain/api/system';
import type {AppContext, AppDependencies} from './context';
import {createErrorHandler} from './http/errorHandler';
import {NotFoundError} from './http/errors';
import {createRequestLogger} from './http/requestLog';
import {createRouter} from './http/router';
import {enqueueDueJobs, startWorker} from './jobs/worker';
import {serverModules} from './modules';
import {createTokenAuthenticator} from './modules/accounts/authSessions';
import {StreamRegistry} from './modules/notifications/StreamRegistry';
import {handleSmsReply} from './modules/outbox/sms';
import type {Stoppable} from './process';

export interface App {
  context: AppContext;
  requestListener: Express;
  startWorker(): Promise<Stoppable>;
  enqueueDueJobs(): Promise<void>;
}

export function createApp(dependencies: AppDependencies): App {
  const {config, pool, logger, clock} = dependencies;
  const context: AppContext = {
    ...dependencies,
    db: pool,
    streams: new StreamRegistry(pool, logger),
    claimHandlers: Object.assign({}, ...serverModules.map(({claimHandlers}) => claimHandlers)),
    paymentHandlers: Object.assign({}, ...serverModules.map(({paymentHandlers}) => paymentHandlers)),
  };
  const router = createRouter({
    context,
    handlers: serverModules.flatMap(({routes = []}) => routes),
    resources: Object.assign({}, ...serverModules.map(({resources}) => resources)),
    authenticateToken: createTokenAuthenticator(context),
  });
  const requestListener = express()
    .set('trust proxy', config.trustedProxyCount)
    .set('etag', false)
    .use(createRequestLogger(logger))
    .use(helmet({contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}}}))
    .use((_request, response, next) => {
      response.setHeader(SERVER_TIME_HEADER, clock.getCurrentTime().getTime());
      next();
    })
    .use(compression({threshold: 4096}))
    .use(router)
    .use(() => {
      throw new NotFoundError();
    })
    .use(createErrorHandler(logger));
  return {
    context,
    requestListener,
    startWorker() {
      context.smsSender?.receiveReplies(reply => handleSmsReply(context, reply));
      return startWorker(context, serverModules);
    },
    enqueueDueJobs: () => enqueueDueJobs(context, serverModules),
  };
}
