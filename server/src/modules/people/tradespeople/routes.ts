import { onCallApi } from '@tradesman/contract/api/on-call';
import { photosApi } from '@tradesman/contract/api/photos';
import { tradespeopleApi } from '@tradesman/contract/api/tradespeople';
import type { Feature } from '../../../feature';
import { route } from '../../../http/route';
import { withCheck } from '../../../http/with-check';
import { ZONE_NAMES } from '../../../time/zone-name';
import { goOffCall, goOnCall, readOwnOnCall } from './own-on-call';
import { knownZone, readOwnProfile, saveProfile, updatePage } from './own-profile';
import { addPastWork, readPastWork, removePastWork } from './past-work';
import { addService, editService, listServices, removeService } from './services';

export const tradespeople: Feature = {
  routes: [
    route(tradespeopleApi.getProfile, ({ db, caller, settings }) => readOwnProfile(db, caller.id, settings)),
    route(withCheck(tradespeopleApi.saveProfile, knownZone), saveProfile),
    route(tradespeopleApi.updatePage, updatePage),
    route(tradespeopleApi.timezones, async () => ({ names: ZONE_NAMES })),
    route(tradespeopleApi.listServices, async ({ db, caller }) => ({
      items: await listServices(db, caller.id),
      nextCursor: null,
    })),
    route(tradespeopleApi.addService, addService),
    route(tradespeopleApi.editService, editService),
    route(tradespeopleApi.removeService, removeService),
    route(onCallApi.get, readOwnOnCall),
    route(onCallApi.start, goOnCall),
    route(onCallApi.stop, goOffCall),
    route(photosApi.pastWork, ({ db, params, caller }) => readPastWork(db, params.id, caller)),
    route(photosApi.addPastWork, addPastWork),
    route(photosApi.removePastWork, removePastWork),
  ],
  personalData: {
    profiles: {
      ownedBy: ['userId'],
      export: (db, userId) => db.selectFrom('profiles').selectAll().where('userId', '=', userId).execute(),
    },
    services: { ownedBy: ['tradespersonId'], export: listServices },
  },
};
