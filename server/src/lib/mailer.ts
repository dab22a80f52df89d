import { CODE_LIFETIME_MINUTES } from '@keva/core';
import { createTransport } from 'nodemailer';

// Shorter than the app's own time-out, so that the learner hears why no code came.
const SMTP_TIMEOUT_MS = 8000;

export interface Mailer {
  sendCode(address: string, code: string): Promise<void>;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendCode(address, code) {
      await transport.sendMail({
        from,
        to: address,
        subject: `${code} is your Keva code`,
        text: [
          `Your Keva sign-in code is ${code}.`,
          `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
    },
  };
}
