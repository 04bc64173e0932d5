import * as z from 'zod';
import { user } from './account';
import type { Endpoints } from './endpoint';
import { idParam, uploadedPhoto } from './fields';

export type PhotoUse = 'job' | 'message' | 'work' | 'profile' | 'past_work' | 'qualification';

export const MAX_PAST_WORK_PHOTOS = 12;

const pastWork = z.object({ photoUrls: z.array(z.string()) });
export type PastWork = z.infer<typeof pastWork>;

const photoSize = z.enum(['full', 'thumbnail']);
export type PhotoSize = z.infer<typeof photoSize>;

export const photosApi = {
  upload: {
    method: 'POST',
    path: '/photos',
    summary:
      'Upload a photo. It is stored upright and without metadata, and removed after a day unless it is used',
    access: 'signed_in',
    upload: { types: ['image/jpeg'], maxBytes: 5 * 1024 * 1024 },
    rateLimit: { max: 120, seconds: 3600 },
    status: 201,
    response: z.object({ url: z.string().describe('A path on this server.') }),
  },
  get: {
    method: 'GET',
    path: '/photos/:id',
    summary:
      'Get a photo. Those of profiles and past work need no token. A job’s, its record’s and a message’s are for the two ' +
      'parties, and a qualification’s for its owner and operators',
    access: 'anyone',
    params: idParam,
    query: z.object({ size: photoSize.default('full') }),
    produces: 'image/jpeg',
  },
  setProfilePhoto: {
    method: 'PUT',
    path: '/me/photo',
    summary: 'Set your profile photo, or remove it with null',
    access: 'signed_in',
    body: z.object({ photoUrl: uploadedPhoto.nullable() }),
    response: user,
  },
  pastWork: {
    method: 'GET',
    path: '/tradespeople/:id/past-work',
    summary: 'List a tradesperson’s photos of past work',
    access: 'guest',
    params: idParam,
    response: pastWork,
  },
  addPastWork: {
    method: 'POST',
    path: '/me/past-work',
    summary: `Show a photo of past work on your profile, which holds up to ${MAX_PAST_WORK_PHOTOS}`,
    access: 'tradesperson',
    body: z.object({ photoUrl: uploadedPhoto }),
    status: 201,
    response: pastWork,
  },
  removePastWork: {
    method: 'DELETE',
    path: '/me/past-work/:id',
    summary: 'Delete one of your photos of past work, by the id that ends its URL',
    access: 'tradesperson',
    params: idParam,
  },
} satisfies Endpoints;
