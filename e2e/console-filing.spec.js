import { HOUR, MINUTE } from '#core';
import { cardPdf, cardPng } from '../server/test/support/documents.js';
import { asUpload, openConsole } from './support/console.js';
import { expect, expectAccessible, paidApplication, test } from './support/server.js';

const MIRA = 'MIRA QUILLFORD';
const TOBIN = 'TOBIN QUILLFORD';

async function atWork(browser, server, options) {
  const application = await paidApplication(server, options);
  const desk = await openConsole(browser, server);
  await desk.open(application.reference);
  await desk.take();
  return { application, desk, page: desk.page };
}

test('values stand in the form’s order and spelling, and copy exactly', async ({
  browser,
  server,
}) => {
  const accommodation = {
    type: 'rental',
    name: 'Baan Suan',
    address: '9 Beach Rd',
    province: 'Pattaya',
  };
  const { desk, page } = await atWork(browser, server, { accommodation });
  const values = desk.region(MIRA);

  await expect(values.locator('dd [translate=no]')).toHaveText([
    ...['QUILLFORD', 'MIRA', 'QZ4815002', 'GBR', '1988/03/14', 'TEACHER', 'FEMALE', 'GBR', 'LEEDS'],
    ...['44', '7700900123', server.day(1).replaceAll('-', '/'), 'GBR', 'HOLIDAY', 'TG911'],
    ...['APARTMENT', 'CHON BURI', 'Baan Suan, 9 Beach Rd', 'GBR'],
  ]);
  await expect(values.getByText('Missing: ask the traveller')).toHaveCount(2);
  await expect(values).toContainText('Leave empty, unless');
  await desk.button('Copy Passport no.').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('QZ4815002');
  await expectAccessible(page);
});

test('a group is filed from one PDF, choosing each traveller’s QR code', async ({
  browser,
  server,
}) => {
  const { application, desk, page } = await atWork(browser, server, { travellerCount: 2 });
  const file = asUpload(await cardPdf(['QR-FIRST', 'QR-SECOND']), 'group.pdf');
  await expect(desk.button('Complete')).toHaveAccessibleDescription('Cards ready: 0 of 2.');

  const first = desk.region(`Card for ${MIRA}`);
  await first.getByLabel('Card file').setInputFiles(file);
  await first.getByLabel('Card number').fill('0a1b 2c3');
  await expect(desk.button('Upload card')).toHaveAccessibleDescription('Choose a QR code.');
  await first.getByRole('radio', { name: 'QR-FIRST' }).check();
  await expectAccessible(page);
  await desk.button('Enlarge page 1').click();
  await expectAccessible(page);
  await desk.button('Close').click();
  await desk.button('Upload card').click();

  const second = desk.region(`Card for ${TOBIN}`);
  await expect(second).toBeVisible();
  await second.getByLabel('Card file').setInputFiles(file);
  await second.getByLabel('Card number').fill('7654321');
  await second.getByRole('radio', { name: 'QR-FIRST' }).check();
  await desk.button('Upload card').click();
  await expect(second.getByRole('alert')).toContainText('belongs to another traveller');
  await second.getByRole('radio', { name: 'QR-SECOND' }).check();
  await desk.button('Upload card').click();
  await desk.complete();

  const { status, cards } = await application.read();
  expect(status).toBe('completed');
  expect(cards).toMatchObject([
    { cardNumber: '0A1B2C3', qrPayload: 'QR-FIRST' },
    { cardNumber: '7654321', qrPayload: 'QR-SECOND' },
  ]);
  await expect(desk.region('Timeline')).toContainText('Completed it operator@example.com');
  expect(await desk.queueReferences()).toEqual([]);
});

test('a bad file or number names its cause and loses nothing', async ({ browser, server }) => {
  const { desk, page } = await atWork(browser, server);
  await page.getByLabel('Card number').fill('12');
  await page.getByLabel('Card file').setInputFiles(asUpload(Buffer.from('a shopping list')));
  await expect(page.getByRole('alert')).toContainText(/PDF/);
  await page.getByLabel('Card file').setInputFiles(asUpload(await cardPng('QR-1')));
  await desk.button('Upload card').click();
  await expect(page.getByLabel('Card number')).toHaveAccessibleDescription(/7 or more/);
  await page.getByLabel('Card number').fill('1234567');
  await desk.button('Upload card').click();
  await expect(desk.button('Complete')).toBeEnabled();
});

test('the SAMPLE card can be downloaded and filed', async ({ browser, server }, testInfo) => {
  const { application, desk, page } = await atWork(browser, server);
  const downloading = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download a SAMPLE card' }).click();
  const download = await downloading;
  const saved = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(saved);
  await page.getByLabel('Card file').setInputFiles(saved);
  await desk.button('Upload card').click();
  await desk.complete();

  const [card] = (await application.read()).cards;
  expect(download.suggestedFilename()).toBe(`SAMPLE-${card.cardNumber}.pdf`);
});

test('an application is filed with the keyboard alone', async ({ browser, server }) => {
  const application = await paidApplication(server);
  const { page, button } = await openConsole(browser, server);
  async function press(target, key = 'Enter') {
    await expect(target).toBeEnabled();
    for (let tabs = 0; !(await target.evaluate((node) => node.matches(':focus'))); tabs += 1) {
      expect(tabs, `Tab reaches ${target}`).toBeLessThan(40);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }

  await press(page.getByRole('link', { name: application.reference }));
  await press(button('Take'));
  await expect(button('Release')).toBeFocused();
  await press(button('Copy Family name'));
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('QUILLFORD');
  const choosing = page.waitForEvent('filechooser');
  await press(page.getByLabel('Card file'), 'Space');
  await (await choosing).setFiles(asUpload(await cardPng('QR-KEYS')));
  await expect(page.getByRole('radio')).toBeChecked();
  await press(page.getByLabel('Card number'), '0');
  await page.keyboard.type('123456\n');
  await expect(button('Complete')).toBeFocused();
  await press(button('Complete'));
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(button('Complete')).toBeFocused();
  await press(button('Complete'));
  await press(button('Publish'));

  await expect(page.getByRole('link', { name: 'Back to the queue' })).toBeFocused();
  expect((await application.read()).cards).toMatchObject([{ cardNumber: '0123456' }]);
});

test('activity keeps a hold, and an open tab alone does not', async ({ browser, server }) => {
  const { application, desk, page } = await atWork(browser, server);
  const holdOf = async () => (await server.operator.get(`/applications/${application.id}`)).hold;
  await page.getByLabel('Card number').fill('1234567');

  await server.setTime(server.now() + 25 * MINUTE);
  const { activeAt } = await holdOf();
  await expect(async () => {
    await desk.button('Copy First name').click();
    expect((await holdOf()).activeAt).not.toBe(activeAt);
  }).toPass();

  await server.setTime(server.now() + HOUR);
  await expect(desk.button('Upload card')).toHaveAccessibleDescription(
    'Take this application first.',
  );
  await expect(page.getByLabel('Card number')).toHaveValue('1234567');
  await desk.take();
  await desk.button('Release').click();
  await expect.poll(holdOf).toBeNull();
});

test('another operator must take it over', async ({ browser, server }) => {
  const { application, desk } = await atWork(browser, server);
  const other = await openConsole(browser, server, {
    as: await server.addOperator('noi@example.com'),
  });
  await other.open(application.reference);
  await expect(other.button('Complete')).toHaveAccessibleDescription(/operator@example.com holds/);
  await other.button('Take over').click();
  await expectAccessible(other.page);
  await other.button('Take it over').click();

  await expect(other.button('Release')).toBeVisible();
  await expect(desk.page.getByText('Taken by noi@example.com')).toBeVisible();
  await expect(desk.button('Upload card')).toHaveAccessibleDescription(/noi@example.com holds/);
});

test('failing needs a reason, and refunds in full', async ({ browser, server }) => {
  const { application, desk, page } = await atWork(browser, server, { currency: 'JPY' });
  await desk.button('Mark as failed').click();
  await expect(desk.button('Fail and refund')).toBeDisabled();
  await expectAccessible(page);
  await desk.button('Go back').click();
  await desk.fail('The government site refuses this passport.');

  await expect(desk.region('Timeline')).toContainText('refuses this passport');
  await expect(desk.button('Refund')).toHaveAccessibleDescription('This application is closed.');
  const row = desk.paymentRow(application.reference);
  await expect(row).toContainText(/Refunded\s*Test/);
  await expect(row.getByText(`JPY ${application.priceMinor.toLocaleString('en')}`)).toHaveCount(2);
  await expectAccessible(page);
});

test('a scheduled application can be refunded, but not taken or failed', async ({
  browser,
  server,
}) => {
  const application = await paidApplication(server, { days: 10 });
  const desk = await openConsole(browser, server);
  await desk.open(application.reference);
  await expect(desk.button('Take')).toBeDisabled();
  await expect(desk.button('Mark as failed')).toHaveAccessibleDescription(/No filing is due/);
  await desk.refund('Paid twice by mistake.');
  await expect.poll(async () => (await application.read()).status).toBe('refunded');
});
