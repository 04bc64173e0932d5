import type { GeneratedAlways } from 'kysely';

export interface BlockTables {
  blocks: { seq: GeneratedAlways<number>; blockerId: string; blockedId: string; createdAt: Date };
}
