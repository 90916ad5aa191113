import {Router} from 'express';
import {createApiRouter} from './apiRoutes';
import {createControlRouter} from './controlRoutes';
import {PROCESSOR_PATH, type FakeProcessor} from './FakeProcessor';
import {createHostedPageRouter} from './hostedPages';

export function createFakeProcessorRouter(processor: FakeProcessor): Router {
  return Router()
    .use('/dev/payments', createControlRouter(processor))
    .use(PROCESSOR_PATH, createHostedPageRouter(processor), createApiRouter(processor));
}
