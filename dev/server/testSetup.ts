import { createScratchDatabase } from '@keva/server/testing/scratchDatabase';
import { devDatabaseUrl, exitWithDatabaseAdvice } from './database';

/** Tries the database first, so that a missing one is one clear line and not hundreds of failures. */
export default async function setUp(): Promise<void> {
  const url = devDatabaseUrl();
  const database = await createScratchDatabase(url).catch(exitWithDatabaseAdvice);
  await database.drop();
  process.env.DATABASE_URL = url;
}
