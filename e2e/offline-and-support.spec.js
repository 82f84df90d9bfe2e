import { openConsole } from './support/console.js';
import { expect, test } from './support/phone.js';
import { paidApplication } from './support/server.js';

async function write(phone, text) {
  await phone.page.getByRole('textbox', { name: 'Your message' }).fill(text);
  await phone.tap('Send');
}

test('offline, two edits and a message wait, then arrive once each and in order', async ({
  phone,
  server,
  page,
}) => {
  const application = await paidApplication(server);
  await server.operator.issueCards(application.id);
  await phone.openTracker(application);
  phone.setOffline(true);
  for (const [was, address] of [
    ['1 Rama 1 Rd', '2 Silom Rd'],
    ['2 Silom Rd', '3 Sathon Rd'],
  ]) {
    await phone.startChange('accommodation');
    await expect(phone.field('address')).toHaveValue(was);
    await phone.fill({ address });
    await phone.submit();
  }
  await expect(phone.byId('unsent-request')).toHaveText([/Waiting to send/, /Waiting to send/]);
  await phone.tap('View cards');
  await expect(phone.text('Change not sent yet')).toBeVisible();
  await phone.leave();
  await phone.tap('Support');
  await write(phone, 'We moved hotel twice.');
  await expect(phone.byId('message')).toContainText('Waiting to send');

  await page.goto('about:blank');
  // The first answer is lost on its way back, so the phone has to send that request again.
  await page.route('**/changes', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  phone.setOffline(false);
  await phone.openTracker();
  await expect(phone.byId('unsent-request')).toHaveCount(0);
  await expect.poll(async () => (await application.read('/messages')).items.length).toBe(1);
  const { changes } = await application.read();
  expect(changes.map(({ after }) => after.address)).toEqual(['2 Silom Rd', '3 Sathon Rd']);
  const writes = phone.apiCalls
    .filter(({ method }) => method === 'POST')
    .map(({ path }) => path.split('/').pop());
  expect(writes).toEqual(['changes', 'changes', 'messages']);
});

test('a queued edit that is refused is kept, and mended without retyping', async ({
  phone,
  server,
}) => {
  const application = await paidApplication(server, { days: 10 });
  await phone.openTracker(application);
  phone.setOffline(true);
  await phone.startChange('dates');
  await phone.pickDate('arrivalDate', server.day(0));
  await phone.choose('Another');
  await phone.fill({ flightNumber: 'BA9' });
  await phone.submit();
  await expect(phone.status()).toHaveText(/Scheduled/);
  await server.setTime(server.now() + 24 * 3600_000);
  phone.setOffline(false);
  await expect(phone.byId('unsent-request')).toContainText(/Not accepted.*That day has passed/s);
  await phone.tap('Edit');
  await expect(phone.field('flightNumber')).toHaveValue('BA9');
  await phone.pickDate('arrivalDate', server.day(1));
  await phone.submit();
  await expect(phone.byId('unsent-request')).toHaveCount(0);
  expect(await application.read()).toMatchObject({
    arrivalDate: server.day(1),
    flightLegs: [{ flightNumber: 'BA9' }],
  });
});

test('a cancellation is never queued', async ({ phone, server }) => {
  const application = await paidApplication(server, { days: 10 });
  await phone.openTracker(application);
  phone.setOffline(true);
  await phone.tap('Cancel and get a refund');
  await phone.tap('Cancel and refund');
  await expect(phone.text('Cancelling needs a connection')).toBeVisible();
  phone.setOffline(false);
  await expect(phone.text('You are offline')).toBeHidden();
  expect((await application.read()).status).toBe('scheduled');
});

test('Arabic and HTML read correctly on both sides, and the reply appears without a reload', async ({
  phone,
  server,
  browser,
}) => {
  const arabic = 'هل الرحلة TG911 صحيحة؟';
  const html = '<img src=x onerror=alert(1)> <b>bold</b> &amp; </script>';
  const application = await paidApplication(server);
  await phone.openTracker(application);
  await phone.tap('Support');
  await write(phone, arabic);
  await write(phone, html);
  await expect(phone.byId('message')).toHaveText([/Sent/, /Sent/]);

  const operator = await openConsole(browser, server);
  await operator.reply(application.reference, 'Yes, <i>TG911</i> is right.');
  for (const page of [phone.page, operator.page]) {
    const thread = page.getByRole('log');
    await expect(thread.getByText(arabic, { exact: true })).toHaveCSS('direction', 'rtl');
    await expect(thread.getByText(html, { exact: true })).toHaveCSS('direction', 'ltr');
    await expect(thread.getByText('Yes, <i>TG911</i> is right.', { exact: true })).toBeVisible();
  }
  expect(phone.notifications).not.toContain('Support has replied');
});

test('a reply to a closed thread raises a notification and a badge, and unsent text is kept', async ({
  phone,
  server,
}) => {
  const application = await paidApplication(server);
  const box = phone.page.getByRole('textbox', { name: 'Your message' });
  await phone.openTracker(application);
  await phone.tap('Support');
  await box.fill('x'.repeat(2001));
  await expect(phone.text('2001 / 2000')).toBeVisible();
  await expect(phone.button('Send')).toBeDisabled();
  await box.fill('Half a thought');
  await phone.openTracker();
  await server.operator.post(`/applications/${application.id}/messages`, {
    id: crypto.randomUUID(),
    body: 'Which flight?',
  });
  await phone.tap('Support (1 new)');
  await expect(phone.text('Which flight?')).toBeVisible();
  await expect(box).toHaveValue('Half a thought');
  expect(phone.notifications).toContain('Support has replied');
  await phone.leave();
  await expect(phone.button('Support')).toBeVisible();
});

test('a message that fails can be tapped to retry', async ({ phone, server, page }) => {
  const application = await paidApplication(server);
  await phone.openTracker(application);
  await phone.tap('Support');
  const refuse = (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({
          status: 413,
          headers: { 'x-server-time': `${server.now()}` },
          json: { error: { code: 'too_large' } },
        })
      : route.fallback();
  await page.route('**/messages', refuse);
  await write(phone, 'Hello');
  await expect(phone.button('Not sent. Tap to retry')).toBeVisible();
  await page.unroute('**/messages', refuse);
  await phone.tap('Not sent. Tap to retry');
  await expect(phone.byId('message')).toContainText('Sent ·');
});
