import {
  entryLeg,
  isFlightNumber,
  isThaiAirport,
  landingDate,
  looksLikeBookingReference,
} from '@arrival-card/core';
import { formatDay } from '../text/format.js';

function numberDoubt({ flightNumber }) {
  if (!flightNumber || isFlightNumber(flightNumber)) return null;
  return looksLikeBookingReference(flightNumber)
    ? `${flightNumber} looks like a booking reference, not a flight number.`
    : `${flightNumber} does not look like a flight number.`;
}

function routeDoubt(leg, legs) {
  if (leg.destination && !isThaiAirport(leg.destination)) return 'No leg lands in Thailand.';
  const isGuess = legs.length > 1 && !(leg.origin && leg.destination);
  return isGuess && 'Airports are missing, so which leg enters Thailand is a guess.';
}

/** Reasons to check with the traveller before filing the flight that core picked. */
export function flightDoubts({ flightLegs, arrivalDate }) {
  if (flightLegs.length === 0) return [];
  const leg = entryLeg(flightLegs);
  if (!leg) return ['Every leg starts in Thailand. The form wants the flight from abroad.'];
  const lands = landingDate(flightLegs);
  return [
    numberDoubt(leg),
    routeDoubt(leg, flightLegs),
    lands && lands !== arrivalDate && `It lands on ${formatDay(lands)}, not on the arrival date.`,
  ].filter(Boolean);
}
