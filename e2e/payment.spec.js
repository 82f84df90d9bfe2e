import { openConsole } from './support/console.js';
import { expect, test } from './support/phone.js';
import { pay, payButton, reachReview } from './support/wizard.js';

async function expectChargedOnce(server) {
  const { items } = await server.operator.get('/payments');
  expect(items.filter(({ capturedMinor }) => capturedMinor > 0)).toHaveLength(1);
}

test.beforeEach(async ({ phone, server }) => {
  await phone.open();
  await reachReview(phone, server.day(1));
});

test('from the wizard to a card, with an operator filing the sample', async ({
  phone,
  server,
  browser,
}) => {
  await pay(phone);
  await expect(phone.status()).toHaveText(/Filing/);
  const operator = await openConsole(browser, server);
  await operator.open((await operator.queueReferences())[0]);
  await operator.take();
  const panel = await operator.cardPanel('MIRA QUILLFORD');
  await panel.getByLabel('Card file').setInputFiles('samples/SAMPLE-card.pdf');
  await panel.getByLabel('Card number').fill('SAMPLE1');
  await operator.button('Upload card', panel).click();
  await operator.complete();
  await phone.tap('View cards');
  await expect(phone.text('SAMPLE1')).toBeVisible();
  expect((await server.emails()).map(({ attachments }) => attachments.length)).toEqual([0, 1]);
});

test('a declined or cancelled payment returns to Review and sends no personal detail', async ({
  phone,
}) => {
  await pay(phone, 'payment.decline');
  await expect(phone.text('The payment was declined')).toBeInViewport();
  await pay(phone, 'common.cancel');
  await expect(phone.text('Payment cancelled')).toBeInViewport();
  expect(JSON.stringify(phone.apiCalls)).not.toMatch(/quillford|example\.com|4815162/i);
});

test('an Edit link returns to Review, by way of what the edit broke', async ({ phone, server }) => {
  await phone.tap('Edit MIRA QUILLFORD');
  await phone.fill({ passportExpiry: server.day(5) });
  await phone.tap('Done');
  await expect(phone.text('expires within six months')).toBeVisible();
  await phone.tap('Edit Trip');
  await phone.pickDate('arrivalDate', server.day(6));
  await phone.tap('Continue');
  await phone.tap(/Details missing or wrong/);
  await expect(phone.text('The passport must be valid after the arrival date')).toBeVisible();
  await phone.fill({ passportExpiry: '01/01/2050' });
  await phone.tap('Done');
  await phone.tap('Continue');
  await expect(payButton(phone)).toBeEnabled();
});

test('a double tap charges once', async ({ phone, server }) => {
  await payButton(phone).evaluate((button) => [button.click(), button.click()]);
  await phone.button('Approve test payment').evaluate((button) => [button.click(), button.click()]);
  await expect(phone.status()).toHaveText(/Filing/);
  expect(phone.apiCalls.filter(({ path }) => path === '/payment-intents')).toHaveLength(1);
  await expectChargedOnce(server);
});

for (const [moment, pattern] of [
  ['upload', '**/applications'],
  ['capture', '**/pay'],
]) {
  test(`an app killed during ${moment} charges once and loses nothing`, async ({
    phone,
    server,
    page,
  }) => {
    const handled = new Promise((resolve) => {
      // The server acts, and its answer never comes back.
      page.route(pattern, (route) =>
        route.request().method() === 'POST' ? route.fetch().then(resolve) : route.fallback(),
      );
    });
    await pay(phone);
    await handled;
    await page.goto('about:blank');
    await page.unroute(pattern);
    phone.setOffline(true);
    await phone.open();
    await expect(phone.byId('trip-card')).toHaveText(/Confirming payment/);
    await expect(phone.button('Delete')).toBeHidden();
    phone.setOffline(false);
    await expect(phone.byId('trip-card')).toHaveText(/Filing/);
    await expectChargedOnce(server);
  });
}
