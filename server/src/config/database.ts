import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { describeFault } from '../lib/faults';

const CONNECT_TIMEOUT_MS = 5000;
const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url));

/** The pool or a transaction: whatever a model can run SQL on. */
export type Sql = PgDatabase<NodePgQueryResultHKT>;
export type Database = Sql & { $client: pg.Pool };

export function openDatabase(url: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });

  // A dropped connection ends the process unless it is listened for, both idle and in use.
  const logDrop = (error: Error): void => logger.warn(describeFault(error), 'connection dropped');
  pool.on('error', logDrop);
  pool.on('connect', (client) => client.on('error', logDrop));

  return drizzle(pool, { casing: 'snake_case' });
}

/** Takes the connection itself, because Drizzle never gives back one whose BEGIN fails. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Sql) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    return await drizzle(client, { casing: 'snake_case' }).transaction(work);
  } finally {
    client.release();
  }
}

export async function migrateDatabase(db: Database): Promise<void> {
  await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
}
