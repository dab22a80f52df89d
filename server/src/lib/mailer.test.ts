import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './mailer';

async function startSmtpServer() {
  const inbox = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.push({ from: envelope.mailFrom.address, to, message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  return { inbox, url: `smtp://127.0.0.1:${smtp.server.address().port}` };
}

it('delivers the code over SMTP', async () => {
  const { inbox, url } = await startSmtpServer();

  await createSmtpMailer(url, 'Keva <hello@keva.example>').sendCode('name@example.com', '481902');

  expect(inbox).toEqual([
    {
      from: 'hello@keva.example',
      to: ['name@example.com'],
      message: expect.stringContaining('Your Keva sign-in code is 481902.'),
    },
  ]);
});
