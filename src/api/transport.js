import { SECOND } from '@alento/domain/time.js';
import axios from 'axios';
import { i18n } from '../config/i18n.js';
import { ports } from '../ports/index.js';
import { learnServerTime } from '../store/clock.js';
import { useConnection } from '../store/connection.js';
import { ApiError } from './errors.js';

const PROXY_CANNOT_REACH_SERVER = [502, 503, 504];

// The refusal of a download arrives as bytes, and a proxy's has no body of ours.
const CODES_BY_STATUS = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'rate_limited',
};

const http = axios.create({
  timeout: 15 * SECOND,
  validateStatus: null,
  // specialty=a&specialty=b
  paramsSerializer: { indexes: null },
});

/** The full address of a path that the server gave, such as a photo's. */
export const serverAddress = path => ports.serverUrl + path;
export const socketAddress = path => serverAddress(path).replace(/^http/, 'ws');

const setOffline = offline => {
  if (useConnection.getState().offline !== offline) useConnection.setState({ offline });
};

const goOffline = () => {
  setOffline(true);
  return new ApiError({ code: 'offline' });
};

/** One request, with no token. Takes axios's options, and `answer`, a schema for the body. */
export const send = async ({ answer, headers, ...request }) => {
  const askedAt = Date.now();
  const response = await http
    .request({
      ...request,
      baseURL: ports.serverUrl,
      headers: { 'Accept-Language': i18n.language, ...headers },
    })
    .catch(error => {
      throw axios.isCancel(error) || !axios.isAxiosError(error) ? error : goOffline();
    });
  const { status, data } = response;
  if (PROXY_CANNOT_REACH_SERVER.includes(status) && !data?.error?.code) throw goOffline();
  setOffline(false);
  learnServerTime(response.headers.date, askedAt);

  if (status >= 400) {
    const retryAfter = Number(response.headers['retry-after']) || undefined;
    throw new ApiError({
      code: CODES_BY_STATUS[status] ?? 'server_error',
      ...data?.error,
      status,
      retryAfter,
    });
  }
  return answer ? answer.parse(data) : data;
};
