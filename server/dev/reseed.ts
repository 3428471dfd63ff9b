import { startDevServer } from './devServer.ts';
import { dropDatabase, exitOnSetupError, getDevDatabaseName } from './localDatabase.ts';

const databaseName = getDevDatabaseName();
if (!databaseName.endsWith('_dev')) {
  console.error(`db:seed drops the database, so its name must end in _dev; DATABASE_URL names ${databaseName}.`);
  process.exit(1);
}
await dropDatabase(databaseName).catch(exitOnSetupError);
const server = await startDevServer({ PORT: 0 });
await server.stop();
console.log(`Rebuilt the demo class in ${databaseName}.`);
