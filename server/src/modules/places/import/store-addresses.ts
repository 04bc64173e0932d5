import { sql } from 'kysely';
import type { Trx } from '../../../db/schema';
import { isNarrow, withLeadingZeros } from '../text/postcodes';
import { cellTerm } from '../text/terms';
import { wordsOf } from '../text/words';
import { asTable } from './as-table';
import type { NewAddress, NewPlace } from './rows';
import { storePlaces } from './store-places';

type Town = Pick<NewPlace, 'city' | 'county' | 'state' | 'stateCode' | 'countryCode' | 'population'>;

const TOWN_REACH_DEGREES = 1;

/** Tells a street from its namesakes: by postcode and town, or by a map cell where the row lacks them. */
function localityOf(address: NewAddress): string {
  const { city } = address;
  // The same whether or not a spreadsheet has dropped the zeros.
  const postcode = address.postcode?.replace(/^0+/, '');
  if (city && postcode) return `${postcode} ${city}`.toLowerCase();
  return `${postcode ?? city ?? ''} ${cellTerm(address, (postcode ?? city) ? 1 : 0.05)}`.toLowerCase();
}

/** For each locality, the nearby town of its name, or else the nearest. */
async function findTowns(trx: Trx, addresses: NewAddress[]): Promise<Map<string, Town>> {
  const byLocality = new Map(addresses.map((address) => [localityOf(address), address]));
  const localities = asTable([...byLocality.values()], {
    locality: ['text', localityOf],
    words: ['tsquery', ({ city }) => wordsOf(city ?? '').join('&')],
    lat: ['float8', ({ lat }) => lat],
    lon: ['float8', ({ lon }) => lon],
  });
  const { rows } = await sql<Town & { locality: string }>`
    select locality, city, county, state, state_code, country_code, population
    from ${localities} as sent,
    lateral (
      with named as materialized (select * from places where terms @@ words)
      select * from (
        (select * from named where kind = 'town' and position <-> point(lon, lat) < ${TOWN_REACH_DEGREES}
         order by (position <-> point(lon, lat)) / sqrt(population + 1) limit 1)
        union all
        (select * from places where kind = 'town' order by position <-> point(lon, lat) limit 1)
      ) as either
      where position <-> point(lon, lat) < ${TOWN_REACH_DEGREES} limit 1
    ) as town`.execute(trx);
  return new Map(rows.map(({ locality, ...town }) => [locality, town]));
}

const NO_TOWN: Town = {
  city: '',
  county: null,
  state: null,
  stateCode: null,
  countryCode: null,
  population: 0,
};

/** A place for the address's street, and one for its postcode unless that covers only a few doors. */
function placesOf(key: string, address: NewAddress, town: Town): NewPlace[] {
  const { street, lat, lon } = address;
  const countryCode = address.countryCode ?? town.countryCode;
  const postcode = address.postcode && withLeadingZeros(address.postcode, countryCode);
  const shared = { ...town, city: address.city ?? town.city, countryCode, postcode, lat, lon };
  const umlautsSpelledOut = street.normalize('NFD').replace(/(?<=[aou])\u0308/gi, 'e');
  const places: NewPlace[] = [
    { ...shared, kind: 'street', key, name: street, otherNames: [umlautsSpelledOut] },
  ];
  if (postcode && shared.city && !isNarrow(postcode)) {
    places.push({
      ...shared,
      kind: 'postcode',
      key: `postcode ${localityOf(address)}`,
      name: shared.city,
      otherNames: [],
    });
  }
  return places;
}

async function storeHouses(trx: Trx, streets: Map<string, NewAddress[]>): Promise<void> {
  const houses = [...streets].flatMap(([key, addresses]) => {
    // A file with a row for each flat repeats the house.
    const byLabel = new Map(addresses.map((address) => [address.houseNumber, address]));
    return [...byLabel].flatMap(([label, { lat, lon }]) => (label ? { key, label, lat, lon } : []));
  });
  const sent = asTable(houses, {
    key: ['text', ({ key }) => key],
    number: ['integer', ({ label }) => Number(/\d{1,9}/.exec(label))],
    label: ['text', ({ label }) => label],
    lat: ['float8', ({ lat }) => lat],
    lon: ['float8', ({ lon }) => lon],
  });
  await sql`
    insert into houses (street_id, position, number, label)
    select hashtextextended(key, 0), point(lon, lat), number, label
    from ${sent} as sent
    on conflict (street_id, number, label) do update set position = excluded.position
    where houses.position <> excluded.position`.execute(trx);
}

export async function storeAddresses(trx: Trx, addresses: NewAddress[]): Promise<void> {
  const streets = new Map<string, NewAddress[]>();
  for (const address of addresses) {
    const key = `street ${localityOf(address)}, ${wordsOf(address.street).join(' ')}`;
    if (!streets.get(key)?.push(address)) streets.set(key, [address]);
  }
  // A street is placed at its middle door, since the average position of a curved street lies off it.
  const middles = [...streets].flatMap(([key, doors]) => {
    const address = doors[doors.length >> 1];
    return address ? { key, address } : [];
  });
  const towns = await findTowns(
    trx,
    middles.map(({ address }) => address),
  );
  const places = middles.flatMap(({ key, address }) =>
    placesOf(key, address, towns.get(localityOf(address)) ?? NO_TOWN),
  );
  await storePlaces(trx, places, 'keep');
  await storeHouses(trx, streets);
}
