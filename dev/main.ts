import path from 'node:path';
import {installJobRejectionHandler} from '../server/jobs/rejectionHandler';
import {runProcess} from '../server/process';
import {readDevSettings} from './server/settings';
import {startDevServer} from './server/startDevServer';

runProcess(async () => {
  const {createServer} = await import('vite');
  const settings = readDevSettings();
  installJobRejectionHandler(settings.logger);
  const server = await startDevServer({
    ...settings,
    async createPreview(httpServer) {
      const vite = await createServer({
        configFile: path.join(__dirname, 'web/vite.config.mts'),
        server: {
          middlewareMode: true,
          hmr: {server: httpServer},
          warmup: {clientFiles: ['./BrowserApp.tsx']},
        },
      });
      return {handler: vite.middlewares, stop: () => vite.close()};
    },
  });
  console.log(`Turnout is running at ${server.url}`);
  return server;
});
