import { withPatientDatabase } from './db/database';
import { migrate } from './db/migrate';
import { setOperator } from './modules/moderation/set-operator';
import { explainFailure } from './settings/explain-failure';
import { readDatabaseUrl } from './settings/read-variables';

const [verb, email, ...extra] = process.argv.slice(2);
if ((verb !== 'grant' && verb !== 'revoke') || !email || extra.length > 0) {
  console.error('Usage: npm run operator -- grant|revoke EMAIL');
  process.exit(2);
}

try {
  const databaseUrl = readDatabaseUrl(process.env);
  await migrate(databaseUrl);
  await withPatientDatabase(databaseUrl, (db) => setOperator(db, email, verb === 'grant', new Date()));
  console.log(verb === 'grant' ? `${email} is an operator.` : `${email} is not an operator.`);
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
