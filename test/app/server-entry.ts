// The real server, outside Jest, whose modules and globals are a phone's.
import createTemplate from '../support/template-database';
import { startTestServer } from '../support/test-server';

const dropDatabase = await createTemplate();
const server = await startTestServer({ settings: { databaseUrl: process.env.TEMPLATE_DATABASE_URL } });
process.once('disconnect', () => server.stop().finally(dropDatabase));
process.send!(server.url);
