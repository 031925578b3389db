import { conflict } from '../http/errors.js';
import { confirmOwner, notConfirmed } from './confirmOwner.js';
import { issueRecoveryCodes, newAuthenticator, spendSecondStep } from './secondStep.js';
import { alertOwner } from './securityAlerts.js';
import { signOutDevices } from './signOutDevices.js';
import {
  confirmAuthenticator,
  deleteAuthenticator,
  findAuthenticator,
  lockAuthenticator,
  proposeAuthenticator,
} from './twoStepQueries.js';

const changedMeanwhile = () =>
  conflict('two_step_changed', 'Two-step sign-in is not in the state that this needs.');

/** Changes nothing about signing in until `turnOnTwoStep` has seen the authenticator work. */
export const setUpTwoStep = async (services, account, proof) => {
  await confirmOwner(services, account, proof);
  const authenticator = newAuthenticator(account.email);
  const sealedSecret = services.sealer.seal(authenticator.secret);
  if (!(await proposeAuthenticator(services.db, account.id, sealedSecret)))
    throw changedMeanwhile();
  return authenticator;
};

export const turnOnTwoStep = async (services, account, code) => {
  const authenticator = await findAuthenticator(services.db, account.id);
  if (!authenticator || authenticator.confirmed) throw changedMeanwhile();
  if (!(await spendSecondStep(services, authenticator, code))) {
    throw notConfirmed({ code: 'wrong_two_step_code' });
  }
  return services.db.transaction(async tx => {
    if (!(await confirmAuthenticator(tx, authenticator))) throw changedMeanwhile();
    await signOutDevices(services, tx, account.id, { except: account.deviceId });
    await alertOwner(services, tx, account, 'twoStepOn');
    return issueRecoveryCodes(services, tx, account.id);
  });
};

export const turnOffTwoStep = async (services, account, proof) => {
  await confirmOwner(services, account, proof);
  await services.db.transaction(async tx => {
    if (!(await deleteAuthenticator(tx, account.id))) throw changedMeanwhile();
    await alertOwner(services, tx, account, 'twoStepOff');
  });
};

export const renewRecoveryCodes = async (services, account, proof) => {
  await confirmOwner(services, account, proof);
  return services.db.transaction(async tx => {
    if (!(await lockAuthenticator(tx, account.id))) throw changedMeanwhile();
    return issueRecoveryCodes(services, tx, account.id);
  });
};
