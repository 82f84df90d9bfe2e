// The six steps, filled in through the screens. `see` is called on each finished screen.
import { expect, startsWith } from './phone.js';

const nothing = async () => {};
const next = (phone) => phone.tap(phone.t('common.continue'));

export async function fillTrip(phone, arrivalDate, see = nothing) {
  await phone.tap(phone.t('home.new'));
  await phone.pickDate('arrivalDate', arrivalDate);
  await phone.pick('purpose', phone.t('purposes.holiday'));
  await phone.pick('boardedCountry', 'uk');
  await see('trip');
  await next(phone);
}

export async function addTraveller(
  phone,
  { givenNames = 'Mira', passportNo = 'qz 4815162', isFirst = true } = {},
  see = nothing,
) {
  await phone.tap(phone.t('traveller.add'));
  await phone.fill({
    surname: 'Quillford',
    givenNames,
    passportNo,
    passportExpiry: '22/09/2053',
    occupation: 'Teacher',
  });
  await phone.field('birthDate').pressSequentially('14031988');
  await phone.choose(phone.t('sexes.F'));
  if (isFirst) {
    await phone.pick('nationality', 'GBR');
    await phone.pick('residenceCountry', 'GBR');
  }
  await see('traveller');
  await phone.tap(phone.t('common.done'));
}

export async function fillAccommodation(phone, see = nothing) {
  await phone.fill({ name: 'Siam Hotel', address: '1 Rama 1 Rd' });
  await phone.pick('province', 'Bangkok');
  await see('accommodation');
  await next(phone);
}

export async function reachFlights(phone, arrivalDate, see = nothing) {
  await fillTrip(phone, arrivalDate, see);
  await addTraveller(phone, {}, see);
  await see('travellers');
  await next(phone);
  await fillAccommodation(phone, see);
}

export async function reachReview(phone, arrivalDate, see = nothing) {
  await reachFlights(phone, arrivalDate, see);
  await phone.fill({ flightNumber: 'tg 0911' });
  await see('flights');
  await next(phone);
  await phone.fill({ email: 'mira@example.com', phone: '+44 7700 900123' });
  await phone.tap(phone.page.getByRole('checkbox'));
  await see('contact');
  await next(phone);
  await expect(payButton(phone)).toBeEnabled();
  await see('review');
}

export const payButton = (phone) => phone.byId('pay');

export async function pay(phone, answer = 'payment.approve', see = nothing) {
  await phone.tap(payButton(phone));
  await expect(phone.text(phone.t('notice.testPayment'))).toBeVisible();
  await see('payment');
  await phone.tap(startsWith(phone.t(answer)));
}
