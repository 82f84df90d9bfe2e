/** Thai airports with passenger service: IATA code to the city they serve. */
export const THAI_AIRPORTS = {
  BKK: 'Bangkok',
  DMK: 'Bangkok',
  HKT: 'Phuket',
  CNX: 'Chiang Mai',
  USM: 'Ko Samui',
  KBV: 'Krabi',
  UTP: 'Pattaya',
  CEI: 'Chiang Rai',
  HDY: 'Hat Yai',
  URT: 'Surat Thani',
  BFV: 'Buri Ram',
  BTZ: 'Betong',
  CJM: 'Chumphon',
  HGN: 'Mae Hong Son',
  HHQ: 'Hua Hin',
  KKC: 'Khon Kaen',
  KOP: 'Nakhon Phanom',
  LOE: 'Loei',
  LPT: 'Lampang',
  MAQ: 'Mae Sot',
  NAK: 'Nakhon Ratchasima',
  NAW: 'Narathiwat',
  NNT: 'Nan',
  NST: 'Nakhon Si Thammarat',
  PHS: 'Phitsanulok',
  PRH: 'Phrae',
  ROI: 'Roi Et',
  SNO: 'Sakon Nakhon',
  TDX: 'Trat',
  THS: 'Sukhothai',
  TST: 'Trang',
  UBP: 'Ubon Ratchathani',
  UNN: 'Ranong',
  UTH: 'Udon Thani',
};

const CODES = new Set(Object.keys(THAI_AIRPORTS));

export const isThaiAirport = (code) =>
  typeof code === 'string' && CODES.has(code.trim().toUpperCase());
