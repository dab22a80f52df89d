import { existsSync } from 'node:fs';
import { rootCause } from '@keva/server/lib/faults';
import { createDatabase, runOnce } from '@keva/server/testing/scratchDatabase';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/keva';
const ENV_FILE = new URL('../../.env', import.meta.url);

// PostgreSQL's error codes.
const NO_SUCH_DATABASE = '3D000';
const NOT_PERMITTED = '42501';
const LOGIN_REFUSED = ['28000', '28P01'];

/** From the environment, else from `.env`, else the usual local server. */
export function devDatabaseUrl(): string {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return process.env.DATABASE_URL || DEFAULT_URL;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  try {
    await runOnce(url, 'SELECT 1');
  } catch (error) {
    if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url, name);
  }
}

/** Says in one line what went wrong and what to set, then exits. */
export function exitWithDatabaseAdvice(error: unknown): never {
  console.error(
    `${describeProblem(error)}. Set DATABASE_URL, in the environment or .env, to postgres://USER:PASSWORD@HOST:5432/keva for a running server and a user who may create databases.`,
  );
  process.exit(1);
}

function describeProblem(error: unknown): string {
  const { message } = rootCause(error);
  if (LOGIN_REFUSED.includes(codeOf(error))) return `PostgreSQL refused the login (${message})`;
  if (codeOf(error) === NOT_PERMITTED) return `The database cannot be created (${message})`;
  return `PostgreSQL cannot be reached (${message})`;
}

function codeOf(error: unknown): string {
  const cause = rootCause(error);
  return 'code' in cause ? String(cause.code) : '';
}
