import {z} from 'zod';
import {systemClock} from './adapters/clock';
import {connectPool} from './db/pool';
import {ConfigurationError, readEnvironment} from './environment';
import {createLogger} from './logger';
import {planCommands} from './modules/plans/commands';
import {exitWithError} from './process';

const USAGE = [
  'Usage: npm run cli -- COMMAND',
  ...planCommands.map(
    ({name, parameters, summary}) => `  ${[name, ...parameters].join(' ').padEnd(32)}${summary}`,
  ),
].join('\n');

async function runCommand([commandName, ...args]: string[]): Promise<string> {
  if (commandName === '--help') {
    return USAGE;
  }
  const command = planCommands.find(({name}) => name === commandName);
  const hasMissingArgument = command?.parameters.some(
    (name, index) => !name.startsWith('[') && !args[index]?.trim(),
  );
  if (!command || hasMissingArgument || args.length > command.parameters.length) {
    throw new ConfigurationError(USAGE);
  }
  const {DATABASE_URL} = readEnvironment(z.object({DATABASE_URL: z.string()}));
  const pool = await connectPool(DATABASE_URL, createLogger('error'));
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await command.run({db: client, now: systemClock.getCurrentTime()}, ...args);
    await client.query('COMMIT');
    return JSON.stringify(result, null, 2);
  } finally {
    // Closing the connection rolls back a transaction that did not commit.
    client.release();
    await pool.end();
  }
}

runCommand(process.argv.slice(2)).then(console.log, exitWithError);
