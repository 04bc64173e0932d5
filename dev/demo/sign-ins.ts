import type { Trx } from '@tradesman/server/db/schema';
import { setOperator } from '@tradesman/server/modules/moderation/set-operator';
import { PARIS } from './cities';
import { insertRows, noRows } from './demo-rows';
import { addInsurance } from './insurance';
import { addReviewedJobs } from './jobs';
import { addLogo } from './logos';
import { putOnCall } from './on-call';
import { addCustomer, addTradesperson, type Scene } from './people';

export const DEMO_SIGN_INS = {
  customer: 'customer@example.com',
  tradesperson: 'plumber@example.com',
  operator: 'operator@example.com',
  password: 'made-up-demo',
};

export const HOME = {
  ...PARIS.centre,
  exactPosition: true,
  label: 'Home',
  postcode: '75004',
  addressLine: '12 Rue Exemple, Paris',
  flat: '3rd floor, left',
  accessNotes: 'The door code is 0000.',
};

export const DADS = {
  lat: 48.86,
  lon: 2.38,
  exactPosition: true,
  label: 'Dad’s',
  postcode: '75011',
  addressLine: '8 Avenue Saint-Exemple, Paris',
  contactName: 'Henri Durand',
  contactPhone: '06 39 98 76 54',
};

export async function addCustomerAndPlumber(scene: Scene, passwordHash: string): Promise<void> {
  const { customer, tradesperson } = DEMO_SIGN_INS;
  const userId = addCustomer(scene, { displayName: 'Camille Durand', email: customer, passwordHash });
  saveAddress(scene, userId, HOME);
  saveAddress(scene, userId, DADS);

  const plumber = addTradesperson(scene, 'plumber', 0.8, {
    displayName: 'Marais Plumbing',
    email: tradesperson,
    passwordHash,
  });
  await addLogo(scene, plumber, 0);
  addInsurance(scene, plumber.id, { checked: true });
  putOnCall(scene, plumber.id, 3);
  addReviewedJobs(
    scene,
    plumber,
    Array.from({ length: 28 }, () => addCustomer(scene)),
  );
}

export async function loadOperator(trx: Trx, passwordHash: string, now: Date): Promise<void> {
  const scene = { rows: noRows(), city: PARIS, now };
  const email = DEMO_SIGN_INS.operator;
  saveAddress(scene, addCustomer(scene, { displayName: 'Alex Morel', email, passwordHash }), HOME);
  await insertRows(trx, scene.rows);
  await setOperator(trx, email, true, now);
}

function saveAddress(
  { rows }: Scene,
  userId: string,
  { addressLine, ...door }: typeof HOME | typeof DADS,
): void {
  const [line = '', city = ''] = addressLine.split(', ');
  rows.savedAddresses.push({ ...door, userId, line, city });
}
