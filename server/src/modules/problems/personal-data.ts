import { sql } from 'kysely';
import { emptyRows } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import { erasePhotosIn } from '../photos/held-photos';
import { photoUrl } from '../photos/photo-url';
import { CUSTOMER_REMAINS, selectProblemsOf } from './read-problems';

export const personalData: Feature['personalData'] = {
  problems: {
    export: (db, id) =>
      rowsInPages(
        [
          selectProblemsOf(db, { id, role: 'customer' }),
          selectProblemsOf(db, { id, role: 'tradesperson' }).where(CUSTOMER_REMAINS),
        ],
        {
          show: ({ jobId, description, photoIds, status, steps, operatorNote }) => ({
            jobId,
            description,
            photoUrls: photoIds.map(photoUrl),
            status,
            steps,
            operatorNote,
          }),
        },
      ),
    // The words and photos may tell of either party. The other keeps the bare steps.
    erase: [
      erasePhotosIn('problems', (id) => sql`customer_id = ${id} or tradesperson_id = ${id}`),
      emptyRows('problems', ['customerId', 'tradespersonId'], { description: '', operatorNote: null }),
    ],
  },
};
