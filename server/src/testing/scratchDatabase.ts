import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { pino } from 'pino';
import { migrateDatabase, openDatabase, type Database } from '../config/database';

const CONNECT_TIMEOUT_MS = 5000;

export interface ScratchDatabase {
  url: string;
  db: Database;
  drop(): Promise<void>;
}

/** A new, migrated database on the server that `serverUrl` names. Its own database is not touched. */
export async function createScratchDatabase(serverUrl: string): Promise<ScratchDatabase> {
  const name = `keva_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(serverUrl, name);

  const url = withDatabaseName(serverUrl, name);
  const db = openDatabase(url, pino({ enabled: false }));
  await migrateDatabase(db);

  return {
    url,
    db,
    async drop() {
      await db.$client.end();
      await runOnServer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

export async function createDatabase(serverUrl: string, name: string): Promise<void> {
  const identifier = pg.escapeIdentifier(name);
  await runOnServer(serverUrl, `CREATE DATABASE ${identifier} ENCODING 'UTF8' TEMPLATE template0`);
}

export async function runOnce(url: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runOnServer(serverUrl: string, statement: string): Promise<void> {
  return runOnce(withDatabaseName(serverUrl, 'postgres'), statement);
}

function withDatabaseName(serverUrl: string, name: string): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}
