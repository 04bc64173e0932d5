import type { Alerts } from '../alerts';

export const browserAlerts: Alerts = { forget: async () => {} };
