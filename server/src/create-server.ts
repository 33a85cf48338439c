import express, { type Express } from 'express';
import helmet from 'helmet';
import { logRequests } from './log';
import type { ServerParts } from './parts/server-parts';
import { contractRouter } from './routes/contract-router';
import { answerWithRefusal, refuseUnknownPath } from './routes/refusals';
import { sharePageRouter } from './routes/share-page-router';
import { webRouter } from './routes/web-router';

const safeHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      imgSrc: "'self'",
      fontSrc: "'self'",
      styleSrc: "'unsafe-inline'",
      baseUri: "'none'",
      formAction: "'none'",
    },
  },
  // Link previews and recipe managers show a shared recipe's image on their own pages.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});

export function createServer(parts: ServerParts): Express {
  const server = express();
  server.set('trust proxy', parts.trustedProxies);
  server.set('etag', false);
  server.use(logRequests(parts.log), safeHeaders);
  server.use(contractRouter(parts), webRouter(parts), sharePageRouter(parts));
  server.use(refuseUnknownPath, answerWithRefusal(parts.log));
  return server;
}
