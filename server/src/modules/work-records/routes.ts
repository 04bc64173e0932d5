import { workRecordsApi } from '@tradesman/contract/api/work-records';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { forgettingAClient, personalData } from './personal-data';
import { readRecord } from './read-record';
import { saveRecord } from './save-record';
import { remindOfDueWork } from './send-reminders';
import { setReminder } from './set-reminder';

export const workRecords: Feature = {
  routes: [
    route(workRecordsApi.get, ({ db, params, caller }) => readRecord(db, params.id, caller)),
    route(workRecordsApi.save, saveRecord),
    route(workRecordsApi.setReminder, setReminder),
  ],
  everyMinute: [remindOfDueWork],
  forgettingAClient,
  personalData,
};
