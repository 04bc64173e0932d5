import { clientsApi } from '@tradesman/contract/api/clients';
import { deleteRows, emptyRows } from '../../../db/erase-rows';
import { rowsInPages } from '../../../db/in-pages';
import type { Feature } from '../../../feature';
import { route } from '../../../http/route';
import { addClient, editClient, NOTHING_NOTED } from './save-client';

/** The routes that must know of a client's jobs are in `jobs/clients`. */
export const clients: Feature = {
  routes: [route(clientsApi.add, addClient), route(clientsApi.edit, editClient)],
  personalData: {
    clients: {
      // What a tradesperson notes of a customer is theirs alone, so it is not in the customer's export.
      export: (db, userId) =>
        rowsInPages([
          db
            .selectFrom('clients')
            .select(['id', 'userId', 'name', 'phone', 'email', 'addressLine', 'note', 'trusted', 'createdAt'])
            .where('tradespersonId', '=', userId),
        ]),
      erase: [
        deleteRows('clients', (tradespersonId, where) => where.and({ tradespersonId, userId: null })),
        // The ids stay, since the other party's bare bookings refer to them.
        emptyRows('clients', ['tradespersonId', 'userId'], { ...NOTHING_NOTED, name: null }),
      ],
    },
  },
};
