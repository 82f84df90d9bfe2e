export const FLIGHT_KEY = ['number', 'origin', 'destination', 'since', 'until', 'days', 'time'];

const required = (column) => column.notNull();

export const catalogMigration = {
  async up(db) {
    await db.schema
      .createTable('catalog_state')
      .addColumn('revision', 'integer', required)
      .execute();
    await db.insertInto('catalog_state').values({ revision: 0 }).execute();

    // A row with no time is a bare route. `days` has a digit for each weekday, 1 being Monday.
    await db.schema
      .createTable('catalog_flights')
      .addColumn('number', 'text', required)
      .addColumn('origin', 'text', required)
      .addColumn('destination', 'text', required)
      .addColumn('since', 'text', required)
      .addColumn('until', 'text', required)
      .addColumn('days', 'text', required)
      .addColumn('time', 'text', required)
      .addColumn('carrier', 'text', required)
      // The date of a row that holds for one day only, else ''. Searches seek straight to it.
      .addColumn('date', 'text', required)
      .addColumn('revision', 'integer', required)
      .addPrimaryKeyConstraint('catalog_flights_key', FLIGHT_KEY)
      .execute();
    for (const column of ['carrier', 'origin']) {
      await db.schema
        .createIndex(`catalog_flights_by_${column}`)
        .on('catalog_flights')
        .columns([column, 'date', 'until'])
        .execute();
    }

    await db.schema
      .createTable('catalog_airlines')
      .addColumn('code', 'text', (column) => column.primaryKey())
      .addColumn('name', 'text', required)
      .execute();

    // `listing` stands for a name in a district. Branches that share it differ in `branch`.
    await db.schema
      .createTable('catalog_places')
      .addColumn('listing', 'text', required)
      .addColumn('branch', 'integer', required)
      .addColumn('name', 'text', required)
      .addColumn('thai', 'text')
      .addColumn('address', 'text')
      .addColumn('province', 'text', required)
      .addColumn('district', 'text')
      .addColumn('subdistrict', 'text')
      .addColumn('postcode', 'text')
      .addColumn('lat', 'double precision')
      .addColumn('lng', 'double precision')
      .addColumn('words', 'text', required)
      .addPrimaryKeyConstraint('catalog_places_key', ['listing', 'branch'])
      .execute();

    // Terms are bytes so that a prefix is a range under any collation. SQLite takes any type name.
    await db.schema
      .createTable('catalog_terms')
      .addColumn('term', 'bytea', required)
      .addColumn('listing', 'text', required)
      .addPrimaryKeyConstraint('catalog_terms_key', ['term', 'listing'])
      .execute();
  },
};
