import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Parts } from './config/parts';
import { answerErrors, BODY_LIMIT, refuseUnknownPath } from './middleware/answerErrors';
import { logRequests } from './middleware/logRequests';
import { accountRoutes } from './routes/account';
import { catalogueRoutes } from './routes/catalogue';
import { learningRoutes } from './routes/learning';
import { libraryRoutes } from './routes/library';
import { openRoutes } from './routes/open';

export function createApp(parts: Parts): Express {
  const app = express();
  app.set('trust proxy', parts.trustedProxies);

  app.use(logRequests(parts), helmet(), compression(), express.json({ limit: BODY_LIMIT }));

  app.use(openRoutes(parts));
  app.use(accountRoutes(parts));
  app.use(catalogueRoutes(parts));
  app.use(learningRoutes(parts));
  app.use(libraryRoutes(parts));

  app.use(refuseUnknownPath, answerErrors(parts));
  return app;
}
