import { qualificationsApi } from '@tradesman/contract/api/qualifications';
import type { Feature } from '../../../feature';
import { route } from '../../../http/route';
import { announceLapses } from './announce-lapses';
import { addQualification, editQualification, removeQualification } from './declare-qualification';
import { listToCheck } from './list-to-check';
import { listOwnQualifications } from './read-qualifications';

export const qualifications: Feature = {
  routes: [
    route(qualificationsApi.list, async ({ db, caller, now }) => ({
      items: await listOwnQualifications(db, caller.id, now),
      nextCursor: null,
    })),
    route(qualificationsApi.add, addQualification),
    route(qualificationsApi.edit, editQualification),
    route(qualificationsApi.remove, removeQualification),
    route(qualificationsApi.listToCheck, listToCheck),
  ],
  everyMinute: [announceLapses],
  personalData: {
    qualifications: { ownedBy: ['tradespersonId'], export: listOwnQualifications },
  },
};
