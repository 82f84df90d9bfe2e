export const STATUSES = {
  draft: { label: 'Unpaid', tone: 'plain' },
  paid: { label: 'Paid', tone: 'info' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  filing: { label: 'Filing', tone: 'accent' },
  completed: { label: 'Completed', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
  cancelled: { label: 'Cancelled', tone: 'plain' },
  refunded: { label: 'Refunded', tone: 'plain' },
};

export const REQUEST_STATUSES = {
  open: { label: 'Open', tone: 'warn' },
  done: { label: 'Done', tone: 'good' },
  withdrawn: { label: 'Withdrawn', tone: 'plain' },
  rejected: { label: 'Rejected', tone: 'bad' },
};

export const REQUEST_KINDS = {
  dates: 'Trip change',
  traveller: 'Traveller change',
  passport: 'Passport change',
  flight: 'Flight change',
  accommodation: 'Accommodation change',
  contact: 'Contact change',
};

export const EVENT_LABELS = {
  received: 'Paid, details received',
  scheduled: 'Filing scheduled',
  filing: 'Filing due',
  completed: 'Cards published',
  failed: 'Filing failed',
  cancelled: 'Cancelled',
  refunded: 'Refunded',
  card_recalled: 'Card recalled',
  correction_requested: 'Change requested',
  correction_done: 'Change done',
  correction_withdrawn: 'Change withdrawn',
  correction_rejected: 'Change rejected',
};

export const ACTION_LABELS = {
  claim: 'Took it',
  release: 'Released it',
  upload: 'Uploaded a card',
  recall: 'Recalled a card',
  complete: 'Completed it',
  fail: 'Marked it failed',
  refund: 'Refunded it',
  reject: 'Rejected a change',
  reply: 'Wrote to the traveller',
};

export const FIELD_LABELS = {
  surname: 'Family name',
  givenNames: 'First name',
  passportNo: 'Passport no.',
  passportExpiry: 'Passport expiry',
  nationality: 'Nationality',
  birthDate: 'Date of birth',
  occupation: 'Occupation',
  sex: 'Gender',
  residenceCountry: 'Country of residence',
  residenceCity: 'City of residence',
  phone: 'Phone no.',
  email: 'Email',
  arrivalDate: 'Date of arrival',
  boardedCountry: 'Country boarded',
  purpose: 'Purpose of travel',
  purposeOther: 'Other purpose',
  flight: 'Flight no.',
  flightNumber: 'Flight no.',
  flightLegs: 'Flights',
  departureDate: 'Date of departure',
  type: 'Type of accommodation',
  accommodationType: 'Type of accommodation',
  province: 'Province',
  district: 'District',
  subDistrict: 'Sub-district',
  postcode: 'Postcode',
  name: 'Accommodation name',
  accommodationName: 'Accommodation name',
  address: 'Address',
  visitedCountries: 'Countries, last 2 weeks',
};

export const listFields = (fields) =>
  fields.map((field) => FIELD_LABELS[field].toLowerCase()).join(', ');
