// The machine-readable zone of a passport: ICAO Doc 9303, part 4 ("TD3").

const TD3_LINE = /^[A-Z0-9<]{44}$/;
const WEIGHTS = [7, 3, 1];
const FURTHEST_EXPIRY_YEARS = 50;

// Where each value stands in the second line. Its check digit follows it.
const CHECKED_SPANS = {
  passportNo: [0, 9],
  birthDate: [13, 19],
  passportExpiry: [21, 27],
  optionalData: [28, 42],
};

/** The check digit of a run of MRZ characters, as a one-character string. */
export function mrzCheckDigit(text) {
  const values = [...text].map((char) => (char === '<' ? 0 : parseInt(char, 36)));
  return String(values.reduce((sum, value, place) => sum + value * WEIGHTS[place % 3], 0) % 10);
}

function failedChecks(line) {
  const spans = Object.entries(CHECKED_SPANS);
  const failed = spans
    .filter(([field, [start, end]]) => {
      const leftBlank = field === 'optionalData' && /^<+$/.test(line.slice(start, end + 1));
      return !leftBlank && mrzCheckDigit(line.slice(start, end)) !== line[end];
    })
    .map(([field]) => field);
  const composite = spans.map(([, [start, end]]) => line.slice(start, end + 1)).join('');
  return mrzCheckDigit(composite) === line[43] ? failed : [...failed, 'composite'];
}

function existsInCalendar(date) {
  const [year, month, day] = date.split('-').map(Number);
  const moment = new Date(Date.UTC(year, month - 1, day));
  return moment.getUTCMonth() === month - 1 && moment.getUTCDate() === day;
}

/** Gives YYMMDD the latest century that keeps it on or before `limit`. */
function latestDate(yymmdd, limit) {
  if (!/^\d{6}$/.test(yymmdd)) return null;
  const rest = yymmdd.replace(/(..)(..)(..)/, '$1-$2-$3');
  const century = Number(limit.slice(0, 2));
  const date = `${rest <= limit.slice(2) ? century : century - 1}${rest}`;
  return existsInCalendar(date) ? date : null;
}

const yearsAfter = (date, years) => `${Number(date.slice(0, 4)) + years}${date.slice(4)}`;
const words = (text) => text.replace(/<+/g, ' ').trim();
const withoutFiller = (text) => text.replace(/</g, '');
const isTd3Line = (line) => typeof line === 'string' && TD3_LINE.test(line);

/**
 * Reads a passport's two lines into `{ fields, badFields, nameMayBeCut }`, or gives null for
 * anything else. A failed check digit is listed in `badFields` and never hides its value.
 * `today` (YYYY-MM-DD) settles the century of each date.
 */
export function parseTd3(lines, { today }) {
  if (!Array.isArray(lines) || lines.length !== 2) return null;
  const [first, second] = lines;
  if (!isTd3Line(first) || !isTd3Line(second) || first[0] !== 'P') return null;

  const value = (field) => second.slice(...CHECKED_SPANS[field]);
  const [surname, ...givenNames] = first.slice(5).split('<<');
  const nationality = withoutFiller(second.slice(10, 13));
  return {
    fields: {
      surname: words(surname),
      givenNames: words(givenNames.join('<')),
      sex: 'MF'.includes(second[20]) ? second[20] : 'X',
      birthDate: latestDate(value('birthDate'), today),
      nationality: nationality === 'D' ? 'DEU' : nationality,
      passportNo: withoutFiller(value('passportNo')),
      passportExpiry: latestDate(value('passportExpiry'), yearsAfter(today, FURTHEST_EXPIRY_YEARS)),
    },
    badFields: failedChecks(second),
    nameMayBeCut: first[43] !== '<',
  };
}
