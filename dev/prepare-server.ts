import { loadBundledTowns } from '@tradesman/server/modules/places/bundled-towns';
import type { Server } from '@tradesman/server/server';
import { loadDemo } from './demo/load-demo';
import { DEMO_SIGN_INS } from './demo/sign-ins';
import { createDevServer } from './dev-server';
import { findPostgres } from './postgres';
import { prepareDatabase } from './prepare-database';

const { env } = process;
const withDemo = env.DEMO !== '0';

/** The dev server on a filled database, ready to listen. */
export async function prepareServer(serverUrl: string, appUrl: string | undefined): Promise<Server> {
  const databaseUrl = await findPostgres(env.DATABASE_URL);
  await prepareDatabase(databaseUrl);

  console.log('Starting. The first time takes longer, as it loads the world’s towns.');
  await loadBundledTowns(databaseUrl);
  if (withDemo) await loadDemo(databaseUrl, new Date());

  return createDevServer(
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
    { appUrl, withDemo },
  );
}

export function printHints(): void {
  if (!env.MAP_STYLE_URL)
    console.log('For streets on the map, set MAP_STYLE_URL=https://tiles.openfreemap.org/styles/liberty');
  if (withDemo) printSignIns();
}

function printSignIns({ customer, tradesperson, operator, password } = DEMO_SIGN_INS): void {
  console.log(`The demo's people, jobs and reviews are made up. Sign in as:
  Customer:     ${customer} / ${password}
  Tradesperson: ${tradesperson} / ${password}
  Operator:     ${operator} / ${password}
The demo's other tradespeople answer by themselves. Message “now” to one whom you have booked, and they do the job.`);
}
