export { importFlights } from './flightImport.js';
export { catalogMigration } from './migration.js';
export { importPlaces } from './placeImport.js';
export { catalogRoutes } from './routes.js';
