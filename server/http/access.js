// Every route starts with one of these rules.
import { ROLES } from '@alento/domain/vocabulary.js';
import { identifyCaller } from '../auth/identifyCaller.js';
import { promising } from './contract.js';
import { forbidden } from './errors.js';

const identify = async req => {
  const token = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  Object.assign(req, await identifyCaller(req.app.locals.services, token));
};

export const anyone = promising({ access: 'anyone' }, (req, res, next) => next());

/** Sets `req.account` and `req.user`, which is null until the profile is set up. */
export const signedIn = promising({ access: 'signedIn' }, async (req, res, next) => {
  await identify(req);
  next();
});

export const only = (...roles) =>
  promising({ access: roles }, async (req, res, next) => {
    await identify(req);
    if (!roles.includes(req.user?.role)) throw forbidden();
    next();
  });

export const anyRole = only(...ROLES);
