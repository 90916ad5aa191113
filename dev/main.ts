import path from 'node:path';
import {runProcess} from '../server/process';
import {readDevSettings} from './server/settings';
import {startDevServer} from './server/startDevServer';

runProcess(async () => {
  const {createServer} = await import('vite');
  const server = await startDevServer({
    ...readDevSettings(),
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
