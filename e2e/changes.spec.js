import { addDays, HOUR, MINUTE, thaiMidnight } from '#core';
import { sampleTraveller } from '../core/test/samples.js';
import { openConsole } from './support/console.js';
import { expect, test } from './support/phone.js';
import { paidApplication } from './support/server.js';

async function issued(server, options) {
  const application = await paidApplication(server, options);
  await server.operator.issueCards(application.id);
  return { ...application, cards: (await application.read('/cards')).items };
}

test('a trip moves five days later, past its departure, in at most 7 taps', async ({
  phone,
  server,
}) => {
  const application = await paidApplication(server, { days: 10, departureDate: server.day(13) });
  await phone.open(application);
  await phone.tap('Change');
  await phone.tap(/^Dates/);
  await expect(phone.button('Submit request')).toBeDisabled();
  await phone.pickDate('arrivalDate', server.day(15));
  await phone.tap(/^Move departure to/);
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveCount(0);
  await phone.choose('Same flight');
  await expect(phone.byId('preview')).toContainText(/We file on.*Cancel until.*Free/);
  await phone.submit();
  expect(phone.taps).toBeLessThanOrEqual(7);
  expect(await phone.byId('countdown').textContent()).toMatch(/^11\sdays 13\shours$/);
  await expect(phone.byId('request')).toContainText('Correction pending');
  expect(await application.read()).toMatchObject({
    arrivalDate: server.day(15),
    departureDate: server.day(18),
  });
});

test('a trip moves to tomorrow: filing starts and Cancel goes, and Undo brings both back', async ({
  phone,
  server,
}) => {
  await phone.openTracker(await paidApplication(server, { days: 10 }));
  await phone.startChange('dates');
  await phone.pickDate('arrivalDate', server.day(1));
  await expect(phone.text('you will no longer be able to cancel')).toBeVisible();
  await phone.tap('Submit request');
  await expect(phone.text('Choose one of these.')).toBeVisible();
  await phone.choose('Same flight');
  await phone.submit();
  await expect(phone.status()).toHaveText(/Filing/);
  await expect(phone.button('Cancel and get a refund')).toBeHidden();
  await phone.tap('Undo');
  await expect(phone.byId('countdown')).toHaveText('6 days 13 hours');
  await expect(phone.button('Cancel and get a refund')).toBeVisible();
});

test('in a family of four, only the misspelt child’s card is replaced', async ({
  phone,
  server,
  browser,
}) => {
  const family = await issued(server, { travellerCount: 4 });
  await phone.openTracker(family);
  await phone.startChange('traveller', 'Elspeth');
  await phone.fill({ givenNames: ' elspeth ' });
  await expect(phone.button('Submit request')).toBeDisabled();
  await phone.fill({ givenNames: 'Elsbeth' });
  await expect(phone.byId('changed-characters')).toHaveText(['P', 'B']);
  await expect(phone.byId('preview')).toContainText(/Cards to replace\s*Elsbeth Quillford\s*Cost/);
  await phone.submit();

  phone.setOffline(true);
  await phone.open();
  await phone.tap('View cards');
  await expect(phone.text('Being replaced')).toBeHidden();
  await phone.tap('Next traveller');
  await phone.tap('Next traveller');
  await expect(phone.heading('ELSPETH QUILLFORD')).toBeVisible();
  await expect(phone.text('Being replaced')).toBeVisible();

  const operator = await openConsole(browser, server);
  await operator.open(family.reference);
  await operator.take();
  await expect(operator.page.getByText(/new submission/i).first()).toBeVisible();
  await operator.uploadCard('ELSBETH QUILLFORD');
  await operator.complete();
  phone.setOffline(false);
  await expect(phone.heading('ELSBETH QUILLFORD')).toBeVisible();
  await expect(phone.text('Being replaced')).toBeHidden();
  const { items } = await family.read('/cards');
  expect(items.map(({ id }, index) => id === family.cards[index].id)).toEqual([
    true,
    true,
    false,
    true,
  ]);
  expect((await server.emails()).at(-1).text).toContain('ELSBETH QUILLFORD');
});

test('O for 0 is corrected while the operator files, and the stale card cannot be published', async ({
  phone,
  server,
  browser,
}) => {
  const application = await paidApplication(server, {
    travellers: [sampleTraveller(0, { passportNo: 'QZO815162' })],
  });
  const operator = await openConsole(browser, server);
  await operator.open(application.reference);
  await operator.take();
  await operator.uploadCard('MIRA QUILLFORD', { cardNumber: 'STALE001' });

  await phone.openTracker(application);
  await phone.startChange('passport');
  await phone.fill({ passportNo: 'qz0815162' });
  await expect(phone.byId('changed-characters')).toHaveText(['O', '0']);
  await phone.submit();
  await expect(phone.button('Undo')).toBeHidden();

  const complete = (revision) =>
    server.operator.post(`/applications/${application.id}/complete`, { revision });
  await expect(complete(1)).rejects.toMatchObject({ code: 'stale_revision' });
  await expect(complete(2)).rejects.toMatchObject({ code: 'cards_missing' });
  await operator.tickOffChanges();
  await expect(operator.button('Complete')).toBeDisabled();
  await operator.uploadCard('MIRA QUILLFORD', { cardNumber: 'FRESH001' });
  await operator.complete();
  await phone.tap('View cards');
  await expect(phone.text('FRESH001')).toBeVisible();
  await expect(phone.text('QZ0815162')).toBeVisible();
});

test('at 23:40 a flight is delayed past midnight', async ({ phone, server, browser }) => {
  await paidApplication(server, { days: 2, speed: 'ultra' });
  const application = await issued(server, { days: 0 });
  await server.setTime(thaiMidnight(server.day(1)) - 20 * MINUTE);
  await phone.openTracker(application);
  phone.taps = 0;
  await phone.tap('Landing a day later');
  await expect(phone.byId('preview')).toContainText(
    /off duty until .*08:00 Thai time.*official site/,
  );
  await phone.submit();
  expect(phone.taps).toBeLessThanOrEqual(3);
  await expect(phone.text('Our staff are off duty')).toBeVisible();
  await expect(
    phone.page.getByRole('link', { name: 'tdac.immigration.go.th' }).first(),
  ).toBeVisible();
  const queue = await (await openConsole(browser, server)).queueReferences();
  expect([queue.length, queue[0]]).toEqual([2, application.reference]);
});

test('a trip postponed three weeks after its card returns to the queue with the new window', async ({
  phone,
  server,
  browser,
}) => {
  const application = await issued(server, { days: 2 });
  const arrivalDate = server.day(23);
  await phone.openTracker(application);
  await phone.startChange('dates');
  await phone.pickDate('arrivalDate', arrivalDate);
  await phone.choose('Same flight');
  await phone.submit();
  await expect(phone.byId('countdown')).toHaveText('19 days 13 hours');
  const operator = await openConsole(browser, server);
  expect(await operator.queueReferences()).toEqual([]);

  await server.setTime(thaiMidnight(addDays(arrivalDate, -3)) + 9 * HOUR);
  expect(await operator.queueReferences()).toEqual([application.reference]);
  await operator.open(application.reference);
  await operator.take();
  await operator.uploadCard('MIRA QUILLFORD', { cardNumber: application.cards[0].cardNumber });
  await operator.complete();
  await expect(phone.status()).toHaveText(/Card ready/);
  await expect(phone.byId('request')).toContainText('Change made');
});

test('a flight is added from the reminder, and lands the day after', async ({ phone, server }) => {
  const application = await paidApplication(server, { days: 10, flightLegs: [] });
  await phone.openTracker(application);
  await expect(phone.heading('Still needed before filing')).toBeVisible();
  await phone.tap('Flight into Thailand');
  await phone.fill({ flightNumber: 'tg 0917' });
  await phone.pickDate('landingDate', server.day(11));
  await phone.field('scheduledArrival').pressSequentially('0610');
  await phone.tap(/^Change arrival to/);
  await phone.submit();
  await expect(phone.heading('Still needed before filing')).toBeHidden();
  await expect(phone.byId('countdown')).toHaveText('7 days 13 hours');
  expect(await application.read()).toMatchObject({
    arrivalDate: server.day(11),
    flightLegs: [{ flightNumber: 'TG917', scheduledArrival: `${server.day(11)}T06:10:00+07:00` }],
    changes: [{ kind: 'flight' }],
  });
});

test('a wrong email is fixed, and the cards are sent again with no re-filing', async ({
  phone,
  server,
}) => {
  const application = await issued(server, { email: 'mira@exmaple.com' });
  await phone.openTracker(application);
  await phone.startChange('contact');
  await phone.fill({ email: 'mira@example' });
  await phone.tap('Submit request');
  await expect(phone.text('Enter an address such as')).toBeVisible();
  await phone.fill({ email: 'Mira@example.com ' });
  await expect(phone.byId('preview')).toContainText(/Cards to replace\s*None/);
  await phone.submit();
  await expect(phone.status()).toHaveText(/Card ready/);
  const email = (await server.emails()).at(-1);
  expect([email.to, email.attachments.length]).toEqual(['mira@example.com', 1]);
  expect((await server.operator.get('/queue')).items).toEqual([]);
});

test('a traveller is added and another removed before cards are issued', async ({
  phone,
  server,
}) => {
  const application = await paidApplication(server, { days: 10 });
  await phone.openTracker(application);
  await phone.tap('Changes');
  await phone.tap('Add traveller');
  await phone.fill({
    surname: 'Müller',
    givenNames: 'Jory',
    passportNo: 'C01X00T47',
    birthDate: '2015-06-01',
    passportExpiry: '1 Jun 2050',
    occupation: 'Student',
  });
  await phone.tap('MUELLER');
  await phone.choose('Male');
  await phone.submit();
  await phone.tap('Changes');
  await phone.tap('Remove traveller');
  await phone.tap(phone.page.getByRole('dialog').getByRole('button', { name: 'Mira' }));
  await phone.submit();
  expect((await application.read()).travellers).toMatchObject([
    {
      surname: 'MUELLER',
      nationality: 'GBR',
      birthDate: '2015-06-01',
      passportExpiry: '2050-06-01',
    },
  ]);
});

test('a half-made edit survives the app being closed, and can be reset', async ({
  phone,
  server,
}) => {
  await phone.openTracker(await paidApplication(server, { days: 10 }));
  await phone.startChange('accommodation');
  await phone.fill({ address: '99 Sil' });
  await phone.openTracker();
  await phone.tap('Changes');
  await phone.tap(/unfinished edit/);
  await expect(phone.field('address')).toHaveValue('99 Sil');
  await phone.tap('Address is changed. Reset it');
  await expect(phone.field('address')).toHaveValue('1 Rama 1 Rd');
  await expect(phone.button('Submit request')).toBeDisabled();
});

test('a rejected request shows its reason, and the card is right again', async ({
  phone,
  server,
  browser,
}) => {
  const application = await issued(server);
  await application.change('accommodation', { name: 'Nowhere Inn' });
  await phone.openTracker(application);
  const operator = await openConsole(browser, server);
  await operator.open(application.reference);
  await operator.reject('That hotel has closed.');
  await expect(phone.byId('request')).toContainText(/Rejected.*That hotel has closed/);
  await expect(phone.status()).toHaveText(/Card ready/);
});

test('a cancellation that loses the race with the window explains itself and offers Support', async ({
  phone,
  server,
  page,
}) => {
  const application = await paidApplication(server, { days: 4 });
  await phone.openTracker(application);
  await page.route('**/cancel', async (route) => {
    await server.setTime(thaiMidnight(server.day(1)));
    await route.fallback();
  });
  await phone.tap('Cancel and get a refund');
  await phone.tap('Cancel and refund');
  await expect(phone.text("it's too late to cancel")).toBeVisible();
  await phone.tap(page.getByRole('dialog').getByRole('button', { name: 'Support' }));
  await expect(phone.text('Our staff are off duty')).toBeVisible();
  expect((await server.operator.get('/payments')).items).toMatchObject([{ refundedMinor: 0 }]);
});
