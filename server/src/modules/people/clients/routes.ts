import { rowsInPages } from '../../../db/in-pages';
import type { Feature } from '../../../feature';

export const clients: Feature = {
  routes: [],
  personalData: {
    clients: {
      export: (db, userId) =>
        rowsInPages([
          db.selectFrom('clients').select(['id', 'userId', 'createdAt']).where('tradespersonId', '=', userId),
        ]),
      // Ids alone, which the bare bookings refer to.
      erase: [],
    },
  },
};
