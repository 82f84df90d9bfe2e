import { z } from 'zod';
import { claim, complete, fail, field, recallCard, refund, rejectChange, release } from '#core';
import { PAGE, read, REASON, REVISION } from '../http/input.js';
import { listApplications, listQueue } from './lists.js';
import { detailView, operate } from './operatorActions.js';
import { targetOf } from './records.js';
import { contextOf, currentRecord } from './store.js';

const { optional, oneOf } = field;
const LIST = { ...PAGE, view: optional(oneOf(['scheduled', 'all'])), q: optional(field.message) };
const CLAIM = { takeOver: optional(z.boolean('invalid'), false) };

export async function operatorApplicationRoutes(app, { services }) {
  const { db } = services;

  app.get('/queue', ({ query }) => listQueue(db, read(PAGE, query), contextOf(services)));

  app.get('/applications', ({ query }) =>
    listApplications(db, read(LIST, query), contextOf(services)),
  );

  app.get('/applications/:id', async (request) =>
    detailView(services, await currentRecord(services, targetOf(request))),
  );

  function action(path, shape, rule) {
    const name = path.split('/').pop();
    app.post(`/applications/:id/${path}`, (request) =>
      operate(services, targetOf(request), name, (application, context) =>
        rule(application, { ...request.params, ...read(shape, request.body) }, context),
      ),
    );
  }

  action('claim', CLAIM, claim);
  action('release', {}, (application, _, context) => release(application, context));
  action('complete', REVISION, complete);
  action('fail', REASON, fail);
  action('refund', REASON, refund);
  action('changes/:changeId/reject', REASON, rejectChange);
  action('cards/:cardId/recall', {}, recallCard);
}
