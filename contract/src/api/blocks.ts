import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { id, instantOut } from './fields';
import { pageOf, pageQuery } from './paging';

const blockedPerson = z.object({ id: z.string(), displayName: z.string(), blockedAt: instantOut });
export type BlockedPerson = z.infer<typeof blockedPerson>;

const params = z.object({ userId: id });

export const blocksApi = {
  list: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'List the people you have blocked, latest first',
    access: 'signed_in',
    query: pageQuery,
    response: pageOf(blockedPerson),
  },
  get: {
    method: 'GET',
    path: '/me/blocks/:userId',
    summary: 'Ask whether you have blocked someone',
    access: 'signed_in',
    params,
    response: z.object({ blocked: z.boolean() }),
  },
  block: {
    method: 'PUT',
    path: '/me/blocks/:userId',
    summary: 'Block someone, which cancels your future bookings together',
    access: 'signed_in',
    params,
    rateLimit: { max: 60, seconds: 3600 },
  },
  unblock: {
    method: 'DELETE',
    path: '/me/blocks/:userId',
    summary: 'Lift your block, if there is one',
    access: 'signed_in',
    params,
  },
} satisfies Endpoints;
