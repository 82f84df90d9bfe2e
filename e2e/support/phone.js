// A traveller with the app at phone size, for tests to direct.
import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { expect, test as base, watchPage } from './server.js';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  timezoneId: 'Europe/London',
  locale: 'en-GB',
};

/** The app's own words in a language, with the marks that it puts around right-to-left values. */
export function wordsIn(language) {
  const file = new URL(`../../app/src/locales/${language}.json`, import.meta.url);
  const escape = (value) => (['ar', 'he'].includes(language) ? `\u2068${value}\u2069` : value);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    initAsync: false,
    interpolation: { escape },
    resources: { [language]: { translation: JSON.parse(readFileSync(file)) } },
  });
  return i18n.t;
}

function recordNotifications() {
  window.Notification = class extends EventTarget {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title) {
      super();
      window.notified(title);
    }
    close() {}
  };
}

export async function newPhone(page, server, language = 'en') {
  const t = wordsIn(language);
  const notifications = [];
  const apiCalls = [];
  let offline = false;
  await watchPage(page, server);
  await page.exposeFunction('notified', (title) => notifications.push(title));
  await page.addInitScript(recordNotifications);
  // A phone has its bundle at hand, so being offline cuts off only the API.
  await page.route(
    (url) => url.origin === server.url && !url.pathname.startsWith('/app/'),
    (route) => {
      if (offline) return route.abort();
      const request = route.request();
      apiCalls.push({
        method: request.method(),
        path: new URL(request.url()).pathname,
        body: request.postData(),
      });
      return route.fallback();
    },
  );

  const visible = (locator) => locator.filter({ visible: true });
  const phone = {
    page,
    t,
    language,
    notifications,
    apiCalls,
    taps: 0,
    button: (name) => page.getByRole('button', { name, exact: typeof name === 'string' }).last(),
    text: (text) => visible(page.getByText(text)).first(),
    byId: (id) => visible(page.getByTestId(id)),
    heading: (name) => page.getByRole('heading', { name, exact: true }),
    field: (name) => page.getByRole('textbox', { name: startsWith(t(`fields.${name}`)) }).last(),
    opener: (name) =>
      page.getByRole('button', { name: startsWith(t(`fields.${name}`), ': ') }).first(),
    status: () => phone.byId('status'),
    setOffline(value) {
      offline = value;
    },

    /** Starts the app afresh, as after it was killed. With an application, as its traveller. */
    async open(application) {
      if (application) {
        await page.addInitScript((token) => {
          if (location.protocol === 'about:' || sessionStorage.seeded) return;
          sessionStorage.seeded = 'yes';
          localStorage.setItem('arrival-card/installToken', token);
        }, application.device.token);
      }
      await page.goto(`${server.url}/app/`);
      await expect(phone.heading(t('home.title'))).toBeVisible();
    },

    async tap(target) {
      phone.taps += 1;
      await (
        typeof target === 'string' || target instanceof RegExp ? phone.button(target) : target
      ).click();
    },
    choose: (name) => phone.tap(page.getByRole('radio', { name, exact: true })),

    async openTracker(application) {
      await phone.open(application);
      await phone.tap(phone.byId('trip-card').first());
      await expect(phone.status()).toBeVisible();
    },

    async pickDate(name, date) {
      await phone.tap(phone.opener(name));
      const days = page.getByTestId(/^day-/);
      const day = page.getByTestId(`day-${date}`);
      await expect(days.first()).toBeVisible();
      while (!(await day.isVisible())) {
        const earlier = (await days.first().getAttribute('data-testid')) > `day-${date}`;
        await phone.tap(t(earlier ? 'calendar.previous' : 'calendar.next'));
      }
      await phone.tap(day);
    },

    /** Searches a field's list and takes the best match. */
    async pick(name, query) {
      await phone.tap(phone.opener(name));
      const list = page.getByRole('dialog').last();
      await list.getByRole('textbox').fill(query);
      await phone.tap(list.getByRole('radio').or(list.getByRole('checkbox')).first());
      if (name === 'visitedCountries') await phone.tap(t('common.done'));
    },

    async fill(values) {
      for (const [name, value] of Object.entries(values)) await phone.field(name).fill(value);
    },

    /** From the Tracker to a change form. */
    async startChange(kind, traveller) {
      await phone.tap(t('changes.title'));
      await phone.tap(startsWith(t(`changes.kinds.${kind}`)));
      if (traveller)
        await phone.tap(page.getByRole('dialog').getByRole('button', { name: traveller }));
    },

    async submit() {
      await phone.tap(t('changes.submit'));
      await expect(phone.status()).toBeVisible();
    },
    leave: () => phone.tap(t('common.goBack')),
  };
  return phone;
}

/** Matches a name that starts with `text`, whatever direction marks stand around it. */
export const startsWith = (text, later = '') =>
  new RegExp(`^\u2068?${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}.*${later}`);

export const test = base.extend({
  language: ['en', { option: true }],
  viewport: PHONE.viewport,
  hasTouch: PHONE.hasTouch,
  timezoneId: PHONE.timezoneId,
  locale: ({ language }, provide) => provide(language === 'en' ? PHONE.locale : language),
  phone: async ({ page, server, language }, provide) =>
    provide(await newPhone(page, server, language)),
});

export { expect };
