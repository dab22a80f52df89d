import {
  createLocalJWKSet,
  createRemoteJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listen } from '../lib/listen';
import { signIn } from '../testing/learner';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };

const providerKey = await generateKeyPair('RS256');
const strangersKey = await generateKeyPair('RS256');
const TRUST = {
  keys: createLocalJWKSet({ keys: [{ ...(await exportJWK(providerKey.publicKey)), kid: 'one' }] }),
  clientIds: ['app.keva'],
};

const claimsFor = (provider, changes) => ({
  iss: ISSUERS[provider],
  aud: 'app.keva',
  sub: 'subject',
  exp: server.now.getTime() / 1000 + 600,
  ...changes,
});

function tokenOf(provider, changes, { key = providerKey, kid = 'one' } = {}) {
  return new SignJWT(claimsFor(provider, changes))
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(key.privateKey);
}

function present(provider, identityToken, { trust = TRUST, displayName } = {}) {
  return supertest(server.appWith({ trustedProviders: { [provider]: trust } }))
    .post(`/auth/${provider}`)
    .send({ identityToken, displayName, timezone: 'UTC' });
}

async function learnerIdOf(provider, claims, options) {
  return (await present(provider, await tokenOf(provider, claims), options).expect(200)).body
    .learnerId;
}

describe.each(['apple', 'google'])('signing in with %s', (provider) => {
  it('opens the same account for the same subject, whatever its address', async () => {
    const learnerId = await learnerIdOf(provider, { email: 'old@gmail.com', email_verified: true });

    expect(await learnerIdOf(provider, { email: 'new@gmail.com', email_verified: true })).toBe(
      learnerId,
    );
  });

  it('makes one account of two first sign-ins at once', async () => {
    const [first, second] = await Promise.all([learnerIdOf(provider), learnerIdOf(provider)]);

    expect(first).toBe(second);
  });

  it.each([
    ['a stranger’s signature', () => tokenOf(provider, {}, { key: strangersKey })],
    ['an unknown key', () => tokenOf(provider, {}, { key: strangersKey, kid: 'two' })],
    ['no signature', () => new UnsecuredJWT(claimsFor(provider)).encode()],
    ['another issuer', () => tokenOf(provider, { iss: 'https://issuer.example' })],
    ['another app’s audience', () => tokenOf(provider, { aud: 'app.other' })],
    ['an expiry in the past', () => tokenOf(provider, { exp: server.now.getTime() / 1000 - 1 })],
    ['no expiry', () => tokenOf(provider, { exp: undefined })],
    ['no subject', () => tokenOf(provider, { sub: undefined })],
    ['nothing but nonsense', () => 'not.a.token'],
  ])('refuses a token with %s', async (_fault, makeToken) => {
    expect((await present(provider, await makeToken())).status).toBe(401);
  });

  it('is refused when the operator has not set it up', async () => {
    expect((await present(provider, await tokenOf(provider), { trust: null })).status).toBe(403);
  });

  it('asks for a retry when the provider’s keys cannot be fetched', async () => {
    const failing = await listen((_request, response) => response.writeHead(502).end(), 0);
    onTestFinished(() => failing.stop(0));
    const keys = createRemoteJWKSet(new URL(`http://localhost:${failing.port}`));

    const reply = await present(provider, await tokenOf(provider), { trust: { ...TRUST, keys } });

    expect(reply.status).toBe(503);
  });
});

it('takes Google’s issuer without its scheme too', async () => {
  const reply = await present('google', await tokenOf('google', { iss: 'accounts.google.com' }));

  expect(reply.status).toBe(200);
});

it('keeps the two providers’ subjects apart', async () => {
  expect(await learnerIdOf('apple')).not.toBe(await learnerIdOf('google'));
});

it('keeps the name that Apple gives only once', async () => {
  await learnerIdOf('apple', {}, { displayName: 'Miriam Levi' });

  await learnerIdOf('apple');

  expect(await server.query('SELECT display_name FROM users')).toEqual([
    { display_name: 'Miriam Levi' },
  ]);
});

it.each([
  ['apple', { email: 'Name@Example.com', email_verified: true }],
  ['apple', { email: 'name@example.com', email_verified: 'true' }],
  ['google', { email: 'name@gmail.com', email_verified: true }],
  ['google', { email: 'name@example.com', email_verified: true, hd: 'example.com' }],
])('joins the account whose address %s vouches for: %j', async (provider, claims) => {
  const phone = await signIn(server, { address: claims.email.toLowerCase() });

  expect(await learnerIdOf(provider, claims)).toBe(phone.id);
});

it.each([
  ['apple', { email_verified: 'false' }],
  ['google', { email_verified: false, hd: 'example.com' }],
  ['google', { email_verified: true }],
])(
  'neither joins by nor stores an address that %s does not vouch for: %j',
  async (provider, claims) => {
    await signIn(server, { address: 'name@example.com' });

    const learnerId = await learnerIdOf(provider, { email: 'name@example.com', ...claims });

    expect(await server.query('SELECT email FROM users WHERE id = $1', [learnerId])).toEqual([
      { email: null },
    ]);
  },
);
