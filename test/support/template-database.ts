import { runMigrations } from 'graphile-worker';
import { randomBytes } from 'node:crypto';
import { addDatabase, dropDatabase, withDatabase } from '../../dev/support/databases';
import { migrateDatabase } from '../../server/src/db/migrate';

/** Global setup: migrates one database, which every test server of the run copies. */
export default async function createTemplateDatabase() {
  const templateName = `letterdone_test_${randomBytes(4).toString('hex')}`;
  const url = await addDatabase(templateName);
  await withDatabase(url, migrateDatabase);
  await runMigrations({ connectionString: url });
  process.env.TEST_TEMPLATE_DATABASE = templateName;
  return () => dropDatabase(templateName);
}
