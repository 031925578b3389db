import express from 'express';
import { features } from './features.js';
import { answerError } from './http/answerError.js';
import { browserApp } from './http/browserApp.js';
import { checkIdParameter } from './http/contract.js';
import { notFound } from './http/errors.js';
import { requestLog } from './http/requestLog.js';
import { securityHeaders } from './http/securityHeaders.js';

export const createRouter = services => {
  const router = express.Router().param('id', checkIdParameter);
  for (const feature of features) feature.routes?.(router, services);
  return router;
};

const apiHeaders = clock => (req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  // The app corrects a wrong device clock from this.
  res.setHeader('Date', clock.now().toUTCString());
  next();
};

export const createApp = (services, browserAppDirectory) => {
  const app = express().set('trust proxy', services.settings.trustProxy).disable('etag');
  app.locals.services = services;
  return app
    .use(securityHeaders(services.settings))
    .get('/', (req, res) => res.redirect('/app/'))
    .use('/app', browserApp(browserAppDirectory))
    .use(requestLog(services.log), apiHeaders(services.clock), createRouter(services))
    .use((req, res, next) => next(notFound()))
    .use(answerError(services.log));
};
