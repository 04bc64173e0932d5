import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { idParam, instantOut, queryFlag } from './fields';

export const dataRightsApi = {
  export: {
    method: 'GET',
    path: '/me/export',
    summary: 'Read all the data that is held about you',
    access: 'signed_in',
    rateLimit: { max: 20, seconds: 3600 },
    compressed: false,
    response: z.looseObject({ exportedAt: instantOut }).describe('With one more key for each kind of data.'),
  },
  deletePhoto: {
    method: 'DELETE',
    path: '/photos/:id',
    summary: 'Delete your own photo of a job, a message or a problem, from wherever you sent it',
    access: 'signed_in',
    openToSuspended: true,
    params: idParam,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account',
    access: 'signed_in',
    openToSuspended: true,
    query: z.object({
      eraseReviews: queryFlag.default(false).describe('Also erases the text of your reviews.'),
    }),
  },
} satisfies Endpoints;
