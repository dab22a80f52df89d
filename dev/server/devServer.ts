import { createApp } from '@keva/server/app';
import type { Parts } from '@keva/server/config/parts';
import { listen, type Listening } from '@keva/server/lib/listen';
import cors from 'cors';
import express, { type RequestHandler } from 'express';
import onHeaders from 'on-headers';
import { SAMPLE_MEDIA_DIR } from './sampleCatalogue';
import { STAND_IN_TRUST, standInRoutes } from './standInProvider';

const DEV_SIGNING_SECRET = 'this secret signs only the sample catalogue';

type DevParts = Pick<Parts, 'db' | 'mailer' | 'clock' | 'logger' | 'trustedProviders'>;

/** The preview is on another port, from which helmet would let it load no video or picture. */
const shareMediaWithPreview: RequestHandler = (_request, response, next) => {
  onHeaders(response, () => response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin'));
  next();
};

/** The real app with the sample media, opened up to the browser preview. */
export function startDevServer(parts: DevParts, port: number): Promise<Listening> {
  const api = createApp({
    ...parts,
    trustedProviders: { ...STAND_IN_TRUST, ...parts.trustedProviders },
    mediaDir: SAMPLE_MEDIA_DIR,
    signingSecret: DEV_SIGNING_SECRET,
    trustedProxies: 0,
  });
  const app = express().use(cors({ maxAge: 600 }), shareMediaWithPreview);
  return listen(app.use(standInRoutes(parts.clock), api), port);
}
