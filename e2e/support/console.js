// An operator at the console, for tests to direct. Every action goes through the real pages.
import { cardPng } from '../../server/test/support/documents.js';
import { expect, newCardNumber, OPERATOR, watchPage } from './server.js';

const LAPTOP = { width: 1366, height: 768 };

export const asUpload = (buffer, name = 'card.png') => ({
  name,
  mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'image/png',
  buffer,
});

export async function signIn(scope, { email, password } = OPERATOR) {
  await scope.getByLabel('Email', { exact: true }).fill(email);
  await scope.getByLabel('Password').fill(password);
  await scope.getByRole('button', { name: 'Sign in' }).click();
}

/** With `staySignedIn`, a sign-in that lapses when the clock is moved is renewed by itself. */
export async function openConsole(browser, server, { as = OPERATOR, staySignedIn = true } = {}) {
  const context = await browser.newContext({
    viewport: LAPTOP,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const page = await context.newPage();
  await watchPage(page, server);

  const button = (name, scope = page) => scope.getByRole('button', { name, exact: true });
  const region = (name) => page.getByRole('region', { name, exact: true });
  const link = (name) =>
    page.getByRole('navigation', { name: 'Console' }).getByRole('link', { name });
  const heading = (name) => page.getByRole('heading', { level: 1, name, exact: true });

  await page.goto(`${server.url}/console/`);
  await signIn(page, as);
  await expect(heading('Queue')).toBeVisible();
  if (staySignedIn) {
    const lapsed = page.getByRole('dialog', { name: 'Sign in again' });
    await page.addLocatorHandler(lapsed, () => signIn(lapsed, as));
  }

  /** Loads a page afresh, so that what it shows is no older than this call. */
  async function goTo(name) {
    await page.reload();
    if (staySignedIn) {
      const entrance = heading('Operators’ console').locator('..').getByLabel('Password');
      await expect(entrance.or(page.getByRole('banner'))).toBeVisible();
      if (await entrance.isVisible()) await signIn(page, as);
    }
    await link(name).click();
    await expect(heading(name)).toBeVisible();
    await expect(page.getByText('Loading…')).toHaveCount(0);
  }

  async function open(reference) {
    await goTo('Queue');
    await page.getByRole('searchbox').fill(reference);
    await page.getByRole('searchbox').press('Enter');
    await page.getByRole('table', { name: 'All' }).getByRole('link', { name: reference }).click();
    await expect(heading(reference)).toBeVisible();
  }

  async function confirm(opener, confirmLabel, reason) {
    await opener.click();
    const dialog = page.getByRole('dialog');
    if (reason) await dialog.getByLabel('Reason').fill(reason);
    await button(confirmLabel, dialog).click();
    await expect(dialog).toBeHidden();
  }

  /** Shows a traveller, and gives the panel that holds their upload form and cards. */
  async function cardPanel(name) {
    const tabs = page.getByRole('group', { name: 'Travellers' });
    const panel = region(`Card for ${name}`);
    const tab = tabs.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
    await expect(tab.or(panel).first()).toBeVisible();
    if (await tab.isVisible()) await tab.click();
    return panel;
  }

  return {
    page,
    button,
    region,
    goTo,
    open,
    cardPanel,

    async take() {
      await button('Take').click();
      await expect(button('Release')).toBeVisible();
    },

    async uploadCard(name, { cardNumber = newCardNumber(), qrText = `QR-${cardNumber}` } = {}) {
      const panel = await cardPanel(name);
      await panel.getByLabel('Card file').setInputFiles(asUpload(await cardPng(qrText)));
      await panel.getByLabel('Card number').fill(cardNumber);
      await button('Upload card', panel).click();
      await expect(
        page.getByText('Uploaded', { exact: true }).locator('..').getByText(cardNumber),
      ).toBeAttached();
    },

    complete: () => confirm(button('Complete'), 'Publish'),
    fail: (reason) => confirm(button('Mark as failed'), 'Fail and refund', reason),
    refund: (reason) => confirm(button('Refund'), 'Refund in full', reason),
    /** Rejects the newest open request. */
    reject: (reason) => confirm(button('Reject').first(), 'Reject the request', reason),

    /** Waits for the warning that details have changed, and ticks off all of it. */
    async tickOffChanges() {
      const changes = region('Changed details');
      await expect(changes).toBeVisible();
      for (const box of await changes.getByRole('checkbox').all()) await box.check();
      await button('Continue with the new details').click();
      await expect(changes).toBeHidden();
    },

    /** Ends on that application's thread. */
    async reply(reference, text) {
      await open(reference);
      await region('Contact').getByRole('link').click();
      const box = page.getByRole('textbox', { name: 'Reply' });
      await box.fill(text);
      await button('Send').click();
      await expect(box).toHaveValue('');
      await expect(page.getByRole('log')).toContainText(text);
    },

    /** In working order, with those that wait for the traveller last. */
    async queueReferences() {
      await goTo('Queue');
      return page.getByRole('table').getByRole('link').allTextContents();
    },

    /** A locator on the Payments page. Using it waits for that page, which this call opens. */
    paymentRow(reference) {
      // If this fails, so does whatever uses the locator.
      link('Payments')
        .click()
        .catch(() => {});
      return page.getByRole('table', { name: 'Payments' }).getByRole('row', { name: reference });
    },

    close: () => context.close(),
  };
}
