import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { doorContact, doorDetails, idParam, latitude, line, longitude } from './fields';

export const MAX_SAVED_ADDRESSES = 20;

const addressIn = z.object({
  label: line(0, 40).nullish().describe('Such as “Home”.'),
  line: line(1, 200),
  city: line(0, 200),
  postcode: line(0, 20).nullish(),
  lat: latitude,
  lon: longitude,
  ...doorDetails,
  ...doorContact.shape,
  isDefault: z.boolean().optional().describe('True makes it the default. The first address always is.'),
});

const savedAddress = z.object({
  id: z.string(),
  label: z.string(),
  line: z.string(),
  city: z.string(),
  postcode: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
  exactPosition: z.boolean(),
  flat: z.string().nullable(),
  accessNotes: z.string().nullable(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  isDefault: z.boolean(),
});
export type SavedAddress = z.infer<typeof savedAddress>;

export const savedAddressesApi = {
  list: {
    method: 'GET',
    path: '/me/addresses',
    summary: 'List all your saved addresses, the default first',
    access: 'customer',
    response: z.object({ items: z.array(savedAddress) }),
  },
  add: {
    method: 'POST',
    path: '/me/addresses',
    summary: 'Save an address',
    access: 'customer',
    body: addressIn,
    status: 201,
    response: savedAddress,
  },
  replace: {
    method: 'PUT',
    path: '/me/addresses/:id',
    summary: 'Change a saved address. A contact that is left out stays',
    access: 'customer',
    params: idParam,
    body: addressIn,
    response: savedAddress,
  },
  remove: {
    method: 'DELETE',
    path: '/me/addresses/:id',
    summary: 'Remove a saved address',
    access: 'customer',
    openToSuspended: true,
    params: idParam,
  },
} satisfies Endpoints;
