// Invented people and trips, for every package's tests.
import { randomUUID } from 'node:crypto';

const GIVEN_NAMES = ['MIRA', 'TOBIN', 'ELSPETH', 'JORY', 'ODILE', 'CASPER'];

export const sampleTraveller = (index = 0, overrides) => ({
  id: randomUUID(),
  surname: 'QUILLFORD',
  givenNames: GIVEN_NAMES[index],
  sex: index % 2 ? 'M' : 'F',
  birthDate: `${1988 + index * 5}-03-14`,
  nationality: 'GBR',
  passportNo: `QZ48150${index}2`,
  passportExpiry: '2053-09-22',
  occupation: 'TEACHER',
  residenceCountry: 'GBR',
  residenceCity: 'LEEDS',
  visitedCountries: ['GBR'],
  source: 'manual',
  ...overrides,
});

export const sampleDetails = ({ travellerCount = 1, ...overrides }) => ({
  id: randomUUID(),
  departureDate: null,
  purpose: 'holiday',
  boardedCountry: 'GBR',
  speed: 'standard',
  email: 'mira@example.com',
  phone: '+447700900123',
  consent: true,
  travellers: Array.from({ length: travellerCount }, (_, index) => sampleTraveller(index)),
  accommodation: { type: 'hotel', name: 'Siam Hotel', address: '1 Rama 1 Rd', province: 'Bangkok' },
  flightLegs: [{ flightNumber: 'TG911', origin: 'LHR', destination: 'BKK' }],
  ...overrides,
});
