import { RuleError } from '@arrival-card/core';
import { create } from 'axios';
import { setConnection, setServerTime } from './connection.js';

export const API_ROOT = '/operator';
const TIMEOUT = 15_000;
const UPLOAD_TIMEOUT = 120_000;

const http = create({ baseURL: API_ROOT, timeout: TIMEOUT });

function onAnswer({ headers, data }) {
  setServerTime(Number(headers['x-server-time']));
  setConnection({ offline: false, signedOut: false });
  return data;
}

function onFailure({ response }) {
  const error = response?.data?.error;
  // A proxy's own error page has no `error`, and means the same to an operator as no answer.
  setConnection({ offline: !error?.code, ...(response?.status === 401 && { signedOut: true }) });
  if (!error?.code) {
    throw new RuleError(
      'offline',
      'The server did not answer. Check the connection and try again.',
      {
        status: 503,
      },
    );
  }
  throw new RuleError(error.code, error.message, { status: response.status, fields: error.fields });
}

http.interceptors.response.use(onAnswer, onFailure);

export const get = (path, params) => http.get(path, { params });

export const post = (path, body = {}) => http.post(path, body);

export const upload = (path, fields) => http.postForm(path, fields, { timeout: UPLOAD_TIMEOUT });
