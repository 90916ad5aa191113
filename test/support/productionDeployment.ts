import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {cp, mkdir, mkdtemp, readFile, rm, symlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import express from 'express';
import {afterAll} from 'vitest';
import {createFakeStateStore} from '../../dev/server/fakeStateStore';
import {createFakeProcessorRouter} from '../../dev/server/processor';
import {FakeProcessor} from '../../dev/server/processor/FakeProcessor';
import {startSmtpInbox} from '../../dev/server/smtpInbox';
import {connectPool} from '../../server/db/pool';
import {startHttpListener} from '../../server/http/listener';
import {createLogger} from '../../server/logger';
import {createTemporaryDatabase} from './database';
import {ProductionApi} from './ProductionApi';
import {waitUntil} from './waitUntil';

const {dependencies, scripts} = JSON.parse(await readFile('package.json', 'utf8'));

/** Copies only `server/` and `domain/`, and links only the production dependencies. */
async function createReleaseDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'turnout-release-'));
  for (const entry of ['server', 'domain', 'package.json', 'tsconfig.json', 'tsconfig.base.json']) {
    await cp(entry, path.join(directory, entry), {recursive: true});
  }
  for (const packageName of Object.keys(dependencies)) {
    const linkPath = path.join(directory, 'node_modules', packageName);
    await mkdir(path.dirname(linkPath), {recursive: true});
    await symlink(path.resolve('node_modules', packageName), linkPath);
  }
  return directory;
}

/** Below the ephemeral range, so that no other socket takes the port while its server restarts. */
function findFreePort() {
  const probePort = port =>
    startHttpListener('127.0.0.1', port).then(
      listener => listener.stop().then(() => port),
      () => null,
    );
  return waitUntil(() => probePort(20_000 + Math.floor(Math.random() * 10_000)));
}

/** The `server` script as `nodeCount` processes on one database, with a local SMTP server and processor. */
export async function createProductionDeployment(nodeCount) {
  const [directory, database, processorDatabase] = await Promise.all([
    createReleaseDirectory(),
    createTemporaryDatabase(),
    createTemporaryDatabase(),
  ]);
  const [pool, processorPool] = await Promise.all(
    [database, processorDatabase].map(({databaseUrl}) => connectPool(databaseUrl, createLogger('silent'))),
  );
  const processorApp = express();
  const processorListener = await startHttpListener('127.0.0.1', 0, processorApp);
  const processor = new FakeProcessor(
    await createFakeStateStore(processorPool),
    `http://127.0.0.1:${processorListener.port}`,
  );
  processorApp.use(createFakeProcessorRouter(processor));
  const [smtpPort, ...ports] = await Promise.all(Array.from({length: nodeCount + 1}, findFreePort));
  const services = {pool, processor, smtpPort, inbox: await startSmtpInbox(smtpPort)};

  const {baseUrl, apiKey, merchantId, onboardingUrlTemplate} = processor.routerSettings;
  const environment = {
    DATABASE_URL: database.databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${ports[0]}`,
    SECRET_KEY: 'k'.repeat(32),
    SMTP_URL: services.inbox.smtpUrl,
    EMAIL_FROM: 'tickets@example.org',
    FILE_STORAGE_DIRECTORY: database.fileDirectory,
    PAYMENT_ROUTER_URL: baseUrl,
    PAYMENT_ROUTER_API_KEY: apiKey,
    PAYMENT_ROUTER_MERCHANT_ID: merchantId,
    PAYOUT_ONBOARDING_URL: onboardingUrlTemplate,
    APP_STORE_URL: 'https://store.example/turnout',
    IOS_APP_ID: 'ABCDE12345.org.turnout.app',
  };
  const spawnServer = overrides =>
    spawn(scripts.server, {
      shell: true,
      cwd: directory,
      env: {
        PATH: process.env.PATH,
        PGPASSWORD: process.env.PGPASSWORD,
        LOG_LEVEL: process.env.LOG_LEVEL,
        ...environment,
        ...overrides,
      },
      stdio: ['ignore', process.env.LOG_LEVEL ? 'inherit' : 'ignore', 'pipe'],
    });

  const nodes = ports.map(port => {
    const api = new ProductionApi(`http://127.0.0.1:${port}`, services);
    let childProcess;
    let exit;
    const spawnProcess = () => {
      childProcess = spawnServer({PORT: port});
      childProcess.stderr.pipe(process.stderr);
      exit = once(childProcess, 'exit');
    };
    return {
      api,
      /** As a supervisor would, restarts a process that exits during startup, at most `restartLimit` times. */
      startProcess({restartLimit = 0} = {}) {
        let restartCount = 0;
        spawnProcess();
        return waitUntil(() => {
          if (childProcess.exitCode !== null && restartCount++ < restartLimit) {
            spawnProcess();
          }
          return api.get('/health').catch(() => false);
        }, 60_000);
      },
      /** Resolves with the process's exit code and signal. */
      stop(signal) {
        childProcess?.kill(signal);
        return exit;
      },
    };
  });

  afterAll(async () => {
    await Promise.all(nodes.map(node => node.stop('SIGKILL')));
    await Promise.all([processorListener.stop(), services.inbox.stop(), pool.end(), processorPool.end()]);
    await Promise.all([
      database.dropDatabase(),
      processorDatabase.dropDatabase(),
      rm(directory, {recursive: true}),
    ]);
  });
  return {nodes, services, spawnServer};
}
