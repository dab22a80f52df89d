import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createApp } from '../app';
import { createScratchDatabase } from './scratchDatabase';

export const VIDEO_BYTES = '0123456789';

/** Each test starts at noon UTC on this Sunday. */
const START = '2027-01-10T12:00:00Z';

/** The real app on a database of its own, emptied before each test, with a clock that tests set. */
export function useTestServer() {
  const server = {
    now: new Date(START),
    mailbox: new Map(),
    logLines: [],
    setTime: (timestamp) => (server.now = new Date(timestamp)),
    request: () => supertest(server.app),
    query: async (text, values) => (await server.database.db.$client.query(text, values)).rows,
    /** Another server process on the same database. */
    appWith: (overrides) => createApp({ ...server.parts, ...overrides }),
  };

  beforeAll(async () => {
    server.database = await createScratchDatabase(process.env.DATABASE_URL);
    server.parts = {
      db: server.database.db,
      mailer: { sendCode: async (address, code) => server.mailbox.set(address, code) },
      trustedProviders: {},
      clock: () => server.now,
      logger: pino({}, { write: (line) => server.logLines.push(line) }),
      mediaDir: await createMediaDir(),
      signingSecret: 'a secret for tests, and for nothing else',
      trustedProxies: 0,
    };
    server.app = createApp(server.parts);
  });

  beforeEach(async () => {
    server.setTime(START);
    server.mailbox.clear();
    server.logLines.length = 0;
    const tables = ['users', 'clips', 'rabbis', 'topics', 'email_codes', 'rate_limits'];
    await server.query(tables.map((table) => `DELETE FROM ${table}`).join(';'));
  });

  afterAll(async () => {
    await server.database.drop();
    await rm(server.parts.mediaDir, { recursive: true });
  });

  return server;
}

async function createMediaDir() {
  const mediaDir = await mkdtemp(join(tmpdir(), 'keva-media-'));
  await writeFile(join(mediaDir, 'clip.mp4'), VIDEO_BYTES);
  await writeFile(join(mediaDir, 'picture.jpg'), 'picture');
  return mediaDir;
}
