import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { DAY, HOUR } from '#core';
import { sampleTraveller } from '../core/test/samples.js';
import { openConsole, signIn } from './support/console.js';
import { expect, expectAccessible, OPERATOR, paidApplication, test } from './support/server.js';

test('a wrong password is refused, the right one opens the page asked for, and signing out ends it', async ({
  page,
  server,
}) => {
  await page.goto(`${server.url}/console/#/payments`);
  await signIn(page, { ...OPERATOR, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expectAccessible(page);
  await signIn(page);
  await expect(page.getByText('No payments yet')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Operators’ console' })).toBeVisible();
  await expect(page.getByLabel('Password')).toBeVisible();
});

test('empty pages and dead ends say what to expect', async ({ browser, server }) => {
  const { page } = await openConsole(browser, server);
  const sayings = {
    '/': 'Nothing is due',
    '/?view=scheduled': 'Nothing is scheduled',
    '/?view=all&q=nobody': 'No application matches',
    '/support': 'No traveller has written yet',
    '/problems': 'Nothing is failing',
    '/nowhere': 'No such page',
    '/applications/00000000-0000-4000-8000-000000000000': 'no such application',
  };
  for (const [address, saying] of Object.entries(sayings)) {
    await page.goto(`${server.url}/console/#${address}`);
    await expect(page.getByRole('main')).toContainText(saying);
    await expectAccessible(page);
  }
});

test('the queue holds what is due, in order, and keeps itself fresh', async ({
  browser,
  server,
}) => {
  const later = await paidApplication(server, { days: 2 });
  const ultra = await paidApplication(server, { days: 3, speed: 'ultra' });
  const tomorrow = await paidApplication(server, { days: 1 });
  const scheduled = await paidApplication(server, { days: 10 });
  const desk = await openConsole(browser, server);
  const { page } = desk;
  expect(await desk.queueReferences()).toEqual(
    [tomorrow, ultra, later].map((one) => one.reference),
  );
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Scheduled' }).click();
  await expect(page.getByRole('table').getByRole('link')).toHaveText([scheduled.reference]);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Due now' }).click();
  await scheduled.change('dates', { arrivalDate: server.day(0) });
  await expect(page.getByRole('table').getByRole('link').first()).toHaveText(scheduled.reference);
});

test('search finds an application however it is typed', async ({ browser, server }) => {
  await paidApplication(server);
  const travellers = [sampleTraveller(0, { surname: 'OBRIEN', passportNo: 'PA7700123' })];
  const { reference } = await paidApplication(server, {
    days: 30,
    travellers,
    email: 'ob@example.com',
  });
  const { page } = await openConsole(browser, server);
  for (const typed of ["o'brien", 'pa 7700123', 'OB@example.com', reference.toLowerCase()]) {
    await page.getByRole('searchbox').pressSequentially(typed);
    await expect(page.getByRole('table', { name: 'All' }).getByRole('link')).toHaveText([
      reference,
    ]);
    await page.getByRole('link', { name: 'Due now' }).click();
    await expect(page.getByRole('searchbox')).toHaveValue('');
  }
});

test('a long queue comes in pages', async ({ browser, server }) => {
  await Promise.all(Array.from({ length: 103 }, () => paidApplication(server)));
  const { page, button } = await openConsole(browser, server);
  await expect(page.getByRole('heading', { name: 'To file (100+)' })).toBeVisible();
  await button('Show more').click();
  await expect(page.getByRole('table').getByRole('link')).toHaveCount(103);
  await expect(button('Show more')).toBeHidden();
});

const withMailServer = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async mailServer({}, provide) {
    const state = { isRefusing: true };
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      closeTimeout: 1,
      onMailFrom: (from, session, done) => done(state.isRefusing ? new Error('Disk full') : null),
      onData: (stream, session, done) => stream.on('end', done).resume(),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    state.url = `smtp://127.0.0.1:${smtp.server.address().port}`;
    await provide(state);
    smtp.close();
  },
  serverEnv: ({ mailServer }, provide) => provide({ SMTP_URL: mailServer.url }),
});

withMailServer(
  'an email that keeps failing shows everywhere until it is sent',
  async ({ browser, server, mailServer }) => {
    const { reference } = await paidApplication(server, { days: 30 });
    for (let attempt = 0; attempt < 5; attempt += 1) await server.setTime(server.now() + HOUR);
    const { page, button } = await openConsole(browser, server);
    await expect(page.getByText('Refunds or emails keep failing')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('link', { name: 'See what is failing' }).click();
    await expect(page.getByRole('row', { name: reference })).toContainText(/Email.*Disk full/);
    await expectAccessible(page);

    mailServer.isRefusing = false;
    await button('Retry now').click();
    await expect(page.getByText('Nothing is failing')).toBeVisible();
  },
);

test('a postponed trip returns to the queue when its new window opens', async ({
  browser,
  server,
}) => {
  const application = await paidApplication(server);
  await server.operator.issueCards(application.id);
  await server.runDueWork();
  const { filingOpensAt } = await application.change('dates', { arrivalDate: server.day(22) });
  const desk = await openConsole(browser, server);
  expect(await desk.queueReferences()).toEqual([]);

  await server.setTime(Date.parse(filingOpensAt));
  expect(await desk.queueReferences()).toEqual([application.reference]);
  await desk.open(application.reference);
  await server.setTime(server.now() + DAY);
  await expect(desk.page.getByText('in 2 days')).toBeVisible();
  await desk.take();
  await desk.uploadCard('MIRA QUILLFORD');
  await desk.complete();
  const withCards = (await server.emails()).filter(({ attachments }) => attachments.length > 0);
  expect(withCards.map(({ to }) => to)).toEqual([application.email, application.email]);
});

test('signing out leaves no traveller’s details in the browser', async ({ browser, server }) => {
  const { reference, travellers } = await paidApplication(server);
  const operator = await openConsole(browser, server);
  const stored = () => operator.page.evaluate(() => JSON.stringify(localStorage));
  await operator.open(reference);
  await expect.poll(stored).toContain(travellers[0].passportNo);
  await operator.button('Sign out').click();
  await expect(operator.button('Sign in')).toBeVisible();
  expect(await stored()).toBe('{}');
});
