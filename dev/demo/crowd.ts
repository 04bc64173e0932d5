import { TRADES, type Trade } from '@tradesman/contract/rules/trades';
import type { Trx } from '@tradesman/server/db/schema';
import { refreshBadge } from '@tradesman/server/modules/people/qualifications/refresh-badge';
import { recountRatings } from '@tradesman/server/modules/reviews/recount-ratings';
import { refreshListings } from '@tradesman/server/modules/search/refresh-listings';
import { CITIES, PARIS } from './cities';
import { insertRows, noRows } from './demo-rows';
import { addInsurance } from './insurance';
import { addBusyMornings, addReviewedJobs } from './jobs';
import { addLogo, showLogos } from './logos';
import { putOnCall } from './on-call';
import { addCustomer, addTradesperson, type Scene } from './people';
import { addCustomerAndPlumber } from './sign-ins';

const TRADESPEOPLE_PER_TRADE_AND_CITY = 14;
const TRADES_ON_CALL: Trade[] = ['plumber', 'electrician', 'locksmith'];

/** The people of each city and their past jobs, as plain rows, since there are thousands. */
export async function loadCrowd(trx: Trx, passwordHash: string, now: Date): Promise<void> {
  const rows = noRows();
  for (const [seed, city] of CITIES.entries()) {
    city.faker.seed(seed);
    await populate({ rows, city, now });
  }
  await addCustomerAndPlumber({ rows, city: PARIS, now }, passwordHash);
  await insertRows(trx, rows);

  const tradespersonIds = rows.profiles.map((profile) => profile.userId);
  await showLogos(trx, tradespersonIds);
  for (const { tradespersonId } of rows.qualifications) await refreshBadge(trx, tradespersonId);
  await recountRatings(trx, tradespersonIds);
  await refreshListings(trx, tradespersonIds, now);
}

async function populate(scene: Scene): Promise<void> {
  const { helpers } = scene.city.faker;
  const customers = Array.from({ length: 60 }, () => addCustomer(scene));
  for (const trade of TRADES) {
    for (let nth = 0; nth < TRADESPEOPLE_PER_TRADE_AND_CITY; nth++) {
      const tradesperson = addTradesperson(scene, trade, 15);
      if (nth >= 1 && nth <= 9) await addLogo(scene, tradesperson, nth);
      if (nth % 3 === 0) addInsurance(scene, tradesperson.id, { checked: nth > 0 });
      if (nth < 6 && TRADES_ON_CALL.includes(trade)) putOnCall(scene, tradesperson.id, nth);
      const reviewers = helpers.multiple(() => helpers.arrayElement(customers), {
        count: { min: 0, max: 14 },
      });
      addReviewedJobs(scene, tradesperson, reviewers);
      addBusyMornings(scene, tradesperson.id);
    }
  }
}
