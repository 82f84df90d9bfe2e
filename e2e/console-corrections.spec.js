import { cardPng } from '../server/test/support/documents.js';
import { asUpload, openConsole } from './support/console.js';
import { expect, expectAccessible, paidApplication, test } from './support/server.js';

const MIRA = 'MIRA QUILLFORD';
const TOBIN = 'TOBIN QUILLFORD';
const TICK_FIRST = 'Tick off what changed first.';

let application;
let desk;
let page;

test.beforeEach(async ({ browser, server }) => {
  application = await paidApplication(server, { travellerCount: 2 });
  desk = await openConsole(browser, server);
  page = desk.page;
});

const correctMira = (payload) =>
  application.change('passport', payload, application.travellers[0].id);

async function takeIt() {
  await desk.open(application.reference);
  await desk.take();
}

async function prepareCard(name, cardNumber) {
  const panel = await desk.cardPanel(name);
  await panel.getByLabel('Card file').setInputFiles(asUpload(await cardPng(`QR-${cardNumber}`)));
  await panel.getByLabel('Card number').fill(cardNumber);
  await expect(desk.button('Upload card')).toBeEnabled();
  return panel;
}

/** Keeps the page on what it has, as in the moment between two refreshes. */
async function holdBackRefresh(server) {
  const json = await server.operator.get(`/applications/${application.id}`);
  const url = `${server.url}/operator/applications/${application.id}`;
  const headers = { 'x-server-time': `${server.now()}` };
  await page.route(url, (route) => route.fulfill({ json, headers }));
  await page.waitForResponse(url);
  page.on('request', (request) => request.method() === 'POST' && page.unroute(url));
}

test.describe('the guard', () => {
  test('a change during filing clears that traveller’s card and must be ticked off', async () => {
    await takeIt();
    const tobins = await prepareCard(TOBIN, '2222222');
    const miras = await prepareCard(MIRA, '1111111');
    await correctMira({ passportNo: 'QZ4815O02', occupation: 'NURSE' });

    const changes = desk.region('Changed details');
    await expect(changes.getByRole('checkbox')).toHaveCount(2);
    await expect(changes.getByRole('deletion').first()).toHaveText('0');
    await expect(changes.getByRole('insertion').first()).toHaveText('O');
    await expect(miras.getByLabel('Card number')).toHaveValue('');
    await expect(miras.getByLabel('Card file')).toHaveValue('');
    await expect(page).toHaveTitle(/Changed/);
    await desk.cardPanel(TOBIN);
    await expect(tobins.getByLabel('Card number')).toHaveValue('2222222');
    await expect(desk.button('Upload card')).toHaveAccessibleDescription(TICK_FIRST);
    await expectAccessible(page);

    await changes.getByRole('checkbox').first().check();
    await page.reload();
    await expect(changes.getByRole('checkbox', { checked: true })).toHaveCount(1);
    await expect(desk.button('Continue with the new details')).toBeDisabled();
    await expect(desk.button('Complete')).toHaveAccessibleDescription(TICK_FIRST);

    await desk.tickOffChanges();
    await desk.uploadCard(MIRA);
    await desk.uploadCard(TOBIN);
    await desk.complete();
    expect((await application.read()).cards[0].filed.passportNo).toBe('QZ4815O02');
  });

  test('a change made while the page was closed is caught too', async () => {
    await takeIt();
    await desk.goTo('Payments');
    await application.change('accommodation', { province: 'Phuket' });
    await desk.open(application.reference);
    await expect(desk.region('Changed details')).toContainText(/Everyone.*BANGKOK.*PHUKET/);
  });

  test('an upload that beats the refresh is refused, and shows what changed', async ({
    server,
  }) => {
    await takeIt();
    const panel = await prepareCard(MIRA, '1111111');
    await holdBackRefresh(server);
    await correctMira({ birthDate: '1988-04-14' });
    const answer = page.waitForResponse(/cards$/);
    await desk.button('Upload card').click();

    expect((await (await answer).json()).error.code).toBe('stale_revision');
    await expect(desk.region('Changed details')).toContainText(/1988\/03\/14.*1988\/04\/14/);
    await expect(panel.getByLabel('Card number')).toHaveValue('');
    expect((await server.operator.get(`/applications/${application.id}`)).cards).toEqual([]);
  });

  test('a change behind the open confirmation stops a stale card', async () => {
    await takeIt();
    await desk.uploadCard(MIRA, { cardNumber: '1111111' });
    await desk.uploadCard(TOBIN);
    await desk.button('Complete').click();
    await correctMira({ passportNo: 'QZ4815O02' });
    await expect(page.getByRole('dialog')).toContainText(TICK_FIRST);
    await expect(desk.button('Publish')).toBeDisabled();
    await desk.button('Go back').click();
    await desk.tickOffChanges();

    await expect(desk.button('Complete')).toHaveAccessibleDescription('Cards ready: 1 of 2.');
    const panel = await prepareCard(MIRA, '1111111');
    await desk.button('Upload card').click();
    await expect(panel.getByRole('alert')).toContainText('needs a new submission');
  });

  test('a date moved past the window stops filing until it is released', async ({ server }) => {
    await takeIt();
    await application.change('dates', { arrivalDate: server.day(20) });
    await desk.tickOffChanges();
    await expect(desk.button('Complete')).toHaveAccessibleDescription(/not open yet/);
    await desk.button('Release').click();
    await expect.poll(async () => (await application.read()).status).toBe('scheduled');
  });
});

test.describe('after cards are issued', () => {
  let issued;
  test.beforeEach(async ({ server }) => {
    issued = (await server.operator.issueCards(application.id)).cards;
  });

  test('each traveller gets their own route, and old cards stay in the history', async () => {
    await correctMira({ occupation: 'NURSE' });
    await application.change('traveller', { givenNames: 'TOBYN' }, application.travellers[1].id);
    await takeIt();

    const correction = page.getByRole('group', { name: 'Correction' });
    await expect(correction).toContainText('Update the existing card');
    await expect(correction.locator('dd [translate=no]')).toHaveText([
      issued[0].cardNumber,
      '1988/03/14',
      'GBR',
    ]);
    await expectAccessible(page);
    await desk.uploadCard(MIRA, { cardNumber: issued[0].cardNumber });

    await expect(correction).toContainText('Make a new submission');
    await expect(correction.getByRole('insertion')).toHaveText('Y');
    await expect(desk.button('Reject').first()).toHaveAccessibleDescription(/cannot be rejected/);
    await desk.uploadCard('TOBYN QUILLFORD', { cardNumber: 'NEW7654' });
    await desk.complete();

    await expect(page.getByRole('list', { name: 'Card history' }).getByRole('listitem')).toHaveText(
      [/NEW7654\s*Published/, new RegExp(`${issued[1].cardNumber}\\s*Outdated`)],
    );
    expect((await application.read()).correctionPending).toBe(false);
  });

  test('a rejected request restores the details and keeps its reason', async () => {
    await application.change('accommodation', { name: 'Nowhere Inn' });
    await desk.open(application.reference);
    await desk.button('Reject').click();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await desk.reject('That hotel has closed.');

    await expect(desk.region('Requests')).toContainText(/Rejected.*That hotel has closed\./);
    expect((await application.read()).accommodation.name).toBe('Siam Hotel');
    expect(await desk.queueReferences()).toEqual([]);
  });

  test('a wrong card is recalled and replaced', async () => {
    await desk.open(application.reference);
    await desk.button('Recall').click();
    await expectAccessible(page);
    await desk.button('Recall the card').click();
    await desk.take();
    expect((await application.read()).cards.map(({ outdated }) => outdated)).toEqual([true, false]);

    await desk.uploadCard(MIRA, { cardNumber: 'RIGHT01' });
    await desk.complete();
    expect((await application.read()).cards).toMatchObject([
      { cardNumber: 'RIGHT01', outdated: false },
      { cardNumber: issued[1].cardNumber, outdated: false },
    ]);
  });
});
