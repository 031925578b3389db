import { i18n } from '../config/i18n.js';
import { showToast } from '../store/toast.js';

/** `code` is the server's error code, or 'offline' when the server did not answer. */
export class ApiError extends Error {
  constructor({ code, message = code, status, fields, retryAfter }) {
    super(message);
    Object.assign(this, { code, status, fields, retryAfter });
  }
}

const SIGNED_OUT_MEANWHILE = 'signed_out_meanwhile';

/** Ends work whose owner has left. It is nobody else's business, so it is never shown. */
export const signedOutMeanwhile = () => new ApiError({ code: SIGNED_OUT_MEANWHILE });

/** For `catch`: gives a failure of the device's storage a code that can be put into words. */
export const throwStorageFailure = ({ message }) => {
  throw new ApiError({ code: 'device_storage', message });
};

const describeWait = seconds =>
  seconds < 90
    ? i18n.t('common.seconds', { count: seconds })
    : i18n.t('common.minutes', { count: Math.ceil(seconds / 60) });

/** Any error, in words for the user. */
export const describeError = ({ code, retryAfter }) =>
  i18n.t([`errors.${code}`, 'errors.server_error'], {
    wait: retryAfter && describeWait(retryAfter),
  });

export const showError = error => {
  if (error.code !== SIGNED_OUT_MEANWHILE) showToast(describeError(error), { tone: 'danger' });
};

const reportAs = code => cause => {
  console.warn(code, cause);
  showError({ code });
};

export const reportStorageFailure = reportAs('device_storage');
export const reportAlertFailure = reportAs('device_alerts');

/** A field's problem code, such as 'too_long:80', in words for the user. */
export const describeProblem = problem => {
  const [code, limit] = problem.split(':');
  return i18n.t([`problems.${code}`, 'problems.invalid'], { limit });
};
