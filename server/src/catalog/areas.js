// Thailand's provinces, districts and sub-districts, with the bundled tourist areas and hotels.
import { findProvince, PROVINCES } from '#core';
import { groupBy, mapInTurns, readBundledTable } from './bundled.js';

// The source lists Chumphon's islets and a campus as sub-districts, which they are not.
const isSubDistrict = ({ province, sub_district: name }) =>
  !(province === 'ชุมพร' && name.includes('เกาะ')) && !name.startsWith('มหาวิทยาลัย');

/** One row for each sub-district and postcode, in both languages. */
async function addressRows() {
  const source = await import('thai-address-universal');
  await source.setEngMode(false);
  await source.preload({ language: 'both' });
  const thaiRows = source.getDatabase();
  await source.setEngMode(true);
  const englishRows = source.getDatabase();
  // Some of the source's English names are garbled, such as Satn for Sathon.
  const respelt = new Map(readBundledTable('area-spellings').map((row) => [row.thai, row.english]));
  const rows = await mapInTurns(thaiRows.entries(), ([at, thai]) => {
    const english = (part) => respelt.get(thai[part]) ?? englishRows[at][part];
    return {
      province: findProvince(thai.province),
      district: english('district'),
      subDistrict: english('sub_district'),
      thai,
    };
  });
  return rows.filter(({ thai }) => isSubDistrict(thai));
}

/** People also say Samui for Ko Samui, and Phuket for Mueang Phuket. */
const withShortForms = (...names) => [
  ...new Set(names.flatMap((name) => [name, name.replace(/^(Koh? |Mueang |เกาะ|เมือง)(?=.)/, '')])),
];

function officialAreas(rows, kind, thaiParts) {
  const groups = groupBy(rows, ({ thai }) => thaiParts.map((part) => thai[part]).join('/'));
  return mapInTurns(groups, ([path, group]) => {
    const [{ province, district, subDistrict, thai }] = group;
    const name = kind === 'district' ? district : subDistrict;
    return {
      path,
      rank: kind,
      kind,
      name,
      names: withShortForms(name, thai[thaiParts.at(-1)]),
      around: thaiParts.slice(0, -1).map((part) => thai[part]),
      province,
      district,
      subDistrict: kind === 'district' ? null : subDistrict,
      postcodes: [...new Set(group.map((row) => row.thai.postal_code))],
    };
  });
}

function touristAreas(official) {
  const pathOf = ({ province, district, subDistrict }) => [province, district, subDistrict].join();
  const byPath = groupBy(official, pathOf);
  return readBundledTable('tourist-areas').map(({ aliases, ...area }) => ({
    ...area,
    rank: 'touristArea',
    kind: (area.subDistrict && 'subDistrict') || (area.district && 'district') || 'province',
    names: withShortForms(area.name, ...aliases.split(';').filter(Boolean)),
    postcodes: byPath.get(pathOf(area))?.[0].postcodes,
  }));
}

export async function bundledPlaces() {
  const rows = await addressRows();
  const official = [
    ...(await officialAreas(rows, 'district', ['province', 'district'])),
    ...(await officialAreas(rows, 'subDistrict', ['province', 'district', 'sub_district'])),
  ];
  const provinces = PROVINCES.map(({ name, thai, aliases }) => ({
    rank: 'province',
    kind: 'province',
    name,
    names: [name, thai],
    aliases,
    province: name,
  }));
  const hotels = readBundledTable('hotels').map(({ area, ...hotel }) => ({
    ...hotel,
    rank: 'hotel',
    kind: 'hotel',
    names: [hotel.name],
    around: [area],
  }));
  return [...provinces, ...touristAreas(official), ...hotels, ...official];
}
