import { devDatabaseUrl } from '@keva/dev/server/database';
import { startDevServer } from '@keva/dev/server/devServer';
import { publishSampleCatalogue, sampleCatalogue } from '@keva/dev/server/sampleCatalogue';
import { signIn } from '@keva/server/testing/learner';
import { createScratchDatabase } from '@keva/server/testing/scratchDatabase';
import { pino } from 'pino';
import supertest from 'supertest';
import { ADDRESS } from './Phone';

export const clipTitled = (title) => sampleCatalogue.clips.find((clip) => clip.title === title);

/** The dev server on a database of its own, with a mailbox and a clock that tests can set. */
export async function startBackend() {
  const { db, drop } = await createScratchDatabase(devDatabaseUrl());
  await publishSampleCatalogue(db);

  let clockOffsetMs = 0;
  const mailbox = new Map();
  const parts = {
    db,
    mailer: { sendCode: async (address, code) => mailbox.set(address, code) },
    trustedProviders: {},
    clock: () => new Date(Date.now() + clockOffsetMs),
    logger: pino({ level: 'error' }),
  };
  let server = await startDevServer(parts, 0);
  const { port } = server;

  const backend = {
    db,
    port,
    url: `http://localhost:${port}`,
    mailbox,
    get now() {
      return parts.clock();
    },
    setTime: (timestamp) => (clockOffsetMs = Date.parse(timestamp) - Date.now()),
    request: () => supertest(backend.url),
    query: async (text, values) => (await db.$client.query(text, values)).rows,

    /** An onboarded account, and the API calls of another device that is signed in to it. */
    async addLearner(goal = 10) {
      const device = await signIn(backend, { address: ADDRESS });
      await device.setGoal(goal);
      return device;
    },
    async goDown() {
      await server?.stop(0);
      server = null;
    },
    async comeBack() {
      server = await startDevServer(parts, port);
    },
    async stop() {
      // Requests that are cut short here are no fault of the server's.
      parts.logger.level = 'silent';
      await backend.goDown();
      await drop();
    },
  };
  return backend;
}
