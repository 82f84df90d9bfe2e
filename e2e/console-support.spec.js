import { DAY } from '#core';
import { openConsole, signIn } from './support/console.js';
import { expect, expectAccessible, paidApplication, test } from './support/server.js';

const ARABIC = 'هل يمكن تغيير الرحلة إلى TG911 غدًا؟';
const HTML = '<img src=x onerror="alert(1)"> <b>bold?</b> &amp;';

async function openThread(browser, server, application, options) {
  const desk = await openConsole(browser, server, options);
  await desk.goTo('Support');
  await desk.page.getByRole('link', { name: application.reference }).click();
  const { page } = desk;
  return {
    desk,
    page,
    log: page.getByRole('log'),
    box: page.getByRole('textbox', { name: 'Reply' }),
  };
}

test('the longest wait is on top, and an answered thread moves down', async ({
  browser,
  server,
}) => {
  const [first, second] = [await paidApplication(server), await paidApplication(server)];
  await first.write('When will it be ready?');
  await second.write('Is the hotel right?');
  const desk = await openConsole(browser, server);
  await desk.goTo('Support');
  const threads = desk.page.getByRole('list', { name: 'Conversations' }).getByRole('link');
  await expect(threads).toContainText([first.reference, second.reference]);
  await expect(desk.page.getByRole('link', { name: 'Support 2 unanswered' })).toBeVisible();
  await expectAccessible(desk.page);

  await desk.open(first.reference);
  await expect(desk.page.getByText('The traveller wrote: When will it be ready?')).toBeVisible();
  await desk.reply(first.reference, 'Within the hour.');
  await expect(threads).toContainText([second.reference, first.reference]);
  expect((await first.read('/messages')).items[1]).toMatchObject({
    from: 'operator',
    body: 'Within the hour.',
  });
});

test('messages arrive by themselves, as text, with requests between them', async ({
  browser,
  server,
}) => {
  const application = await paidApplication(server, { days: 10 });
  await application.write(ARABIC);
  const { desk, page, log } = await openThread(browser, server, application);
  await expect(log.getByText(ARABIC)).toHaveCSS('direction', 'rtl');

  const { changes } = await application.change('accommodation', { name: 'River Hotel' });
  await application.device.post(
    `/applications/${application.id}/changes/${changes[0].id}/withdraw`,
  );
  await application.write(HTML);
  await expect(log.getByText(HTML)).toHaveCSS('direction', 'ltr');
  await expect(log).toContainText(
    /TG911.*Change requested.*Siam Hotel.*River Hotel.*Change withdrawn.*<img/,
  );
  await expect(desk.region('Application')).toContainText('QZ4815002');
  await expectAccessible(page);
});

test('a ready-made reply goes out in the traveller’s language, and the application waits', async ({
  browser,
  server,
}) => {
  const application = await paidApplication(server, { locale: 'de', flightLegs: [] });
  const { items } = await server.operator.get(`/replies?applicationId=${application.id}`);
  const desk = await openConsole(browser, server);
  await desk.open(application.reference);
  await desk.page.getByRole('link', { name: 'Ask the traveller' }).click();
  await expect(desk.page.getByText('Ready-made, in German')).toBeVisible();
  await desk.button('Ask for the flight').click();
  await desk.button('Send').click();

  const { body } = items.find(({ key }) => key === 'askFlight');
  await expect.poll(() => application.read('/messages')).toMatchObject({ items: [{ body }] });
  await desk.goTo('Queue');
  await expect(desk.region('Waiting for the traveller')).toContainText(application.reference);
  await application.change('flight', { flightLegs: [{ flightNumber: 'TG917' }] });
  await expect(desk.region('To file')).toContainText('TG917');
});

test('unsent text outlasts a reload, and too much of it is kept but not sent', async ({
  browser,
  server,
}) => {
  const application = await paidApplication(server);
  await application.write('Hello');
  const { desk, page, box } = await openThread(browser, server, application);
  await box.fill('x'.repeat(2003));
  await page.reload();
  await expect(box).toHaveAccessibleDescription(/Too long by 3 characters.*2,003 \/ 2,000/);
  await expect(desk.button('Send')).toBeDisabled();
});

test('a reply whose answer was lost is delivered once', async ({ browser, server }) => {
  const application = await paidApplication(server);
  await application.write('Hello');
  const { desk, page, box } = await openThread(browser, server, application);
  await box.fill('We are on it.');
  await page.route('**/operator/**', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await box.press('Control+Enter');
  await expect(page.getByText('Offline.')).toBeVisible();
  await expect(page.getByText('The server did not answer')).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByText('Offline.')).toBeHidden();
  await desk.button('Send').click();
  await expect(box).toHaveValue('');
  expect((await application.read('/messages')).items).toHaveLength(2);
});

test('a lapsed sign-in loses nothing typed', async ({ browser, server }) => {
  const application = await paidApplication(server, { days: 200 });
  const { page, open, button } = await openConsole(browser, server, { staySignedIn: false });
  await open(application.reference);
  await button('Refund').click();
  await page.getByLabel('Reason').fill('The trip is off.');
  await server.setTime(server.now() + 60 * DAY);

  const lapsed = page.getByRole('dialog', { name: 'Sign in again' });
  await expect(lapsed).toBeVisible();
  await expectAccessible(page);
  await signIn(lapsed);
  await expect(lapsed).toBeHidden();
  await expect(page.getByLabel('Reason')).toHaveValue('The trip is off.');
  await button('Refund in full').click();
  await expect.poll(async () => (await application.read()).status).toBe('refunded');
});
