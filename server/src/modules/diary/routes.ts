import { availabilityApi } from '@tradesman/contract/api/availability';
import { busyTimeApi } from '@tradesman/contract/api/busy-time';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { addBusyTime, forgetOldBusyTimes, listBusyTimes, removeBusyTime, replaceBusyTime } from './busy-time';
import { readHours, saveHours } from './hours';
import { listClashes } from './list-clashes';
import { listSlots } from './list-slots';

export const diary: Feature = {
  routes: [
    route(availabilityApi.slots, listSlots),
    route(availabilityApi.get, ({ db, caller }) => readHours(db, caller.id)),
    route(availabilityApi.save, saveHours),
    route(availabilityApi.clashes, listClashes),
    route(busyTimeApi.list, listBusyTimes),
    route(busyTimeApi.add, addBusyTime),
    route(busyTimeApi.replace, replaceBusyTime),
    route(busyTimeApi.remove, removeBusyTime),
  ],
  everyMinute: [forgetOldBusyTimes],
  personalData: {
    availability: {
      ownedBy: ['tradespersonId'],
      export: (db, userId) =>
        db.selectFrom('availability').selectAll().where('tradespersonId', '=', userId).execute(),
    },
    busyTimes: {
      ownedBy: ['tradespersonId'],
      export: (db, userId) =>
        db
          .selectFrom('busyTimes')
          .select(['id', 'tradespersonId', 'startsAt', 'endsAt', 'note'])
          .where('tradespersonId', '=', userId)
          // An outside calendar's are exported with it.
          .where('calendarId', 'is', null)
          .execute(),
    },
  },
};
