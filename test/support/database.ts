import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createDatabaseIfMissing, replaceDatabaseName, runStatement} from '../../dev/server/database';
import {getDatabaseUrl} from '../../dev/server/settings';

/** An empty database beside the one at `DATABASE_URL`, and a directory for stored files. */
export async function createTemporaryDatabase() {
  const name = `turnout_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  const fileDirectory = path.join(tmpdir(), name);
  await createDatabaseIfMissing(databaseUrl);
  return {
    databaseUrl,
    fileDirectory,
    async dropDatabase() {
      await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`);
      await rm(fileDirectory, {recursive: true, force: true});
    },
  };
}
