import { addDays, DAY, MINUTE, thaiDate, thaiMidnight } from './calendar.js';
import { landingTime } from './flights.js';

/** The server's settings that rules depend on. It sends its own to the phone with every answer. */
export const DEFAULT_RULES = {
  filingWindowDays: 3,
  operatorHours: '08:00-20:00',
  changeSettleMinutes: 15,
  changeGraceDays: 3,
};

export const filingOpensAt = (arrivalDate, rules) =>
  thaiMidnight(arrivalDate) - rules.filingWindowDays * DAY;

export const isWindowOpen = (arrivalDate, { now, rules }) =>
  now >= filingOpensAt(arrivalDate, rules);

export const changesEndAt = (arrivalDate, rules) =>
  thaiMidnight(arrivalDate) + (rules.changeGraceDays + 1) * DAY;

/** Today, tomorrow, or already past. */
export const arrivesWithinADay = (arrivalDate, now) => arrivalDate <= addDays(thaiDate(now), 1);

function sinceMidnight(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return (hours * 60 + minutes) * MINUTE;
}

/** `time` itself while staff are on duty. Hours may run past midnight; equal ends mean all day. */
export function nextOnDuty(time, rules) {
  const [start, end] = rules.operatorHours.split('-').map(sinceMidnight);
  const shiftLength = (end - start + DAY) % DAY || DAY;
  const intoShift = (time - thaiMidnight(thaiDate(time)) - start + DAY) % DAY;
  return intoShift < shiftLength ? time : time - intoShift + DAY;
}

export const isOnDuty = ({ now, rules }) => nextOnDuty(now, rules) === now;

export const isUltraAvailable = (arrivalDate, context) =>
  isWindowOpen(arrivalDate, context) && isOnDuty(context);

/**
 * When staff can next work on these details, if the traveller may land before then; else null.
 * With no landing time, they may land from the first minute of their arrival date.
 */
export function staffBackAfterLanding({ arrivalDate, flightLegs }, { now, rules }) {
  const workableAt = Math.max(now, filingOpensAt(arrivalDate, rules));
  const backAt = nextOnDuty(workableAt, rules);
  const landing = landingTime(flightLegs) ?? thaiMidnight(arrivalDate);
  return backAt > workableAt && landing < backAt ? backAt : null;
}
