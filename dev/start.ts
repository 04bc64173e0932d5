import { parseArgs } from 'node:util';
import { loadBundledTowns } from '@tradesman/server/features/places/bundled-towns';
import { DEMO_SIGN_INS, loadDemo } from './demo/load-demo';
import { createDevServer } from './dev-server';
import { appAnswers, startMetro } from './metro';
import { freePort } from './ports';
import { findPostgres } from './postgres';
import { prepareDatabase } from './prepare-database';
import { SetupProblem } from './setup-problem';

const USUAL_APP_PORT = 8081;
const { env } = process;
const withDemo = env.DEMO !== '0';

async function start(withApp: boolean): Promise<void> {
  const host = env.HOST || '127.0.0.1';
  const wantedPort = Number(env.PORT || 3000);
  const port = await freePort(host, wantedPort);
  if (!port)
    throw new SetupProblem(`Port ${wantedPort} is in use. Stop what uses it, or set PORT to another.`);
  const serverUrl = `http://${host === '0.0.0.0' ? '127.0.0.1' : host.includes(':') ? `[${host}]` : host}:${port}`;

  const databaseUrl = await findPostgres(env.DATABASE_URL);
  await prepareDatabase(databaseUrl);

  console.log('Starting. The first time takes longer, as it loads the world’s towns.');
  const appUrl = withApp ? await startApp(serverUrl) : undefined;
  await Promise.all([loadData(databaseUrl), ...(appUrl ? [appAnswers(appUrl)] : [])]);

  const server = await createDevServer(
    {
      databaseUrl,
      poolSize: 10,
      publicUrl: env.PUBLIC_URL?.replace(/\/$/, '') || serverUrl,
      limitRequestRates: false,
      mapStyleUrl: env.MAP_STYLE_URL || '/dev/map/style.json',
      termsUrl: env.TERMS_URL || null,
      privacyUrl: env.PRIVACY_URL || null,
      contactEmail: env.CONTACT_EMAIL || null,
    },
    appUrl,
  );
  await server.http.listen({ host, port });
  server.startMinuteTimer();
  if (!env.MAP_STYLE_URL)
    console.log('For streets on the map, set MAP_STYLE_URL=https://tiles.openfreemap.org/styles/liberty');
  if (withDemo) printSignIns();
  console.log(`API: ${serverUrl}`);
  if (appUrl) console.log(`App: ${appUrl}`);
}

async function loadData(databaseUrl: string): Promise<void> {
  await loadBundledTowns(databaseUrl);
  if (withDemo) await loadDemo(databaseUrl, new Date());
}

function printSignIns({ customer, tradesperson, password } = DEMO_SIGN_INS): void {
  console.log(`The demo's people, jobs and reviews are made up. Sign in as:
  Customer:     ${customer} / ${password}
  Tradesperson: ${tradesperson} / ${password}`);
}

async function startApp(serverUrl: string): Promise<string> {
  const port =
    (await freePort('localhost', USUAL_APP_PORT)) ?? (await freePort('localhost', 0)) ?? USUAL_APP_PORT;
  const metro = startMetro(port, serverUrl);
  process.once('exit', () => metro.kill());
  metro.once('exit', (code) => process.exit(code));
  return `http://localhost:${port}`;
}

// Exiting by hand runs the handler that stops Metro.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(0));

try {
  await start(!parseArgs({ options: { 'no-app': { type: 'boolean' } } }).values['no-app']);
} catch (error) {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
}
