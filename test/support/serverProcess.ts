import {fork} from 'node:child_process';
import {once} from 'node:events';
import {PREVIEW_DIRECTORY} from './buildPreview';
import {createTemporaryDatabase} from './database';

/** Runs the dev server, with the built preview, as a child process on `database`. */
export async function forkServerProcess({databaseUrl, fileDirectory}, environment = {}) {
  const childProcess = fork('dev/server/main.ts', {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', process.env.LOG_LEVEL ? 'inherit' : 'ignore', 'inherit', 'ipc'],
    env: {
      ...process.env,
      PORT: '0',
      SEED: 'false',
      DATABASE_URL: databaseUrl,
      FILE_STORAGE_DIRECTORY: fileDirectory,
      PREVIEW_DIRECTORY,
      ...environment,
    },
  });
  const exit = once(childProcess, 'exit');
  const [url] = await Promise.race([
    once(childProcess, 'message'),
    exit.then(([code]) => Promise.reject(new Error(`server exited: code=${code}`))),
  ]);
  return {
    url,
    pid: childProcess.pid,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      childProcess.kill(signal);
      await exit;
    },
  };
}

/** As `forkServerProcess`, on a new database that `stop` drops. */
export async function startServerProcess(environment = {}) {
  const database = await createTemporaryDatabase();
  const server = await forkServerProcess(database, environment);
  return {
    ...server,
    databaseUrl: database.databaseUrl,
    stop: () => server.stop().then(database.dropDatabase),
  };
}
