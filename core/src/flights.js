import { isThaiAirport } from './airports.js';
import { thaiDate } from './calendar.js';
import { cleanCode } from './text.js';

const FLIGHT_NUMBER = /^([A-Z0-9]{2})(\d{1,4})([A-Z]?)$/;

export const isFlightNumber = (number) => FLIGHT_NUMBER.test(number);

/** 'tg 0911' is TG911. What fits no pattern is kept, since flights never block. */
export const cleanFlightNumber = (text) =>
  cleanCode(text).replace(
    FLIGHT_NUMBER,
    (_, carrier, digits, suffix) => `${carrier}${Number(digits)}${suffix}`,
  );

export function looksLikeBookingReference(text) {
  const code = cleanCode(text);
  return /^[A-Z0-9]{6}$/.test(code) && !isFlightNumber(code);
}

/** The leg that enters Thailand, which is not the last one if a domestic flight follows. */
export function entryLeg(legs) {
  const fromAbroad = legs.filter((leg) => !isThaiAirport(leg.origin));
  return (
    fromAbroad.find((leg) => isThaiAirport(leg.destination)) ?? fromAbroad[fromAbroad.length - 1]
  );
}

export const entryFlightNumber = (legs) => entryLeg(legs)?.flightNumber ?? null;

/** When the entering leg lands, in milliseconds, or null where nobody has said. */
export const landingTime = (legs) => Date.parse(entryLeg(legs)?.scheduledArrival) || null;

export function landingDate(legs) {
  const time = landingTime(legs);
  return time && thaiDate(time);
}

export function endsOutsideThailand(legs) {
  const destination = legs[legs.length - 1]?.destination;
  return Boolean(destination) && !isThaiAirport(destination);
}

export const withoutTimes = (legs) =>
  legs.map((leg) => ({
    ...leg,
    scheduledArrival: null,
    verified: leg.flightNumber ? 'unverified' : 'skipped',
  }));
