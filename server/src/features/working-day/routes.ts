import { workingDayApi } from '@tradesman/contract/api/working-day';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { reportDelay } from './report-delay';
import { setOff } from './set-off';

export const workingDay: Feature = {
  routes: [route(workingDayApi.setOff, setOff), route(workingDayApi.reportDelay, reportDelay)],
};
