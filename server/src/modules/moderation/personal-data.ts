import { emptyRows } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';

// An export leaves out the reports about its owner, since even their time could tell who made them.
export const personalData: Feature['personalData'] = {
  reports: {
    export: (db, userId) =>
      rowsInPages([
        db
          .selectFrom('reports')
          .select(['id', 'kind', 'targetId', 'reason', 'note', 'createdAt'])
          .where('reporterId', '=', userId),
      ]),
    // They outlast the purge: see `forgetOverdueReports`.
    erase: [],
  },
  operatorActions: {
    async export(db, userId) {
      const actions = db.selectFrom('operatorActions').select(['action', 'createdAt']);
      const taken = actions.where('operatorId', '=', userId);
      const received = actions
        .select('detail')
        .where('subjectId', '=', userId)
        .where('action', 'not in', ['report_upheld', 'report_dismissed']);
      return { taken: rowsInPages([taken]), received: rowsInPages([received]) };
    },
    // Who did what and when stays, and points to an emptied account.
    erase: [emptyRows('operatorActions', ['subjectId', 'otherPartyId'], { detail: null })],
  },
};
