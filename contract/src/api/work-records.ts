import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { dateOut, idParam, paragraph, uploadedPhoto } from './fields';

export const MAX_WORK_PHOTOS = 6;
const MAX_MONTHS = 120;

export const dueAgain = z.object({
  months: z.number(),
  date: dateOut.describe('That many months after the job’s last completed visit, when they were chosen.'),
  reminderOn: z.boolean().nullable().describe('Null for the party who is not the one to be reminded.'),
  bookedAgain: z.boolean().nullable().describe('Null for that party too.'),
  bookable: z.boolean().describe('Whether the same tradesperson can be booked for it.'),
});
export type DueAgain = z.infer<typeof dueAgain>;

const workRecord = z.object({
  note: z.string().nullable(),
  photoUrls: z.array(z.string()),
  dueAgain: dueAgain.nullable(),
});
export type WorkRecord = z.infer<typeof workRecord>;

const ofAJob = { params: idParam, response: workRecord } as const;

export const workRecordsApi = {
  get: {
    ...ofAJob,
    method: 'GET',
    path: '/jobs/:id/work-record',
    summary: 'Read what was done at a job. It is empty unless a visit is completed',
    access: 'signed_in',
  },
  save: {
    ...ofAJob,
    method: 'PUT',
    path: '/jobs/:id/work-record',
    summary: 'Record or correct what was done at a job. A photo that is left out is deleted',
    access: 'tradesperson',
    rateLimit: { max: 120, seconds: 3600 },
    body: z.object({
      note: paragraph(0, 2000).nullish(),
      photoUrls: z.array(uploadedPhoto).max(MAX_WORK_PHOTOS).nullish(),
      dueAgainMonths: z.int().min(1).max(MAX_MONTHS).nullish(),
    }),
  },
  setReminder: {
    ...ofAJob,
    method: 'PUT',
    path: '/jobs/:id/work-record/reminder',
    summary: 'Turn off, or on again, the reminder of a job that you asked for or entered yourself',
    access: 'signed_in',
    openToSuspended: true,
    rateLimit: { max: 120, seconds: 3600 },
    body: z.object({ on: z.boolean() }),
  },
} satisfies Endpoints;
