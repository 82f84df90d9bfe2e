import { readFile } from 'node:fs/promises';
import { inspector } from './support/inspect.js';
import { expect, test } from './support/phone.js';
import { paidApplication } from './support/server.js';

const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

test('flights are found by airline and by origin, with no invented time', async ({
  phone,
  server,
  page,
}) => {
  const see = inspector({ ...phone, language: 'search' });
  const application = await paidApplication(server, { days: 10, flightLegs: [] });
  const search = page.getByRole('dialog').getByRole('textbox');
  await phone.openTracker(application);
  await phone.startChange('flight');
  await phone.fill({ flightNumber: 'BA1', destination: 'sin' });
  await expect(phone.text("doesn't land at a Thai airport")).toBeVisible();
  await phone.tap('Add connecting leg');
  await phone.tap('Search flights');
  await phone.tap(page.getByRole('tab', { name: 'By origin' }));
  await search.fill('singapore');
  await expect(phone.button(/SIN ·/)).toBeVisible();
  await see('origins');
  await phone.tap(/SIN ·/);
  await search.fill('SQ');
  const first = page
    .getByRole('dialog')
    .getByRole('button', { name: /^SQ\d+ · SIN–BKK/ })
    .first();
  await expect(first).toContainText('Check the time on your ticket');
  await see('flights');
  await phone.tap(first);
  await expect(phone.text("doesn't land at a Thai airport")).toBeHidden();
  await phone.submit();
  expect((await application.read()).flightLegs[1]).toMatchObject({
    carrierCode: 'SQ',
    destination: 'BKK',
    scheduledArrival: null,
    verified: 'unverified',
  });
});

test('a hotel fills what is known and asks for the address; offline the form stays', async ({
  phone,
  server,
  page,
}) => {
  const search = page.getByRole('dialog').getByRole('textbox');
  await phone.openTracker(await paidApplication(server, { days: 10 }));
  await phone.startChange('accommodation');
  await phone.tap('Search a hotel or an area');
  await search.fill('hilton pattaya');
  await expect(phone.button(/^Hilton Pattaya/)).toBeVisible();
  await inspector({ ...phone, language: 'search' })('places');
  await phone.tap(/^Hilton Pattaya/);
  await expect(phone.text('Check it against your booking')).toBeVisible();
  await expect(phone.opener('province')).toContainText('Chon Buri');
  await expect(phone.field('address')).toHaveValue('');
  phone.setOffline(true);
  await phone.tap('Search a hotel or an area');
  await search.fill('samui');
  await expect(phone.text("Search isn't available")).toBeVisible();
  await expect(phone.field('name')).toHaveValue('Hilton Pattaya');
});

test('a card is shared, printed and saved with no network', async ({ phone, server, page }) => {
  const application = await paidApplication(server);
  await server.operator.issueCards(application.id);
  await phone.open(application);
  await expect(phone.text('Works offline')).toBeVisible();
  phone.setOffline(true);
  await phone.tap('View cards');
  for (const action of ['Share', 'Save to Files', 'Save to gallery']) {
    const [download] = await Promise.all([page.waitForEvent('download'), phone.tap(action)]);
    expect(download.suggestedFilename()).toContain('MIRA-QUILLFORD');
    const { codes } = await server.operator.upload('/card-previews', {
      file: await readFile(await download.path()),
    });
    expect(codes).toHaveLength(1);
  }
  await page.evaluate(() => {
    window.print = () =>
      (window.printedPages = document.querySelectorAll('#card-sheets img').length);
  });
  await phone.tap('Print');
  await expect.poll(() => page.evaluate(() => window.printedPages)).toBe(1);
});

test('with notifications off, the Tracker still updates', async ({ phone, server, page }) => {
  const application = await paidApplication(server);
  await phone.open(application);
  await expect.poll(() => phone.notifications).toContain('Filing');
  await phone.tap(phone.byId('tab-Settings'));
  await phone.tap(page.getByRole('switch', { name: /^Notifications/ }));
  await server.operator.issueCards(application.id);
  await phone.openTracker();
  await expect(phone.button('View cards')).toBeVisible();
  expect(phone.notifications).not.toContain('Card ready');
});

test('Delete local data names what would be lost, then removes everything', async ({
  phone,
  server,
  page,
}) => {
  const application = await paidApplication(server);
  await server.operator.issueCards(application.id);
  await phone.open(application);
  await expect(phone.text('Works offline')).toBeVisible();
  await phone.tap(phone.byId('tab-Settings'));
  await phone.tap('Delete local data');
  await expect(page.getByRole('dialog')).toContainText(`${application.reference} · Mira Quillford`);
  await phone.tap('Delete');
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.open();
  await expect(phone.heading('Going to Thailand?')).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);
  const { origins } = await page.context().storageState({ indexedDB: true });
  expect(JSON.stringify(origins)).not.toMatch(/image\/|"records":\[\{/);
});

test('a failed write to storage is shown, and made good when there is room', async ({
  phone,
  server,
  page,
}) => {
  await phone.open();
  await page.evaluate(() => {
    window.setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await phone.tap('New application');
  await phone.pickDate('arrivalDate', server.day(3));
  await expect(phone.text('could not save your latest changes')).toBeVisible();
  await expect(phone.text('Saved on this phone')).toBeHidden();
  await page.evaluate(() => Object.assign(Storage.prototype, { setItem: window.setItem }) && null);
  await expect(phone.text('Saved on this phone')).toBeVisible();
  expect(await storedKeys(page)).toEqual([expect.stringContaining('/drafts/')]);
});

test('a server that does not answer times out after 15 seconds', async ({
  phone,
  server,
  page,
}) => {
  await phone.openTracker(await paidApplication(server, { days: 10 }));
  await page.route('**/cancel', () => {});
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      window.timeoutAsked = this.timeout;
      return send.call(this, body);
    };
  });
  await phone.tap('Cancel and get a refund');
  await phone.tap('Cancel and refund');
  await expect(phone.text('we could not confirm it')).toBeVisible({ timeout: 40_000 });
  expect(await page.evaluate(() => window.timeoutAsked)).toBe(15_000);
});
