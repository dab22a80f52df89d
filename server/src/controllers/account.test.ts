import { describe, expect, it } from 'vitest';
import { addFullAccount } from '../testing/fullAccount';
import { signIn } from '../testing/learner';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const CATALOGUE_TABLES = [
  'rabbis',
  'clips',
  'transcript_cues',
  'listings',
  'topics',
  'term_spellings',
];

/** Every table outside the catalogue, found by asking, so that a new one cannot be overlooked. */
async function learnerTables() {
  // The count of codes sent from a network address is not the learner's.
  await server.query(`DELETE FROM rate_limits WHERE key LIKE 'client:%'`);
  const tables = await server.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)`,
    [CATALOGUE_TABLES],
  );

  const sorted = { filled: [], empty: [] };
  for (const { tablename } of tables) {
    const rows = await server.query(`SELECT FROM ${tablename}`);
    sorted[rows.length > 0 ? 'filled' : 'empty'].push(tablename);
  }
  return sorted;
}

const statusesOf = (phones) =>
  Promise.all(phones.map(async (phone) => (await phone.get('/sync')).status));

it('ends only this phone’s token on signing out', async () => {
  const phones = [await signIn(server), await signIn(server)];

  await phones[0].delete('/auth/token');

  expect(await statusesOf(phones)).toEqual([401, 200]);
});

describe('deleting the account', () => {
  it('empties every table that held anything of the learner', async () => {
    const { phone } = await addFullAccount(server);
    expect((await learnerTables()).empty).toEqual([]);

    await phone.delete('/account');

    expect((await learnerTables()).filled).toEqual([]);
  });

  it('ends the tokens on all devices', async () => {
    const phones = [await signIn(server), await signIn(server)];

    await phones[0].delete('/account');

    expect(await statusesOf(phones)).toEqual([401, 401]);
  });

  it('leaves another learner’s data as it was', async () => {
    const other = (await addFullAccount(server)).phone;
    const before = await other.sync();

    await (await signIn(server)).delete('/account');

    expect(await other.sync()).toEqual(before);
  });
});
