import { sql, type Expression, type RawBuilder } from 'kysely';

type Given<Value> = Value | Expression<Value | null>;

interface Door {
  addressLine: Given<string>;
  flat?: Given<string | null>;
  lat: Given<number>;
  lon: Given<number>;
}

/** What a customer calls this door among their saved addresses. It is looked up, so a new label names old jobs too. */
export function addressLabelOf(customerId: Given<string>, door: Door): RawBuilder<string | null> {
  const { addressLine, flat = null, lat, lon } = door;
  return sql`(
    select nullif(saved.label, '') from saved_addresses saved
    where saved.user_id = ${customerId}
      and starts_with(${addressLine} || ',', saved.line || ',')
      and (strpos(${addressLine}, saved.city) > 0 or (saved.lat = ${lat} and saved.lon = ${lon}))
      and (saved.flat is null or saved.flat = ${flat})
    order by saved.flat nulls last, saved.seq limit 1)`;
}
