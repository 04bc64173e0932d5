export interface RateLimitTables {
  rateLimits: { keyHash: Buffer; hits: number; endsAt: Date };
}
