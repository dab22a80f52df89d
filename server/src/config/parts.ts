import type { Logger } from 'pino';
import type { Mailer } from '../lib/mailer';
import type { Database } from './database';
import type { TrustedProviders } from './identityProviders';

/** All that the app is built from. An entry point makes these and hands them in. */
export interface Parts {
  db: Database;
  mailer: Mailer;
  trustedProviders: TrustedProviders;
  clock: () => Date;
  logger: Logger;
  mediaDir: string;
  signingSecret: string;
  /** How many proxies stand between a client and this server. */
  trustedProxies: number;
}
