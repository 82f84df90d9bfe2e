// One schema per kind of value. Each cleans what was typed, then fails with a code that says why.
import { z } from 'zod';
import { isDate, toThaiIso } from './calendar.js';
import { COUNTRIES, NATIONALITIES } from './countries.js';
import { cleanFlightNumber } from './flights.js';
import { MAX_NAME_LENGTH, MAX_OCCUPATION_LENGTH } from './governmentForm.js';
import { findProvince } from './provinces.js';
import {
  cleanCode,
  cleanEnglish,
  cleanName,
  cleanPhone,
  cleanText,
  findAmbiguousLetter,
  NO_SURNAME,
} from './text.js';

export const MAX_MESSAGE_LENGTH = 2000;
const MAX_VISITED_COUNTRIES = 20;

const wrongType = { error: ({ input }) => (input == null ? 'required' : 'invalid') };

/** `rules` each give a problem, or nothing. The first problem is the one reported. */
const text = (clean, ...rules) =>
  z.string(wrongType).transform((typed, context) => {
    const value = clean(typed);
    const problem = rules.reduce(
      (found, rule) => found || rule(value),
      !value && { code: 'required' },
    );
    if (problem)
      context.addIssue({ code: 'custom', message: problem.code, params: problem.params });
    return value;
  });

const must = (test, code) => (value) => !test(value) && { code };
const matches = (pattern, code) => must((value) => pattern.test(value), code);
const atMost = (max) => (value) => value.length > max && { code: 'too_long', params: { max } };
const inEnglish = matches(/^[ -~]+$/, 'english_only');
const upperEnglish = (typed) => cleanEnglish(typed).toUpperCase();

function unambiguous(name) {
  const letter = findAmbiguousLetter(name);
  return letter && { code: 'name_ambiguous', params: { letter } };
}

const isBlank = (value) => value == null || (typeof value === 'string' && !cleanText(value));

export const optional = (schema, fallback = null) =>
  z.preprocess((value) => (isBlank(value) ? fallback : value), schema.nullable());

export const oneOf = (values, clean = cleanText) =>
  text(
    clean,
    must((value) => values.includes(value), 'choose'),
  );

const nameRules = [unambiguous, matches(/^[A-Z ]+$/, 'name_letters'), atMost(MAX_NAME_LENGTH)];
export const givenNames = text(cleanName, ...nameRules);
export const surname = text(
  cleanName,
  ...nameRules.map((rule) => (name) => name !== NO_SURNAME && rule(name)),
);

// German passports say D, and the government form says DEU.
const cleanCountry = (typed) => cleanCode(typed).replace(/^D$/, 'DEU');
export const country = oneOf(COUNTRIES, cleanCountry);
export const nationality = oneOf(NATIONALITIES, cleanCountry);
export const countries = z
  .array(country, wrongType)
  .max(MAX_VISITED_COUNTRIES, 'too_many_countries')
  .transform((codes) => [...new Set(codes)].sort());

const isPlausibleDate = (value) => isDate(value) && value >= '1900' && value < '2200';
export const date = text(cleanText, must(isPlausibleDate, 'date_invalid'));

const isoMoment = z.iso.datetime({ offset: true });
export const moment = text(
  cleanText,
  must(
    (value) => isoMoment.safeParse(value).success && isPlausibleDate(value.slice(0, 10)),
    'landing_incomplete',
  ),
).transform((value) => toThaiIso(Date.parse(value)));

const emailAddress = z.email({ pattern: z.regexes.html5Email });
export const email = text(
  (typed) => cleanText(typed).toLowerCase(),
  atMost(254),
  must(
    (value) => emailAddress.safeParse(value).success && /\.[a-z][a-z0-9-]+$/.test(value),
    'email_invalid',
  ),
);

export const id = z.guid(wrongType);
export const passportNo = text(cleanCode, matches(/^[A-Z0-9]{1,9}$/, 'passport_invalid'));
export const phone = text(cleanPhone, matches(/^\+[1-9]\d{6,14}$/, 'phone_invalid'));
export const postcode = text(cleanCode, matches(/^\d{5}$/, 'postcode_invalid'));
export const airport = text(cleanCode, matches(/^[A-Z]{3}$/, 'airport_invalid'));
export const carrierCode = text(cleanCode, matches(/^[A-Z0-9]{2,3}$/, 'invalid'));
export const flightNumber = text(cleanFlightNumber, inEnglish, atMost(20));
export const english = (max) => text(cleanEnglish, inEnglish, atMost(max));
export const city = text(upperEnglish, inEnglish, atMost(100));
export const occupation = text(
  upperEnglish,
  inEnglish,
  matches(/^\D+$/, 'no_digits'),
  atMost(MAX_OCCUPATION_LENGTH),
);
export const province = text(
  (typed) => typed.trim(),
  must(findProvince, 'province_unknown'),
).transform(findProvince);
export const degrees = (limit) => z.number(wrongType).min(-limit, 'invalid').max(limit, 'invalid');
export const consent = z.literal(true, 'consent_required');

/** Free text in any script, kept as written. PostgreSQL cannot store NUL. */
export const message = text(
  (typed) => typed.replaceAll('\0', '').trim(),
  atMost(MAX_MESSAGE_LENGTH),
);

/**
 * Reads each field of `shape` from `input`, into `{ value, errors }`. A bad field keeps what was
 * typed, so that a form can still show the good ones as they will be filed.
 */
export function readFields(shape, input) {
  const value = {};
  const errors = {};
  for (const [field, schema] of Object.entries(shape)) {
    const { success, data, error } = schema.safeParse(input?.[field]);
    value[field] = success ? data : input?.[field];
    if (!success) errors[field] = { code: error.issues[0].message, params: error.issues[0].params };
  }
  return { value, errors };
}
