import { cleanText, field, hasErrors, invalid, MAX_ADDRESS_LENGTH, readFields } from '#core';
import { createDirectory } from './directory.js';
import { searchFlights } from './flightSearch.js';
import { searchPlaces } from './placeSearch.js';

const FLIGHT_QUERY = {
  date: field.date,
  airline: field.optional(field.carrierCode),
  origin: field.optional(field.airport),
};

function readFlightQuery(query) {
  const { value, errors } = readFields(FLIGHT_QUERY, query);
  if (value.airline === null && value.origin === null) errors.airline = { code: 'required' };
  if (hasErrors(errors)) throw invalid(errors);
  return value;
}

function readSearchText({ q = '' }) {
  if (typeof q !== 'string') throw invalid({ q: { code: 'invalid' } });
  const text = cleanText(q);
  if (text.length > MAX_ADDRESS_LENGTH) {
    throw invalid({ q: { code: 'too_long', params: { max: MAX_ADDRESS_LENGTH } } });
  }
  return text;
}

export async function catalogRoutes(app, { db }) {
  const { searchAirlines, searchAirports } = createDirectory(db);
  const list = (path, readQuery, search) =>
    app.get(path, async ({ query }) => ({ items: await search(readQuery(query)) }));

  list('/flights', readFlightQuery, (query) => searchFlights(db, query));
  list('/airlines', readSearchText, searchAirlines);
  list('/airports', readSearchText, searchAirports);
  list('/places', readSearchText, (text) => searchPlaces(db, text));
}
