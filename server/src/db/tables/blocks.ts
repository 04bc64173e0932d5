export interface BlockTables {
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
}
