export interface SearchTables {
  listings: { tradespersonId: string; computedAt: Date };
  newlyBooked: { tradespersonId: string };
}
