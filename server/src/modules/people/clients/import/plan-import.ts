import type { SkipCause } from '@tradesman/contract/rules/client-files';
import { tellingDigits } from '../client-phone';
import { forEachInSlices } from './in-slices';
import { KnownPeople, type Person } from './known-people';
import type { Candidate } from './tidy-entry';

export type Stored = Person & { id: string };

export interface Plan {
  added: Candidate[];
  skipped: { candidate: Candidate; cause: SkipCause }[];
  /** Clients who gain a detail from the file. */
  completed: Stored[];
}

const DETAILS = ['phone', 'email', 'addressLine', 'note'] as const;

/** Someone who is there already is not added again, but fills in what their record lacks. Nothing is overwritten. */
export async function planImport(
  candidates: Candidate[],
  stored: Stored[],
  isLeftOut: (row: number) => boolean,
): Promise<Plan> {
  const people = new KnownPeople<Stored | Candidate>();
  const storedPhones = new Set<string>();
  await forEachInSlices(stored, (client) => {
    people.add(client);
    if (client.phone) storedPhones.add(tellingDigits(client.phone));
  });

  const added: Plan['added'] = [];
  const skipped: Plan['skipped'] = [];
  const completed = new Set<Stored>();

  function place(candidate: Candidate): SkipCause | undefined {
    const known = people.find(candidate);
    if (!known) {
      people.add(candidate);
      if (candidate.phone && storedPhones.has(tellingDigits(candidate.phone)))
        candidate.warnings.add('same_phone');
      return isLeftOut(candidate.row) ? 'left_out' : undefined;
    }
    const gained = DETAILS.filter((detail) => !known[detail] && candidate[detail]);
    for (const detail of gained) known[detail] = candidate[detail];
    if (gained.length > 0) people.add(known);
    if (!('id' in known)) return 'repeated';
    if (gained.length > 0) completed.add(known);
    return 'known';
  }

  await forEachInSlices(candidates, (candidate) => {
    const cause = candidate.fault ?? place(candidate);
    if (cause) skipped.push({ candidate, cause });
    else added.push(candidate);
  });
  return { added, skipped, completed: [...completed] };
}
