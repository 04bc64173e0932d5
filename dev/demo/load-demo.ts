import { TRADES, type Trade } from '@tradesman/contract/rules/trades';
import { withPatientDatabase } from '@tradesman/server/db/database';
import type { Trx } from '@tradesman/server/db/schema';
import { slowHash } from '@tradesman/server/modules/people/auth/slow-hash';
import { refreshBadge } from '@tradesman/server/modules/people/qualifications/refresh-badge';
import { recountRatings } from '@tradesman/server/modules/reviews/recount-ratings';
import { refreshListings } from '@tradesman/server/modules/search/refresh-listings';
import { sql } from 'kysely';
import { loadDemoAddresses } from './addresses';
import { CITIES, PARIS } from './cities';
import { insertRows, noRows } from './demo-rows';
import { addEnquiries } from './enquiries';
import { fillInboxes } from './inboxes';
import { addInsurance } from './insurance';
import { addJob } from './jobs';
import { putOnCall } from './on-call';
import { addOwnJobs } from './own-jobs';
import { addCustomer, addTradesperson, type DemoTradesperson, type Scene } from './people';

export const DEMO_SIGN_INS = {
  customer: 'customer@example.com',
  tradesperson: 'plumber@example.com',
  password: 'made-up-demo',
};

const TRADESPEOPLE_PER_TRADE_AND_CITY = 14;
const TRADES_ON_CALL: Trade[] = ['plumber', 'electrician', 'locksmith'];

/** Fills the database with made-up people and jobs, the first time only. */
export async function loadDemo(databaseUrl: string, now: Date): Promise<void> {
  await withPatientDatabase(databaseUrl, (db) =>
    db.transaction().execute(async (trx) => {
      const { numAffectedRows } = await sql`update dev_mark set has_demo = true where not has_demo`.execute(
        trx,
      );
      if (!numAffectedRows) return;
      await loadDemoAddresses(databaseUrl);
      await loadPeople(trx, now);
      await fillInboxes(trx, DEMO_SIGN_INS.customer);
    }),
  );
}

async function loadPeople(trx: Trx, now: Date): Promise<void> {
  const rows = noRows();
  for (const [seed, city] of CITIES.entries()) {
    city.faker.seed(seed);
    populate({ rows, city, now });
  }
  const inParis = { rows, city: PARIS, now };
  const plumber = addSignIns(inParis, await slowHash(DEMO_SIGN_INS.password));
  await insertRows(trx, rows);
  await addOwnJobs(trx, inParis, plumber);
  await sql`
    insert into email_addresses (user_id, email, status)
    select id, email, 'confirmed' from users where email in (${DEMO_SIGN_INS.customer}, ${DEMO_SIGN_INS.tradesperson})
  `.execute(trx);
  for (const { tradespersonId } of rows.qualifications) await refreshBadge(trx, tradespersonId);
  const tradespersonIds = rows.profiles.map((profile) => profile.userId);
  await recountRatings(trx, tradespersonIds);
  await refreshListings(trx, tradespersonIds, now);
}

function populate(scene: Scene): void {
  const { helpers, number } = scene.city.faker;
  const customers = Array.from({ length: 60 }, () => addCustomer(scene));
  const anyCustomer = (): string => helpers.arrayElement(customers);
  for (const trade of TRADES) {
    for (let count = 0; count < TRADESPEOPLE_PER_TRADE_AND_CITY; count++) {
      const tradesperson = addTradesperson(scene, trade, 15);
      if (count % 3 === 0) addInsurance(scene, tradesperson.id, { checked: count > 0 });
      if (count < 6 && TRADES_ON_CALL.includes(trade)) putOnCall(scene, tradesperson.id, count);
      addReviewedJobs(scene, tradesperson, number.int(14), anyCustomer);
      for (const inWeekdays of helpers.arrayElements([1, 2, 3, 4], { min: 0, max: 3 })) {
        addJob(scene, { tradesperson, customerId: anyCustomer(), inWeekdays, hour: 9, status: 'confirmed' });
      }
    }
  }
}

function addReviewedJobs(
  scene: Scene,
  tradesperson: DemoTradesperson,
  count: number,
  customer: () => string,
): void {
  for (let past = 1; past <= count; past++) {
    addJob(scene, {
      tradesperson,
      customerId: customer(),
      inWeekdays: -7 * past,
      hour: 9,
      status: 'completed',
      reviewed: true,
    });
  }
}

/** The two accounts to try, with something to see on each of their screens. */
function addSignIns(scene: Scene, passwordHash: string): DemoTradesperson {
  const customerId = addCustomer(scene, {
    displayName: 'Camille Durand',
    email: DEMO_SIGN_INS.customer,
    passwordHash,
  });
  const tradesperson = addTradesperson(scene, 'plumber', 0.8, {
    displayName: 'Marais Plumbing',
    email: DEMO_SIGN_INS.tradesperson,
    passwordHash,
  });

  scene.rows.savedAddresses.push({
    userId: customerId,
    label: 'Home',
    line: `12 ${PARIS.street}`,
    city: PARIS.name,
    postcode: '75004',
    ...PARIS.centre,
  });
  addInsurance(scene, tradesperson.id, { checked: true });
  putOnCall(scene, tradesperson.id, 3);
  addReviewedJobs(scene, tradesperson, 28, () => addCustomer(scene));
  addJob(scene, { tradesperson, customerId, inWeekdays: -3, hour: 14, status: 'completed' });
  addJob(scene, { tradesperson, customerId, inWeekdays: 2, hour: 9, status: 'confirmed' });
  addJob(scene, { tradesperson, customerId, inWeekdays: 3, hour: 14, status: 'requested' });
  for (const hour of [9, 14] as const) {
    addJob(scene, { tradesperson, customerId: addCustomer(scene), inWeekdays: 1, hour, status: 'confirmed' });
  }
  addEnquiries(scene, customerId, tradesperson);
  return tradesperson;
}
