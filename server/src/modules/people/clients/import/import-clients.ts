import type { clientsApi, ImportPreview, ImportReport, RowRemark } from '@tradesman/contract/api/clients';
import { readRowRanges } from '@tradesman/contract/rules/client-files';
import type { Language } from '@tradesman/contract/text/language';
import { inTurn } from '../../../../db/in-turn';
import type { Db } from '../../../../db/schema';
import { lockCaller } from '../../../../http/lock-caller';
import type { Call } from '../../../../http/route';
import { readHomeCountry, type SharedPhones } from '../client-phone';
import { CLIENT_NAME } from '../clients';
import { isListedBy } from '../read-clients';
import { requireRoom } from '../save-client';
import { forEachInSlices } from './in-slices';
import { readName } from './names';
import { planImport, type Plan, type Stored } from './plan-import';
import { readFile, type ClientsFile } from './read-file';
import { storePlan } from './store-plan';
import { tidyEntry, type Candidate } from './tidy-entry';
import { REMARKS } from './wording';

type FileCall = Call<typeof clientsApi.previewImport> & SharedPhones;
type TidyFile = Omit<ClientsFile, 'entries'> & { candidates: Candidate[]; names: Set<string> };

export function previewImport(call: FileCall): Promise<ImportPreview> {
  return withFile(call, async (file) => {
    const plan = await planImport(file.candidates, await readStored(call.db, call, file), () => false);
    return { ...reportOn(file, plan, call.language), clients: plan.added, completed: plan.completed.length };
  });
}

export function importClients(call: Call<typeof clientsApi.import> & SharedPhones): Promise<ImportReport> {
  const { db, caller, query, newId: importId, now } = call;
  return withFile(call, (file) =>
    db.transaction().execute(async (trx) => {
      await lockCaller(trx, caller);
      const stored = await readStored(trx, call, file);
      // A repeat is planned without those whom it added the first time, so it gives the same report.
      const others = stored.filter((client) => client.importId !== importId);
      const plan = await planImport(file.candidates, others, readRowRanges(query.leaveOut));
      if (others.length === stored.length) {
        await requireRoom(trx, caller.id, plan.added.length);
        await storePlan(trx, plan, { tradespersonId: caller.id, importId }, now);
      }
      return reportOn(file, plan, call.language);
    }),
  );
}

/** A caller's files are read one at a time. */
function withFile<T>({ db, caller, body }: FileCall, work: (file: TidyFile) => Promise<T>): Promise<T> {
  return inTurn(`clients file ${caller.id}`, async () => {
    const { entries, ...file } = await readFile(body);
    const country = await readHomeCountry(db, caller.id);
    const candidates: Candidate[] = [];
    const names = new Set<string>();
    await forEachInSlices(entries, (entry) => {
      const candidate = tidyEntry(entry, country);
      candidates.push(candidate);
      names.add(readName(candidate.name).key);
    });
    return work({ ...file, candidates, names });
  });
}

async function readStored(
  db: Db,
  { caller, findSharedPhones }: FileCall,
  { names }: TidyFile,
): Promise<(Stored & { importId: string | null })[]> {
  const clients = await db
    .selectFrom('clients')
    .select(['id', 'userId', 'importId', CLIENT_NAME.as('name'), 'phone', 'email', 'addressLine', 'note'])
    .where(isListedBy(caller.id))
    .orderBy('seq')
    .execute();
  const namesakes = clients.flatMap(({ id, userId, name }) =>
    userId && names.has(readName(name).key) ? id : [],
  );
  const shared = await findSharedPhones(db, namesakes);
  return clients.map((client) => Object.assign(client, { sharedPhone: shared.get(client.id) }));
}

function reportOn(
  { format, unusedColumns }: TidyFile,
  { added, skipped }: Plan,
  language: Language,
): ImportReport {
  const remark = <Cause extends keyof typeof REMARKS>(
    { row, name, phone, email }: Candidate,
    cause: Cause,
  ): RowRemark & { cause: Cause } => ({
    row,
    name: name || (phone ?? email ?? ''),
    cause,
    message: REMARKS[cause][language],
  });
  return {
    added: added.length,
    skipped: skipped.length,
    skippedRows: skipped.map(({ candidate, cause }) => remark(candidate, cause)),
    warnings: added.flatMap((candidate) => [...candidate.warnings].map((cause) => remark(candidate, cause))),
    format,
    unusedColumns,
  };
}
