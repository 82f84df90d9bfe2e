import { operatorView, toIso } from '#core';
import { deviceLanguage } from '../devices/language.js';
import { contextOf, saveIfChanged, withApplication } from './store.js';

export const recordAction = (trx, record, action, { now, operator }) =>
  trx
    .insertInto('actions')
    .values({ application: record.serial, at: now, operatorEmail: operator.email, action })
    .execute();

/** The application as the console shows it, with who did what. */
export async function detailView(services, record) {
  const { db } = services;
  const actions = await db
    .selectFrom('actions')
    .select(['at', 'operatorEmail', 'action'])
    .where('application', '=', record.serial)
    .orderBy('serial')
    .execute();
  return {
    ...operatorView(record.application, contextOf(services)),
    locale: await deviceLanguage(db, record.device),
    actions: actions.map((action) => ({ ...action, at: toIso(action.at) })),
  };
}

// Claiming again only keeps a hold alive.
const isKeepAlive = (action, { application }, { operator }) =>
  action === 'claim' && application.hold?.operatorId === operator.id;

/** Applies `rule(application, context, trx, record)` for an operator, and notes that they did. */
export async function operate(services, target, action, rule) {
  const saved = await withApplication(services, target, async (trx, record, context) => {
    const application = await rule(record.application, context, trx, record);
    if (application !== record.application && !isKeepAlive(action, record, context)) {
      await recordAction(trx, record, action, context);
    }
    return saveIfChanged(trx, record, application, context);
  });
  return detailView(services, saved);
}
