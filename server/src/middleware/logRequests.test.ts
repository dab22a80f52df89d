import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { signIn } from '../testing/learner';
import { addClip } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const ADDRESS = 'private@example.com';

/** Without the time and the process id, in which any six digits may turn up. */
const logged = () => server.logLines.join('').replace(/"(time|pid)":\d+/g, '');

it('logs a sign-in without its address, code or token', async () => {
  const phone = await signIn(server, { address: ADDRESS });
  await phone.sync();

  expect(logged()).toContain('/auth/email/verify');
  expect(
    [ADDRESS, server.mailbox.get(ADDRESS), phone.token].filter((secret) =>
      logged().includes(secret),
    ),
  ).toEqual([]);
});

it('logs a media request without its clip or signature', async () => {
  const clipId = await addClip(server);
  const url = new URL((await (await signIn(server)).get(`/clips/${clipId}/media`)).body.videoUrl);

  await server.request().get(url.pathname + url.search);

  expect(logged()).toContain('/media/:clipId/:file');
  expect(
    [clipId, url.searchParams.get('signature')].filter((secret) => logged().includes(secret)),
  ).toEqual([]);
});

it('logs a search that fails without its text', async () => {
  const phone = await signIn(server);
  await server.query('ALTER TABLE term_spellings RENAME TO mislaid');
  onTestFinished(() => server.query('ALTER TABLE mislaid RENAME TO term_spellings'));

  await phone.get('/search?tab=transcripts&q=grief').expect(500);

  expect(logged()).toContain('request failed');
  expect(logged()).not.toContain('grief');
});

it('logs a refused email without its address', async () => {
  const mailer = { sendCode: (address) => Promise.reject(new Error(`550 ${address} is unknown`)) };

  await supertest(server.appWith({ mailer })).post('/auth/email/start').send({ address: ADDRESS });

  expect(logged()).toContain('mail failed');
  expect(logged()).not.toContain(ADDRESS);
});
