export interface QueueTables {
  workerHeartbeats: { workerId: string; at: Date };
}
