import { field, SPEEDS, toIso, travellerView } from '#core';
import { targetOf } from '../applications/records.js';
import { contextOf } from '../applications/store.js';
import { pageNewestFirst } from '../db/pages.js';
import { currency, knownId, PAGE, plainText, read } from '../http/input.js';
import { pay } from './capture.js';
import { confirmIntent, createIntent } from './intents.js';
import { quote } from './prices.js';

const { optional, oneOf } = field;
const ORDER = {
  arrivalDate: field.date,
  currency: optional(currency, 'USD'),
  speed: optional(oneOf(SPEEDS), 'standard'),
};
const SOURCE = { method: oneOf(['card', 'wallet']), token: plainText(/^[ -~]+$/) };
const PAYMENT = { paymentIntentId: field.id };
const LIST = { ...PAGE, applicationId: optional(field.id) };

export async function paymentRoutes(app, { services }) {
  const { prices, rules, gateway } = services;

  app.get('/quote', async ({ query }) => ({
    ...quote(prices, read(ORDER, query), contextOf(services)),
    rules,
    testGateway: gateway.isTest,
  }));

  app.post('/payment-intents', ({ device, body }) =>
    createIntent(services, device, read(ORDER, body)),
  );

  app.post('/payment-intents/:id/confirm', async ({ params, device, body }) => {
    const intent = { id: knownId(params.id, 'payment'), device };
    const authorised = await confirmIntent(services, intent, read(SOURCE, body));
    return { result: authorised ? 'success' : 'declined' };
  });

  app.post('/applications/:id/pay', async (request) => {
    const { paymentIntentId } = read(PAYMENT, request.body);
    const { application } = await pay(services, targetOf(request), paymentIntentId);
    return travellerView(application, services);
  });
}

export async function operatorPaymentRoutes(app, { services: { db } }) {
  app.get('/payments', ({ query }) => {
    const { after, applicationId } = read(LIST, query);
    const payments = db
      .selectFrom('payments')
      .innerJoin('applications', 'applications.id', 'applicationId')
      .select(['payments.serial', 'payments.id as paymentIntentId', 'applicationId', 'reference'])
      .select(['currency', 'exponent', 'capturedMinor', 'refundedMinor', 'test', 'createdAt'])
      .select('document')
      .where('status', '=', 'captured')
      .$if(Boolean(applicationId), (all) => all.where('applicationId', '=', applicationId));
    return pageNewestFirst(payments, 'payments.serial', after, ({ serial, document, ...row }) => ({
      ...row,
      test: Boolean(row.test),
      createdAt: toIso(row.createdAt),
      refundPending: JSON.parse(document).refundDue,
    }));
  });
}
