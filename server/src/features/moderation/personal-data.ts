import type { Feature } from '../../feature';

// An export leaves out the reports about its owner, since even their time could tell who made them.
export const personalData: Feature['personalData'] = {
  reports: {
    export: (db, userId) =>
      db
        .selectFrom('reports')
        .select(['id', 'kind', 'targetId', 'reason', 'note', 'createdAt'])
        .where('reporterId', '=', userId)
        .orderBy('seq')
        .execute(),
    erase: (trx, userId) =>
      trx
        .deleteFrom('reports')
        .where((where) => where.or({ reporterId: userId, subjectId: userId, otherPartyId: userId }))
        .execute(),
  },
  operatorActions: {
    async export(db, userId) {
      const actions = db.selectFrom('operatorActions').select(['action', 'createdAt']).orderBy('seq');
      return {
        taken: await actions.where('operatorId', '=', userId).execute(),
        received: await actions
          .select('detail')
          .where('subjectId', '=', userId)
          .where('action', 'not in', ['report_upheld', 'report_dismissed'])
          .execute(),
      };
    },
    // Who did what and when stays, and points to an emptied account.
    erase: (trx, userId) =>
      trx
        .updateTable('operatorActions')
        .set({ detail: null })
        .where((where) => where.or({ subjectId: userId, otherPartyId: userId }))
        .execute(),
  },
};
