import { RuleError } from '#core';
import { isOutage } from '../db/index.js';
import { english } from '../translations.js';

export const MAX_JSON_BYTES = 64 * 1024;

export const unauthorized = (message) => new RuleError('unauthorized', message, { status: 401 });

export const tooLarge = (message) => new RuleError('too_large', message, { status: 413 });

export const idConflict = (what) =>
  new RuleError('id_conflict', `Another ${what} already has this id.`);

export const unreadable = (message) => new RuleError('unreadable', message, { status: 400 });

/** For a log. JSON's own errors quote the text around the fault, which may be a passport's. */
export const describeError = (error) =>
  error instanceof SyntaxError
    ? error.stack.replace(error.message, 'unreadable text')
    : (error?.stack ?? String(error));

function asRefusal(error) {
  if (error instanceof RuleError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge(`A request takes at most ${MAX_JSON_BYTES / 1024} KB of JSON.`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const status = [403, 404, 412, 416].includes(error.statusCode) ? error.statusCode : 400;
    return Object.assign(unreadable(`The request cannot be read: ${error.message}`), { status });
  }
  return isOutage(error)
    ? new RuleError('unavailable', 'The database is not available. Try again.', { status: 503 })
    : new RuleError('unknown', english('errors.unknown'), { status: 500 });
}

const withMessages = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([path, { code, params }]) => [
      path,
      { code, params, message: english([`fieldErrors.${code}`, 'fieldErrors.invalid'], params) },
    ]),
  );

export const errorHandler = (log) => (error, request, reply) => {
  const refusal = asRefusal(error);
  const { status, code, message, params, fields } = refusal;
  if (status >= 500 && refusal !== error) {
    // The route's pattern, never its address: a search's query holds names and passport numbers.
    log(`${request.method} ${request.routeOptions.url} failed: ${describeError(error)}`);
  }
  reply
    .code(status)
    .type('application/json')
    .send({ error: { code, message, params, fields: fields && withMessages(fields) } });
};
