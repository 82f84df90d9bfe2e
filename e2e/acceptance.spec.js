import { DAY, MINUTE } from '#core';
import { openConsole } from './support/console.js';
import { expect, test } from './support/phone.js';
import { paidApplication } from './support/server.js';
import { addTraveller, fillTrip, pay, reachFlights, reachReview } from './support/wizard.js';

const shortDate = (date) =>
  new Date(date).toLocaleDateString('en-US', { timeZone: 'UTC', day: 'numeric' });

test('1. Empty start', async ({ phone }) => {
  await phone.open();
  await expect(phone.heading('Going to Thailand?')).toBeVisible();
  await expect(phone.text('independent service with no link to the Thai government')).toBeVisible();
  await expect(phone.page.getByRole('link', { name: 'tdac.immigration.go.th' })).toBeVisible();
});

test('2. Traveller limit', async ({ phone, server }) => {
  await phone.open();
  await fillTrip(phone, server.day(10));
  for (const [index, givenNames] of [
    'Mira',
    'Tobin',
    'Elspeth',
    'Jory',
    'Odile',
    'Casper',
  ].entries()) {
    await addTraveller(phone, { givenNames, passportNo: `QZ00${index}`, isFirst: index === 0 });
  }
  await expect(phone.button('Add traveller')).toBeDisabled();
  await expect(phone.text('Maximum 6')).toBeVisible();
  await phone.tap('Continue');
  await expect(phone.heading('Accommodation')).toBeVisible();
});

test('3. Resume draft', async ({ phone, server }) => {
  await phone.open();
  await fillTrip(phone, server.day(10));
  await addTraveller(phone);
  await phone.tap('Continue');
  await phone.fill({ name: 'Siam Hotel', address: '1 Ram' });
  await phone.open();
  await phone.tap(phone.byId('trip-card'));
  await expect(phone.heading('Accommodation')).toBeVisible();
  await expect(phone.field('address')).toHaveValue('1 Ram');
  await phone.tap('Back');
  await expect(phone.button(/Mira Quillford/)).toBeVisible();
  expect(phone.apiCalls.filter(({ method }) => method !== 'GET')).toEqual([]);
});

test('6. Booking reference warning', async ({ phone, server }) => {
  await phone.open();
  await reachFlights(phone, server.day(10));
  await phone.fill({ flightNumber: 'QX7PLM' });
  await expect(phone.text('looks like a booking reference')).toBeVisible();
  await phone.tap('Continue');
  await expect(phone.heading('Contact')).toBeVisible();
});

test('7. Lookup failure', async ({ phone, server, page }) => {
  await page.route('**/flights?*', (route) =>
    route.fulfill({ status: 503, headers: { 'x-server-time': `${server.now()}` } }),
  );
  await phone.open();
  await reachFlights(phone, server.day(10));
  await phone.tap('Search flights');
  await page.getByRole('dialog').getByRole('textbox').fill('thai airways');
  await phone.tap(page.getByRole('button', { name: /^Thai Airways/ }).first());
  await expect(phone.text("Couldn't verify, you can continue")).toBeVisible();
  await phone.tap('Continue');
  await expect(phone.heading('Contact')).toBeVisible();
});

test('8. Scheduled filing', async ({ phone, server }) => {
  await phone.open();
  await reachReview(phone, server.day(10));
  await expect(phone.text('Ultra-Express')).toBeHidden();
  await pay(phone);
  await expect(phone.status()).toHaveText(/Scheduled/);
  await expect(
    phone.text(new RegExp(`^${shortDate(server.day(7))} \\w+, 00:00 Thai time`)),
  ).toBeVisible();
  await expect(phone.byId('countdown')).toHaveText('6 days 13 hours');
  await server.setTime(server.now() + DAY + 60 * MINUTE);
  await expect(phone.byId('countdown')).toHaveText('5 days 12 hours');
});

test('9. Immediate filing', async ({ phone, server }) => {
  await phone.open();
  await reachReview(phone, server.day(1));
  await phone.tap(phone.page.getByRole('radio', { name: /Ultra-Express/ }));
  await pay(phone);
  await expect(phone.status()).toHaveText(/Filing/);
  await expect.poll(() => phone.notifications).toEqual(['Details received', 'Filing']);
  await expect(phone.button('Cancel and get a refund')).toBeHidden();
  expect((await server.operator.get('/queue')).items).toMatchObject([
    { speed: 'ultra', flightNumber: 'TG911' },
  ]);
});

test('10. Cancel and refund', async ({ phone, server, browser }) => {
  const application = await paidApplication(server, { days: 10 });
  await phone.openTracker(application);
  await phone.tap('Cancel and get a refund');
  await expect(phone.page.getByRole('dialog')).toContainText(
    /Refund.*\$\d.*Cancel until.*00:00 Thai time/s,
  );
  await expect(phone.button('Change dates instead')).toBeVisible();
  await phone.button('Cancel and refund').dblclick();
  await expect(phone.status()).toHaveText(/Refunded/);
  const operator = await openConsole(browser, server);
  await expect(operator.paymentRow(application.reference)).toContainText('Refunded');
  const { items } = await server.operator.get('/payments');
  expect(items).toMatchObject([
    { capturedMinor: application.priceMinor, refundedMinor: application.priceMinor },
  ]);
});

test('11. Offline card', async ({ phone, server, page }) => {
  const application = await paidApplication(server, { travellerCount: 2 });
  await server.operator.issueCards(application.id);
  await phone.open(application);
  await expect(phone.text('Works offline')).toBeVisible();
  phone.setOffline(true);
  await phone.open();
  await expect(phone.text('You are offline')).toBeVisible();
  await phone.tap('View cards');

  const { x, y, width } = await page
    .getByRole('img', { name: 'QR code of MIRA QUILLFORD' })
    .boundingBox();
  await page.mouse.move(x + width - 20, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 100, { steps: 8 });
  await page.mouse.up();
  await phone.tap('Full screen');
  const code = page.getByRole('dialog').getByRole('img', { name: 'QR code of TOBIN QUILLFORD' });
  expect((await code.boundingBox()).width).toBe(page.viewportSize().width);
  const { items: cards } = await application.read('/cards');
  const { codes } = await server.operator.upload('/card-previews', {
    file: await code.screenshot(),
  });
  expect(codes.map(({ text }) => text)).toEqual([cards[1].qrPayload]);

  await phone.tap('Close');
  await phone.tap('Document');
  const pageWidth = async () => (await page.getByTestId('card-page').boundingBox()).width;
  const before = await pageWidth();
  await phone.tap('Zoom in');
  await expect.poll(pageWidth).toBeGreaterThan(before * 1.8);
});

test('12. Failed filing', async ({ phone, server, browser }) => {
  const application = await paidApplication(server);
  await phone.openTracker(application);
  const operator = await openConsole(browser, server);
  await operator.open(application.reference);
  await operator.fail('The official site refused the passport.');
  await expect(phone.status()).toHaveText(/Refunded/);
  await expect(phone.text('The official site refused the passport.')).toBeVisible();
  await expect
    .poll(() => phone.notifications.slice(-2))
    .toEqual(['Filing failed', 'Refunded in full']);
  await expect(operator.paymentRow(application.reference)).toContainText('Refunded');
});
