import { expect, test } from './support/phone.js';
import { paidApplication } from './support/server.js';
import { pay, reachReview } from './support/wizard.js';

const never = () => {};

test('a flight that lands on another day marks the card until the date follows', async ({
  phone,
  server,
}) => {
  const application = await paidApplication(server);
  await server.operator.issueCards(application.id);
  await phone.openTracker(application);
  await phone.startChange('flight');
  await phone.pickDate('landingDate', server.day(2));
  await phone.field('scheduledArrival').pressSequentially('030');
  await phone.submit();
  await phone.tap('View cards');
  await expect(phone.text('The card must show the day you land')).toBeVisible();
  await phone.leave();
  await phone.tap(/^Change arrival to/);
  await phone.submit();
  await expect(phone.status()).toHaveText(/Being replaced/);
  expect((await application.read()).flightLegs[0].scheduledArrival).toBe(
    `${server.day(2)}T00:30:00+07:00`,
  );
});

test('second thoughts in the dates form end in one right request', async ({ phone, server }) => {
  const application = await paidApplication(server, { days: 10, departureDate: server.day(13) });
  await phone.openTracker(application);
  await phone.startChange('dates');
  await phone.pickDate('arrivalDate', server.day(11));
  await phone.choose('Not sure yet');
  await phone.tap('Arrival in Thailand is changed. Reset it');
  for (const days of [15, 20]) {
    await phone.pickDate('arrivalDate', server.day(days));
    await phone.tap(/^Move departure to/);
  }
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveCount(0);
  await phone.choose('Same flight');
  await phone.tap('Change purpose or country boarded');
  await phone.pick('boardedCountry', 'Qatar');
  await phone.submit();
  expect((await application.read()).changes.map(({ after }) => after)).toEqual([
    { arrivalDate: server.day(20), departureDate: server.day(23), boardedCountry: 'QAT' },
  ]);
});

test('deleting a queued request holds back the one that was made on top of it', async ({
  phone,
  server,
  page,
}) => {
  const application = await paidApplication(server, { days: 10 });
  await phone.openTracker(application);
  phone.setOffline(true);
  for (const values of [{ name: 'Patong Inn', address: '5 Beach Rd' }, { address: '7 Beach Rd' }]) {
    await phone.startChange('accommodation');
    await phone.fill(values);
    await phone.submit();
  }
  await phone.tap(page.getByRole('button', { name: 'Delete' }).first());
  await phone.tap('Delete');
  phone.setOffline(false);
  await expect(phone.text('You are offline')).toBeHidden();
  await expect(phone.byId('unsent-request')).toHaveText([/Not accepted.*7 Beach Rd/s]);
  expect((await application.read()).changes).toEqual([]);
});

test('an edit that was on its way when the app was killed is not proposed again', async ({
  phone,
  server,
  page,
}) => {
  await phone.openTracker(await paidApplication(server, { days: 10 }));
  await page.route('**/changes', never, { times: 1 });
  await phone.startChange('passport');
  await phone.fill({ passportNo: 'AB1' });
  await Promise.all([page.waitForRequest('**/changes'), phone.tap('Submit request')]);
  await phone.openTracker();
  await expect(phone.byId('request')).toContainText('AB1');
  await phone.tap('Changes');
  await expect(phone.button(/^Passport/)).not.toContainText('unfinished');
});

test('a rejection stays above the timeline, though a later request stands', async ({
  phone,
  server,
}) => {
  const application = await paidApplication(server, { days: 10 });
  const { changes } = await application.change('dates', { arrivalDate: server.day(12) });
  await application.change('contact', { email: 'other@example.com' });
  await server.operator.post(`/applications/${application.id}/changes/${changes[0].id}/reject`, {
    reason: 'No such flight.',
  });
  await phone.openTracker(application);
  const top = async (locator) => (await locator.boundingBox()).y;
  expect(await top(phone.text('No such flight.'))).toBeLessThan(await top(phone.status()));
});

test('Review cannot be edited while the gateway is deciding', async ({ phone, server, page }) => {
  await phone.open();
  await reachReview(phone, server.day(10));
  await page.route('**/confirm', never);
  await pay(phone);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Confirming payment' })).toBeVisible();
});
