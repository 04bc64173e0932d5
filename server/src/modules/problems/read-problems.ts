import type { Role } from '@tradesman/contract/rules/roles';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/schema';
import { notFound } from '../../http/api-error';

// prettier-ignore
export const PROBLEM_COLUMNS = [
  'id', 'seq', 'jobId', 'customerId', 'tradespersonId', 'description', 'photoIds', 'shared', 'status', 'unsettled',
  'steps', 'operatorNote', 'dueAt', 'updatedAt', 'createdAt',
] as const;

export type StoredProblem = Selectable<Tables['problems']>;
type Selection = SelectQueryBuilder<Tables, 'problems', StoredProblem>;

export const CUSTOMER_REMAINS = sql<boolean>`(
  select deletion_requested_at is null from users where users.id = problems.customer_id)`;

export function selectProblems(db: Db): Selection {
  return db.selectFrom('problems').select(PROBLEM_COLUMNS);
}

/** Those that this party may see. */
export function selectProblemsOf(db: Db, { id, role }: { id: string; role: Role }): Selection {
  const theirs = role === 'customer' ? { customerId: id } : { tradespersonId: id, shared: true };
  return selectProblems(db).where((is) => is.and(theirs));
}

export function readProblem(db: Db, id: string): Promise<StoredProblem> {
  return selectProblems(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}
