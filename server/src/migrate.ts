import { pino } from 'pino';
import { migrateDatabase, openDatabase } from './config/database';
import { migrationEnvironment, readEnvironment } from './config/environment';
import { rootCause } from './lib/faults';

try {
  const { DATABASE_URL } = readEnvironment(migrationEnvironment, process.env);
  const db = openDatabase(DATABASE_URL, pino());
  await migrateDatabase(db);
  await db.$client.end();
  console.log('The database is up to date.');
} catch (error) {
  console.error(`Keva cannot migrate: ${rootCause(error).message}`);
  process.exit(1);
}
