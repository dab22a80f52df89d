import { once } from 'node:events';
import { resolve } from 'node:path';
import { pino } from 'pino';
import { createApp } from './app';
import { openDatabase } from './config/database';
import { readEnvironment, serverEnvironment } from './config/environment';
import { trustProviders } from './config/identityProviders';
import { rootCause } from './lib/faults';
import { listen } from './lib/listen';
import { createSmtpMailer } from './lib/mailer';

async function serve(): Promise<void> {
  const environment = readEnvironment(serverEnvironment, process.env);
  const logger = pino();
  const db = openDatabase(environment.DATABASE_URL, logger);
  const app = createApp({
    db,
    logger,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    trustedProviders: trustProviders(environment),
    clock: () => new Date(),
    mediaDir: resolve(environment.MEDIA_DIR),
    signingSecret: environment.SIGNING_SECRET,
    trustedProxies: environment.TRUST_PROXY,
  });

  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = await listen(app, environment.PORT);
  logger.info({ port: server.port }, 'listening');

  await stopSignal;
  await server.stop();
  await db.$client.end();
  logger.info('stopped');
}

try {
  await serve();
} catch (error) {
  console.error(`Keva cannot start: ${rootCause(error).message}`);
  process.exit(1);
}
