// A record is an application's row, with core's document parsed as `application`.
import { notFound } from '#core';
import { locking, prepared } from '../db/queries.js';
import { knownId } from '../http/input.js';

export function toRecord({ document, ...row }) {
  row.application = JSON.parse(document);
  return row;
}

export const allApplications = (db) => db.selectFrom('applications').selectAll('applications');

const byId = (db, given) => allApplications(db).where('id', '=', given.id);
export const rowsById = prepared(byId);
export const lockedRowsById = prepared((db, given) => locking(db, byId(db, given)));

/** A request's application, as `findRecord` and `lockRecord` take it. */
export const targetOf = ({ params, device, operator }) => ({
  id: knownId(params.id, 'application'),
  device,
  operator,
});

/** A traveller reaches only their own applications, and an operator only those paid for. */
export function reachable([row], { device, operator }) {
  if (!row || (device && row.device !== device) || (operator && !row.paid)) {
    throw notFound('application');
  }
  return toRecord(row);
}

export const findRecord = async (db, target) => reachable(await rowsById(db, target), target);

export const lockRecord = async (trx, target) =>
  reachable(await lockedRowsById(trx, target), target);
