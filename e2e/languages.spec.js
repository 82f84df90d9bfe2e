import { isRightToLeft } from '#core';
import { inspector } from './support/inspect.js';
import { expect, startsWith, test, wordsIn } from './support/phone.js';
import { paidApplication } from './support/server.js';
import { fillTrip, pay, reachReview } from './support/wizard.js';

const TOURS = (process.env.TOUR_LANGUAGES ?? 'en,ar,de').split(',');

async function changeDate(phone, date, see = async () => {}) {
  await phone.tap(phone.t('changes.title'));
  await see('changes');
  await phone.tap(startsWith(phone.t('changes.kinds.dates')));
  await phone.pickDate('arrivalDate', date);
  await phone.choose(phone.t('changes.flightAnswers.same'));
  await see('change-dates');
  await phone.submit();
}

for (const language of TOURS) {
  test.describe(language, () => {
    test.use({ language });

    test('the main job and a date change, on screens that are all accessible', async ({
      phone,
      server,
      page,
    }) => {
      test.slow();
      const { t } = phone;
      const see = inspector(phone);
      await phone.open();
      await see('empty');
      await reachReview(phone, server.day(10), see);
      await expect(phone.text('1 Rama 1 Rd')).toHaveCSS('direction', 'ltr');
      await pay(phone, 'payment.approve', see);
      await expect(phone.status()).toContainText(t('status.scheduled'));
      await see('tracker');
      const back = await phone.button(t('common.goBack')).boundingBox();
      expect(back.x > page.viewportSize().width / 2).toBe(isRightToLeft(language));
      await phone.tap(t('cancel.link'));
      await see('cancel');
      await phone.tap(t('common.keep'));

      await changeDate(phone, server.day(1), see);
      await see('correction-pending');
      const [{ id, arrivalDate, reference }] = (await server.operator.get('/queue')).items;
      expect(arrivalDate).toBe(server.day(1));
      await server.operator.issueCards(id);
      await phone.tap(t('cards.view'));
      await expect(phone.button(t('cards.document'))).toBeEnabled();
      await see('card');
      for (const view of ['fullScreen', 'document']) {
        await phone.tap(t(`cards.${view}`));
        await see(view);
        await phone.tap(t('common.close'));
      }
      const { subject } = (await server.emails()).at(-1);
      expect(subject).toContain(
        t('email.cardsSubject', { reference, interpolation: { escapeValue: false } })
          .split(reference)[0]
          .trim(),
      );
      expect(phone.notifications).toContain(t('events.completed'));
      await phone.leave();

      await phone.startChange('passport');
      await phone.fill({ passportNo: 'QZ4815I62', surname: 'Müller' });
      await see('ambiguous-name');
      await phone.tap('MUELLER');
      await phone.byId('preview').scrollIntoViewIfNeeded();
      await see('change-passport');
      await phone.submit();
      await phone.tap(t('support.title'));
      await page.getByRole('textbox').fill('Is TG911 right?');
      await phone.tap(t('support.send'));
      const [reply] = (await server.operator.get(`/replies?applicationId=${id}`)).items;
      await server.operator.post(`/applications/${id}/messages`, {
        id: crypto.randomUUID(),
        body: reply.body,
      });
      await expect(phone.text(t(`replies.${reply.key}`))).toBeVisible();
      await see('support');

      await phone.open();
      await phone.tap(t('home.new'));
      await phone.tap(phone.opener('arrivalDate'));
      await see('calendar');
      await phone.tap(page.getByTestId(`day-${server.day(2)}`));
      await phone.tap(phone.opener('boardedCountry'));
      await see('picker');
      await phone.tap(t('common.close'));
      await phone.tap(t('common.continue'));
      await see('errors');
      await phone.leave();
      await see('my-cards');
      await phone.tap(phone.byId('tab-Settings'));
      await see('settings');
      await phone.tap(t('settings.delete'));
      await see('delete');
      await phone.tap(t('common.keep'));
      await phone.tap(t('privacy.title'));
      await see('privacy');
    });
  });
}

for (const language of ['ar', 'hi', 'my', 'th']) {
  test.describe(language, () => {
    test.use({ language });

    test('a date change is sent in ASCII digits, and shown in the Gregorian year', async ({
      phone,
      server,
    }) => {
      const application = await paidApplication(server, { days: 10 });
      const date = server.day(12);
      await phone.openTracker(application);
      await changeDate(phone, date, async (screen) => {
        if (screen === 'change-dates')
          await expect(phone.opener('arrivalDate')).toContainText(date.slice(0, 4));
      });
      expect((await application.read()).changes).toMatchObject([{ after: { arrivalDate: date } }]);
    });
  });
}

test('switching language loses nothing typed, is remembered, and loads only that language', async ({
  phone,
  server,
  page,
}) => {
  const scripts = [];
  page.on('request', (request) =>
    scripts.push(...(request.url().match(/(?<=\/)[a-zA-Z-]+(?=-\w{32}\.js$)/) ?? [])),
  );
  await phone.open();
  await fillTrip(phone, server.day(10));
  await phone.tap('Add traveller');
  await phone.fill({ surname: 'Quillf' });
  await phone.leave();
  await phone.leave();
  await phone.tap(phone.byId('tab-Settings'));
  await phone.tap(phone.byId('language'));
  await page.getByRole('textbox').fill('עברית');
  await phone.choose('עברית');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');

  const t = wordsIn('he');
  await page.goto(`${server.url}/app/`);
  await expect(phone.heading(t('home.title'))).toBeVisible();
  await phone.tap(phone.byId('trip-card'));
  await phone.tap(/Quillf/);
  await expect(page.getByRole('textbox', { name: t('fields.surname'), exact: true })).toHaveValue(
    'Quillf',
  );
  await expect(page.getByRole('textbox', { name: t('fields.passportNo') })).toHaveCSS(
    'direction',
    'ltr',
  );
  expect(scripts).toContain('he');
  expect(scripts).not.toContain('de');
});
