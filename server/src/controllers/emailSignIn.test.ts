import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { CODES_PER_ADDRESS, CODES_PER_CLIENT } from '../models/rateLimits';
import { signIn } from '../testing/learner';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const ADDRESS = 'name@example.com';

function start(address = ADDRESS, app = server.app) {
  return supertest(app).post('/auth/email/start').send({ address });
}

function verify(code, address = ADDRESS) {
  return server.request().post('/auth/email/verify').send({ address, code, timezone: 'UTC' });
}

async function sentCode() {
  await start();
  return server.mailbox.get(ADDRESS);
}

function guessWrong(times) {
  const wrongCode = server.mailbox.get(ADDRESS) === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: times }, () => verify(wrongCode)));
}

describe('a code', () => {
  it('gives a token that opens the account', async () => {
    const phone = await signIn(server);

    expect((await phone.sync()).learner.email).toBe(ADDRESS);
  });

  it('opens the same account however the address is typed', async () => {
    const phone = await signIn(server);
    await start(' Name@Example.com ');

    const { body } = await verify(server.mailbox.get(ADDRESS), 'NAME@example.com');

    expect(body.learnerId).toBe(phone.id);
  });

  it('works once, even when sent twice at the same moment', async () => {
    const code = await sentCode();

    const replies = await Promise.all([verify(code), verify(code)]);

    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
  });

  it('stops working after ten minutes', async () => {
    const code = await sentCode();
    server.setTime('2027-01-10T12:10:00Z');

    expect((await verify(code)).body.error.code).toBe('code_expired');
  });

  it('says how many tries are left after a wrong guess', async () => {
    await start();

    const [reply] = await guessWrong(1);

    expect(reply.body.error.message).toBe('That code isn’t right. 2 tries left.');
  });

  it('gets three tries, however many guesses come in parallel', async () => {
    await start();

    const replies = await guessWrong(8);

    expect(replies.map(({ status }) => status).sort()).toEqual([
      400, 400, 400, 429, 429, 429, 429, 429,
    ]);
  });

  it('is refused even when right, once three guesses were wrong', async () => {
    const code = await sentCode();
    await guessWrong(3);

    expect((await verify(code)).status).toBe(429);
  });

  it('can be sent again straight after the lock', async () => {
    await start();
    await guessWrong(3);

    expect((await verify(await sentCode())).status).toBe(200);
  });

  it('is stored hashed', async () => {
    const code = await sentCode();

    const rows = await server.query('SELECT address_hash, code_hash FROM email_codes');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(code);
  });
});

describe('a token', () => {
  it('is stored hashed', async () => {
    const phone = await signIn(server);

    const [session] = await server.query('SELECT * FROM sessions');

    expect(JSON.stringify(session)).not.toContain(phone.token);
  });

  it('gets a 401 when it is unknown', async () => {
    const reply = await server.request().get('/sync').auth('made-up', { type: 'bearer' });

    expect(reply.status).toBe(401);
  });
});

describe('sending', () => {
  async function spendClientAllowance(app, forwardedFor) {
    for (let count = 0; count < CODES_PER_CLIENT; count += 1) {
      await start(`name${count}@example.com`, app).set('X-Forwarded-For', forwardedFor).expect(204);
    }
  }

  it('is limited for an address, across server processes', async () => {
    for (let count = 0; count < CODES_PER_ADDRESS; count += 1) await start().expect(204);

    const reply = await start(ADDRESS, server.appWith({}));

    expect(reply.body.error.code).toBe('rate_limited');
  });

  it('is limited for a client, whoever it claims to forward for', async () => {
    await spendClientAllowance(server.app, '203.0.113.1');

    expect((await start().set('X-Forwarded-For', '203.0.113.2')).status).toBe(429);
  });

  it('tells clients apart behind a configured proxy', async () => {
    const proxied = server.appWith({ trustedProxies: 1 });
    await spendClientAllowance(proxied, '203.0.113.1');

    const spent = await start(ADDRESS, proxied).set('X-Forwarded-For', '203.0.113.1');
    const other = await start(ADDRESS, proxied).set('X-Forwarded-For', '203.0.113.2');

    expect([spent.status, other.status]).toEqual([429, 204]);
  });

  it('costs the address nothing while the mail server is down', async () => {
    const broken = server.appWith({
      mailer: { sendCode: () => Promise.reject(new Error('down')) },
    });
    for (let count = 0; count < CODES_PER_ADDRESS; count += 1) {
      await start(ADDRESS, broken).expect(503);
    }

    expect((await start()).status).toBe(204);
  });
});
