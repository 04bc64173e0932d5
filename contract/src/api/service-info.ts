import * as z from 'zod';
import type { Endpoints } from './endpoint';

const publicSettings = z.object({
  mapStyleUrl: z.string(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
export type PublicSettings = z.infer<typeof publicSettings>;

export const serviceInfoApi = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server is ready and its database takes writes',
    access: 'anyone',
    response: z.object({ status: z.literal('ok') }),
  },
  settings: {
    method: 'GET',
    path: '/settings',
    summary: 'Read the map style, legal pages and contact address that the operator chose',
    access: 'anyone',
    response: publicSettings,
  },
} satisfies Endpoints;
