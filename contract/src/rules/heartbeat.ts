/** How often a quiet event stream shows that it is alive. */
export const HEARTBEAT_SECONDS = 20;
