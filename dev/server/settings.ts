import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import path from 'node:path';
import {z} from 'zod';
import {readEnvironment} from '../../server/environment';
import {createLogger} from '../../server/logger';

export const DEV_SECRET_KEY = 'development-only-secret-key-0123456789';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Debian admits the current user through its socket, and Homebrew through localhost. */
export function getDatabaseUrl(): string {
  const socketQuery = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `?host=${DEBIAN_SOCKET_DIRECTORY}`
    : '';
  return (
    process.env.DATABASE_URL || `postgres://${userInfo().username}@localhost:5432/turnout_dev${socketQuery}`
  );
}

export function readDevSettings() {
  const environment = readEnvironment(
    z.object({
      HOST: z.string().default('127.0.0.1'),
      PORT: z.coerce.number().int().default(4000),
      PUBLIC_URL: z.url().optional(),
      DEV_SMTP_URL: z.url().optional(),
      CLIENT: z.enum(['preview', 'phone']).default('preview'),
      LOG_LEVEL: z.string().default('warn'),
      SEED: z.stringbool().default(true),
      FILE_STORAGE_DIRECTORY: z.string().default(path.join(__dirname, '../../.data/files')),
      PREVIEW_DIRECTORY: z.string().optional(),
    }),
  );
  return {
    databaseUrl: getDatabaseUrl(),
    host: environment.HOST,
    port: environment.PORT,
    publicUrl: environment.PUBLIC_URL,
    smtpUrl: environment.DEV_SMTP_URL,
    isPhoneClient: environment.CLIENT === 'phone',
    logger: createLogger(environment.LOG_LEVEL),
    shouldSeed: environment.SEED,
    fileDirectory: environment.FILE_STORAGE_DIRECTORY,
    previewDirectory: environment.PREVIEW_DIRECTORY,
  };
}
