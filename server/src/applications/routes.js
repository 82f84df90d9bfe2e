import { cancel, requestChange, travellerView, withdrawChange } from '#core';
import { pageNewestFirst } from '../db/pages.js';
import { PAGE, read } from '../http/input.js';
import { createApplication, replaceDraft } from './drafts.js';
import { allApplications, targetOf, toRecord } from './records.js';
import { applyRule, currentRecord } from './store.js';

export async function applicationRoutes(app, { services }) {
  const view = ({ application }) => travellerView(application, services);
  const act = async (request, rule) => view(await applyRule(services, targetOf(request), rule));

  app.post('/applications', async ({ device, body }) =>
    view(await createApplication(services, device, body)),
  );

  app.put('/applications/:id', async (request) =>
    view(await replaceDraft(services, targetOf(request), request.body)),
  );

  app.get('/applications', ({ device, query }) =>
    pageNewestFirst(
      allApplications(services.db).where('device', '=', device).where('paid', '=', 1),
      'serial',
      read(PAGE, query).after,
      (row) => view(toRecord(row)),
    ),
  );

  app.get('/applications/:id', async (request) =>
    view(await currentRecord(services, targetOf(request))),
  );

  app.post('/applications/:id/cancel', (request) => act(request, cancel));

  app.post('/applications/:id/changes', (request) =>
    act(request, (application, context) => requestChange(application, request.body, context)),
  );

  app.post('/applications/:id/changes/:changeId/withdraw', (request) =>
    act(request, (application, context) => withdrawChange(application, request.params, context)),
  );
}
