import type { Alerts } from '../alerts';

export const phoneAlerts: Alerts = { forget: async () => {} };
