import postgres from 'postgres';

import { runCommand } from './processes';
import { getPythonTool, SERVER_DIRECTORY, SetupError } from './project';

const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): URL {
  const url = URL.parse(process.env.DATABASE_URL ?? '');
  if (url === null || !url.protocol.startsWith('postgres') || url.pathname.length < 2) {
    throw new SetupError(
      'DATABASE_URL must look like postgresql://user:password@host:port/database',
    );
  }
  return url;
}

async function runQuery(url: URL, query: (sql: postgres.Sql) => Promise<unknown>): Promise<void> {
  const sql = postgres(url.href, { max: 1, connect_timeout: 5 });
  try {
    await query(sql);
  } finally {
    await sql.end();
  }
}

async function createDatabaseIfMissing(url: URL): Promise<void> {
  try {
    await runQuery(url, (sql) => sql`SELECT 1`);
  } catch (error) {
    if (!(error instanceof postgres.PostgresError && error.code === UNKNOWN_DATABASE_CODE))
      throw error;
    const maintenanceUrl = new URL(url);
    maintenanceUrl.pathname = 'postgres';
    const name = decodeURIComponent(url.pathname.slice(1));
    await runQuery(maintenanceUrl, (sql) => sql`CREATE DATABASE ${sql(name)}`);
  }
}

/** Creates the database that `url` names, if it is missing, and migrates it. */
export async function prepareDatabase(url: URL): Promise<void> {
  const alembic = getPythonTool('alembic');
  await createDatabaseIfMissing(url).catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    throw new SetupError(
      `Cannot use PostgreSQL at ${url.host} (${reason}). Start it, or set DATABASE_URL in .env.`,
    );
  });
  runCommand(alembic, ['upgrade', 'head'], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: url.href },
  });
}

export function clearResponseCache(url: URL): Promise<void> {
  return runQuery(url, (sql) => sql`DELETE FROM cached_responses`);
}
