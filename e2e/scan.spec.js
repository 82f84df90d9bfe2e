import { launchFacing } from './support/camera.js';
import { inspector } from './support/inspect.js';
import { td3Lines, withWrongCheckDigit } from './support/passport-image.js';
import { expect, newPhone, PHONE, test } from './support/phone.js';
import { paidApplication } from './support/server.js';
import { fillTrip } from './support/wizard.js';

const PASSPORT = {
  surname: 'OKONMAH',
  givenNames: 'IDRIS JOEL',
  sex: 'M',
  birthDate: '1979-11-02',
  nationality: 'CAN',
  passportNo: 'GO60B8S51',
  passportExpiry: '2054-05-17',
};

let browser;
test.afterEach(() => browser.close());

/** A phone whose camera is pointed at these lines. */
async function phoneFacing(server, lines, answer) {
  browser = await launchFacing(lines, { answer });
  return newPhone(await (await browser.newContext(PHONE)).newPage(), server);
}

async function startScan(phone, server) {
  await phone.open();
  await fillTrip(phone, server.day(10));
  await phone.tap('Add traveller');
  await phone.tap('Scan passport');
}

async function expectNothingStoredOrSent(phone) {
  const stored = await phone.page.evaluate(async () => ({
    text: JSON.stringify([localStorage, sessionStorage]),
    caches: await caches.keys(),
    files: await Array.fromAsync((await navigator.storage.getDirectory()).keys()),
  }));
  const { origins } = await phone.page.context().storageState({ indexedDB: true });
  const records = origins
    .flatMap(({ indexedDB }) => indexedDB)
    .flatMap(({ stores }) => stores)
    .flatMap((store) => store.records);
  expect([stored.caches, stored.files, records]).toEqual([[], [], []]);
  expect(stored.text.length).toBeLessThan(2000);
  expect(phone.apiCalls.filter(({ path }) => path !== '/health')).toEqual([]);
}

test('4. Good scan', async ({ server }) => {
  const phone = await phoneFacing(server, td3Lines(PASSPORT));
  await startScan(phone, server);
  await expect(phone.heading('Check against the passport')).toBeVisible();
  await expect(phone.field('givenNames')).toHaveValue('IDRIS JOEL');
  await expect(phone.field('birthDate')).toHaveValue('02/11/1979');
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await phone.tap('Use these details');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.field('passportNo')).toHaveValue('GO60B8S51');
  await expect(phone.opener('nationality')).toContainText('Canada');
  await expectNothingStoredOrSent(phone);
});

test('5. Bad check digit', async ({ server }) => {
  const phone = await phoneFacing(server, withWrongCheckDigit(td3Lines(PASSPORT), 'passportNo'));
  await startScan(phone, server);
  await expect(phone.text('This may be misread')).toBeVisible();
  await expect(phone.field('passportNo')).toHaveAttribute('aria-invalid', 'true');
  await expect(phone.field('birthDate')).toHaveAttribute('aria-invalid', 'false');
  await phone.fill({ passportNo: 'G060B8S51' });
  await expect(phone.text('This may be misread')).toBeHidden();
  await phone.fill({ passportNo: PASSPORT.passportNo });
  await inspector({ ...phone, language: 'scan' })('confirm');
  await phone.fill({ passportNo: 'G060B8S51' });
  await phone.tap('Use these details');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.field('passportNo')).toHaveValue('G060B8S51');
  await expectNothingStoredOrSent(phone);
});

test('a denied camera leaves the manual form open, with a notice', async ({ server }) => {
  const phone = await phoneFacing(server, td3Lines(PASSPORT), 'deny');
  await startScan(phone, server);
  await expect(phone.text('The camera is not allowed')).toBeVisible();
  await expect(phone.field('surname')).toBeEditable();
});

test('no reading after a while leads to the manual form', async ({ server }) => {
  const phone = await phoneFacing(
    server,
    td3Lines(PASSPORT).map((line) => line.replace(/^P/, 'V')),
  );
  await phone.page.clock.install();
  await startScan(phone, server);
  await expect(phone.text('No picture is saved or sent')).toBeVisible();
  await inspector({ ...phone, language: 'scan' })('camera');
  await phone.page.clock.fastForward(30_000);
  await expect(phone.text("We couldn't read the passport")).toBeVisible();
});

test('a new passport with a single name is scanned in Changes', async ({ server }) => {
  const application = await paidApplication(server);
  const phone = await phoneFacing(server, td3Lines({ ...PASSPORT, givenNames: '' }));
  await phone.openTracker(application);
  await phone.startChange('passport');
  await phone.tap('Scan passport');
  await phone.tap('Use these details');
  await phone.submit();
  expect((await application.read()).travellers).toMatchObject([
    { ...PASSPORT, surname: '-', givenNames: 'OKONMAH', source: 'scan' },
  ]);
});
