// The guards that hold across the whole API.
import { beforeEach, describe, expect, it } from 'vitest';
import { addFullAccount } from './testing/fullAccount';
import { phoneOf, signIn } from './testing/learner';
import { useTestServer } from './testing/testServer';

const server = useTestServer();
const [TODAY, NOW] = ['2027-01-17', '2027-01-17T12:00:00Z'];
const DEVICE = { today: TODAY, timezone: 'UTC' };
const NONSENSE = [
  '',
  '\0',
  '\ud800',
  "' OR 1=1",
  '2027-02-30',
  '0000-01-01',
  '0000-01-01T00:00:00+14:00',
  '9999-12-31T23:59:59-12:00',
  'Mars/Olympus',
  -1,
  1e99,
  null,
  [[]],
  { a: 1 },
];
let owner;

beforeEach(async () => {
  owner = await addFullAccount(server);
});

/** A well-formed call to every signed-in route, about the owner's own things. */
function everyCall({ phone, rabbiId, clipId, collectionId }) {
  const collection = `/collections/${collectionId}`;
  return [
    { method: 'get', path: '/sync', query: DEVICE },
    { method: 'get', path: '/feed', query: { mode: 'topic', topic: 'Emunah', cursor: '' } },
    { method: 'get', path: '/search', query: { q: 'emunah', tab: 'transcripts' } },
    { method: 'get', path: '/rabbis', query: { cursor: '' } },
    { method: 'get', path: `/rabbis/${rabbiId}` },
    { method: 'get', path: `/rabbis/${rabbiId}/clips`, query: { cursor: '' } },
    { method: 'get', path: `/clips/${clipId}` },
    { method: 'get', path: `/clips/${clipId}/media` },
    { method: 'get', path: `/clips/${clipId}/transcript` },
    { method: 'post', path: '/clips/lookup', body: { clipIds: [clipId] } },
    {
      method: 'post',
      path: '/watch-events',
      query: DEVICE,
      body: { events: [phone.event(clipId)] },
    },
    {
      method: 'put',
      path: '/goal',
      query: DEVICE,
      body: { dailyGoalMinutes: 20, localDate: TODAY, changedAt: NOW },
    },
    { method: 'put', path: `/follows/${rabbiId}`, body: { createdAt: NOW } },
    { method: 'put', path: `/saves/${clipId}`, body: { savedAt: NOW } },
    { method: 'put', path: `/saves/${clipId}/offline`, body: { offlineRequested: true } },
    { method: 'put', path: collection, body: { name: 'Mine', createdAt: NOW } },
    { method: 'patch', path: collection, body: { name: 'Mine', updatedAt: NOW } },
    { method: 'put', path: `${collection}/order`, body: { clipIds: [clipId], reorderedAt: NOW } },
    { method: 'put', path: `${collection}/clips/${clipId}` },
    { method: 'delete', path: `${collection}/clips/${clipId}` },
    { method: 'delete', path: collection },
    { method: 'delete', path: `/saves/${clipId}`, query: { savedAt: NOW } },
    { method: 'delete', path: `/follows/${rabbiId}`, query: { createdAt: NOW } },
  ];
}

const SIGN_IN_CALLS = [
  { method: 'post', path: '/auth/email/start', body: { address: 'name@example.com' } },
  {
    method: 'post',
    path: '/auth/email/verify',
    body: { address: 'name@example.com', code: '123456', timezone: 'UTC' },
  },
  {
    method: 'post',
    path: '/auth/apple',
    body: { identityToken: 'a.b.c', displayName: 'Miriam', timezone: 'UTC' },
  },
];

/** The call again and again, with nonsense in one of its fields each time. */
function spoiled(call, part) {
  return Object.keys(call[part] ?? {}).flatMap((field) =>
    NONSENSE.map((value) => ({ ...call, [part]: { ...call[part], [field]: value } })),
  );
}

async function send(phone, calls) {
  const answered = [];
  for (const call of calls) {
    const { status } = await phone[call.method](
      `${call.path}?${new URLSearchParams(call.query)}`,
      call.body,
    );
    answered.push({ ...call, status });
  }
  return answered;
}

it('accepts every one of the well-formed calls', async () => {
  const answered = await send(owner.phone, everyCall(owner));

  expect(answered.filter(({ status }) => status >= 300)).toEqual([]);
});

it('refuses every call that has no valid token', async () => {
  const answered = await send(phoneOf(server, { token: 'made-up' }), everyCall(owner));

  expect(answered.filter(({ status }) => status !== 401)).toEqual([]);
});

describe('another learner', () => {
  it('sees nothing of the owner’s', async () => {
    const snapshot = await (await signIn(server)).sync();

    expect(snapshot).toMatchObject({
      follows: [],
      saves: [],
      collections: [],
      dayTotals: [],
      goalChanges: [],
      recap: null,
    });
  });

  it('changes nothing of the owner’s, even knowing their ids', async () => {
    const before = await owner.phone.sync();

    await send(await signIn(server), everyCall(owner));

    expect(await owner.phone.sync()).toEqual(before);
  });
});

describe('a malformed request', () => {
  it.each(['query', 'body'])('causes no server error with nonsense in its %s', async (part) => {
    const calls = [...everyCall(owner), ...SIGN_IN_CALLS].flatMap((call) => spoiled(call, part));

    const answered = await send(owner.phone, calls);

    expect(answered.filter(({ status }) => status >= 500)).toEqual([]);
  });

  it('causes no server error with nonsense in a watch event', async () => {
    const events = spoiled({ event: owner.phone.event(owner.clipId) }, 'event').map(
      ({ event }) => event,
    );

    const answered = await send(
      owner.phone,
      events.map((event) => ({ method: 'post', path: '/watch-events', body: { events: [event] } })),
    );

    expect(answered.filter(({ status }) => status !== 200)).toEqual([]);
  });

  it.each(['1', '%00', '%zz'])('is refused with %s for an id', async (id) => {
    const ANY_ID = /[0-9a-f-]{36}/;
    const calls = everyCall(owner).filter(({ path }) => ANY_ID.test(path));

    const answered = await send(
      owner.phone,
      calls.map((call) => ({ ...call, path: call.path.replace(ANY_ID, id) })),
    );

    expect(answered.filter(({ status }) => status !== 400)).toEqual([]);
  });

  it('is told when its JSON is broken', async () => {
    const { body } = await owner.phone.put('/goal').type('json').send('{"daily').expect(400);

    expect(body.error.message).toContain('JSON is malformed');
  });

  it('is told the limit when its body is too large', async () => {
    const { body } = await owner.phone.put('/goal', { padding: 'x'.repeat(2_000_000) }).expect(413);

    expect(body.error.message).toContain('at most 1 MB');
  });
});
