/**
 * A refusal that names its cause. The app translates it by `code` and `params`; `fields` maps the
 * path of each bad value to its own `{ code, params }`.
 */
export class RuleError extends Error {
  constructor(code, message, { status = 409, params, fields } = {}) {
    super(message);
    Object.assign(this, { name: 'RuleError', code, status, params, fields });
  }
}

export function invalid(fields) {
  const causes = Object.entries(fields).map(([path, { code }]) => `${path || 'body'} (${code})`);
  return new RuleError('invalid', `These values are not valid: ${causes.join(', ')}.`, {
    status: 422,
    fields,
  });
}

export function notFound(what) {
  return new RuleError('not_found', `There is no such ${what}.`, { status: 404 });
}
