import { tmpdir } from 'node:os';
import { expect, it } from 'vitest';
import { readEnvironment, serverEnvironment } from './environment';

const COMPLETE = {
  DATABASE_URL: 'postgres://db.example/keva',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@keva.example',
  MEDIA_DIR: tmpdir(),
  SIGNING_SECRET: 's'.repeat(32),
};

it('names every missing setting in one message', () => {
  expect(() => readEnvironment(serverEnvironment, { MEDIA_DIR: tmpdir(), SMTP_URL: '' })).toThrow(
    'DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set; SIGNING_SECRET is not set.',
  );
});

it.each([
  ['SIGNING_SECRET', 'short', 'SIGNING_SECRET needs 32 characters or more.'],
  ['MEDIA_DIR', 'no/such/folder', 'MEDIA_DIR must be a folder that exists.'],
  ['PORT', 'http', 'PORT must be a port number.'],
])('says what is wrong with a bad %s', (name, value, message) => {
  expect(() => readEnvironment(serverEnvironment, { ...COMPLETE, [name]: value })).toThrow(message);
});
