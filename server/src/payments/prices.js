import { readFileSync } from 'node:fs';
import { z } from 'zod';
import {
  arrivalDateError,
  filingOpensAt,
  invalid,
  isUltraAvailable,
  thaiDate,
  toThaiIso,
} from '#core';
import { SetupError } from '../settings.js';

const FALLBACK_CURRENCY = 'USD';
const minorUnits = z.int().positive();
const PRICE_LIST = z
  .record(
    z.string().regex(/^[A-Z]{3}$/),
    z.object({ exponent: z.int().min(0).max(4), standard: minorUnits, ultra: minorUnits }),
  )
  .refine((list) => list[FALLBACK_CURRENCY], `It needs a price in ${FALLBACK_CURRENCY}`);

export function loadPrices(file = new URL('../../prices.json', import.meta.url)) {
  try {
    return PRICE_LIST.parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new SetupError(`PRICES_FILE is not a price list:\n${cause}`);
  }
}

export function quote(priceList, { arrivalDate, speed, currency: wanted }, context) {
  const error = arrivalDateError(arrivalDate, thaiDate(context.now));
  if (error) throw invalid({ arrivalDate: error });
  const currency = priceList[wanted] ? wanted : FALLBACK_CURRENCY;
  const { exponent, ...prices } = priceList[currency];
  return {
    priceMinor: prices[speed],
    currency,
    exponent,
    prices,
    ultraAvailable: isUltraAvailable(arrivalDate, context),
    filingOpensAt: toThaiIso(filingOpensAt(arrivalDate, context.rules)),
  };
}
