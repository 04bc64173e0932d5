import { expect, test } from 'vitest';
import { leadingJobs } from '../../app/src/modules/pages/dashboard/day-plan';

const STATUSES = { c: 'confirmed', p: 'in_progress', d: 'completed' };
const STARTS = { nine: '11T09', eleven: '11T11', tomorrow: '12T09' };

/** Three jobs of an hour, with a letter for each one's status. */
const jobsWith = (statuses: string): any[] =>
  Object.entries(STARTS).map(([id, start], index) => ({
    id,
    status: STATUSES[statuses[index]!],
    localStart: `2027-01-${start}:00+00:00`,
    slotStart: `2027-01-${start}:00Z`,
    slotEnd: `2027-01-${start}:59Z`,
    delayMinutes: 0,
  }));

test.each([
  ['the first job leads', '08:00', 'ccc', [], ['nine']],
  ['a job that is under way leads alone', '09:30', 'pcc', ['nine'], ['nine']],
  ['one that overruns is joined by the next', '10:15', 'pcc', ['nine'], ['nine', 'eleven']],
  ['one that was never started gives way', '10:15', 'ccc', ['nine'], ['eleven']],
  ['unless it was the last of the day', '13:00', 'dcc', [], ['eleven']],
  ['a completed one stays, above the next', '09:45', 'dcc', ['nine'], ['nine', 'eleven']],
  ['but only the latest', '11:45', 'ddc', ['nine', 'eleven'], ['eleven', 'tomorrow']],
  ['undoing it moves nothing', '09:45', 'pcc', ['nine', 'eleven'], ['nine', 'eleven']],
  ['nor does starting one further down', '08:00', 'cpc', ['nine'], ['nine']],
  ['which leads when the screen is next opened', '08:00', 'cpc', [], ['eleven']],
])('%s', (_name, time, statuses, leadIds, expected) => {
  const [jobs, now] = [jobsWith(statuses), new Date(`2027-01-11T${time}Z`)];
  const after = (shown: string[]) =>
    leadingJobs(jobs, { leadIds: shown, requestIds: [] }, now).map(({ id }) => id);
  expect(after(leadIds)).toEqual(expected);
  // The screen draws again until the answer holds.
  expect(after(expected)).toEqual(expected);
});
