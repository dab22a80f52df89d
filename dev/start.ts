// `npm run dev`: prepares the database, serves the API from this process, and runs Expo beside it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { migrateDatabase, openDatabase } from '@keva/server/config/database';
import { providerEnvironment, readEnvironment } from '@keva/server/config/environment';
import { trustProviders } from '@keva/server/config/identityProviders';
import type { Mailer } from '@keva/server/lib/mailer';
import { pino } from 'pino';
import { createDatabaseIfMissing, devDatabaseUrl, exitWithDatabaseAdvice } from './server/database';
import { startDevServer } from './server/devServer';
import { publishSampleCatalogue } from './server/sampleCatalogue';
import { LOGIN_WITH_HISTORY, NEW_LOGIN, seedLoginWithHistory } from './server/testLogins';

const databaseUrl = devDatabaseUrl();
const apiPort = process.env.PORT || '4000';
const expoPort = process.env.EXPO_PORT || '8081';

const logger = pino({ level: 'warn' });
const clock = (): Date => new Date();
const mailer: Mailer = {
  sendCode: async (address, code) => console.log(`\nSign-in code for ${address}: ${code}\n`),
};
// A provider whose client ids are set is the real one. Otherwise its stand-in is trusted.
const trustedProviders = trustProviders(readEnvironment(providerEnvironment, process.env));

await createDatabaseIfMissing(databaseUrl).catch(exitWithDatabaseAdvice);
const db = openDatabase(databaseUrl, logger);
await migrateDatabase(db);
await publishSampleCatalogue(db);
await seedLoginWithHistory(db, clock());

const parts = { db, mailer, clock, logger, trustedProviders };
await startDevServer(parts, Number(apiPort)).catch((error: Error) => {
  console.error(`The API cannot start (${error.message}). Set PORT to a free port.`);
  process.exit(1);
});

console.log(`
Keva is starting.
  Browser preview  http://localhost:${expoPort}
  API              http://localhost:${apiPort}

Test logins. Continue with email, and the code is printed here.
  ${NEW_LOGIN}      starts at onboarding, as any other address does
  ${LOGIN_WITH_HISTORY}  has weeks of history, a streak and a recap
Continue with Google opens ${LOGIN_WITH_HISTORY} too, and Apple a learner of its own.
`);

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const expo = spawn(process.execPath, [expoCli, 'start', '--port', expoPort], {
  cwd: import.meta.dirname,
  stdio: 'inherit',
  // Offline, Expo asks its own servers for nothing.
  env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
});
process.on('SIGTERM', () => expo.kill());

const [exitCode] = await once(expo, 'exit');
process.exit(exitCode);
