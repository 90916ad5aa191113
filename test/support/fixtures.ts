import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './AppDriver';
import {startServerProcess} from './serverProcess';
import {TestApi} from './TestApi';

export {expect};

/** Each worker has one server and database; each test makes its own users and events in it. */
export const test = baseTest.extend({
  serverEnvironment: [{}, {scope: 'worker', option: true}],
  server: [
    async ({serverEnvironment}, provide) => {
      const server = await startServerProcess(serverEnvironment);
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 180_000},
  ],
  api: ({server}, provide) => provide(new TestApi(server.url)),
  appQuery: 'app',
  app: async ({page, server, appQuery}, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new AppDriver(page, server.url, appQuery));
    expect(pageErrors).toEqual([]);
  },
  /** Opens the app on another phone, with storage of its own. */
  createDevice: async ({browser, server, appQuery}, provide) => {
    const contexts = [];
    await provide(async (contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      return new AppDriver(await context.newPage(), server.url, appQuery);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
