import type { NotedDetails } from '@tradesman/contract/api/clients';
import { sql, type RawBuilder } from 'kysely';
import type { Trx } from '../../../../db/schema';
import type { Plan } from './plan-import';

const ROWS_PER_STATEMENT = 500;

export async function storePlan(
  trx: Trx,
  { added, completed }: Plan,
  { tradespersonId, importId }: { tradespersonId: string; importId: string },
  now: Date,
): Promise<void> {
  for (const sent of asTables(added))
    await sql`
      insert into clients (tradesperson_id, import_id, created_at, name, phone, email, address_line, note)
      select ${tradespersonId}, ${importId}, ${now}, name, phone, email, address_line, note from ${sent}`.execute(
      trx,
    );
  for (const sent of asTables(completed))
    await sql`
      update clients set
        phone = coalesce(clients.phone, sent.phone),
        email = coalesce(clients.email, sent.email),
        address_line = coalesce(clients.address_line, sent.address_line),
        note = coalesce(clients.note, sent.note)
      from ${sent} where clients.id = sent.id::uuid`.execute(trx);
}

function* asTables(clients: (NotedDetails & { id?: string })[]): Generator<RawBuilder<unknown>> {
  for (let start = 0; start < clients.length; start += ROWS_PER_STATEMENT) {
    const batch = clients.slice(start, start + ROWS_PER_STATEMENT);
    const columns = (['id', 'name', 'phone', 'email', 'addressLine', 'note'] as const).map(
      (field) => sql`${batch.map((client) => client[field])}::text[]`,
    );
    yield sql`unnest(${sql.join(columns)}) as sent (id, name, phone, email, address_line, note)`;
  }
}
