import { notFound, toIso } from '#core';
import { pageNewestFirst } from '../db/pages.js';
import { PAGE, read } from '../http/input.js';

// A single failure is usually mended by the next attempt.
const MIN_ATTEMPTS = 2;

export async function problemRoutes(app, { services: { db, transact, clock } }) {
  app.get('/problems', ({ query }) =>
    pageNewestFirst(
      db
        .selectFrom('jobs')
        .leftJoin('applications', 'applications.id', 'applicationId')
        .select(['jobs.serial', 'key', 'kind', 'applicationId', 'reference'])
        .select(['attempts', 'lastError', 'runAt'])
        .where('lastError', 'is not', null)
        .where('attempts', '>=', MIN_ATTEMPTS),
      'jobs.serial',
      read(PAGE, query).after,
      ({ serial, key, runAt, ...job }) => ({ id: key, ...job, nextAttemptAt: toIso(runAt) }),
    ),
  );

  app.post('/problems/:id/retry', async ({ params: { id } }) => {
    if (!/^[\w-]+$/.test(id)) throw notFound('problem');
    const job = await transact((trx) =>
      trx
        .updateTable('jobs')
        .set({ runAt: clock() })
        .where('key', '=', id)
        .where('lastError', 'is not', null)
        .returning('key')
        .executeTakeFirst(),
    );
    if (!job) throw notFound('problem');
    return { id };
  });
}
