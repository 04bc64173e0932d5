import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { emailAddress, idParam, line, name, paragraph, typedPhone } from './fields';
import { pageOf, pageQuery } from './paging';

export const MAX_CLIENTS = 20_000;

const clientDetails = z.object({
  name: name(1, 120),
  phone: typedPhone.nullish(),
  email: emailAddress.nullish(),
  addressLine: line(0, 450).nullish(),
  note: paragraph(0, 2000).nullish().describe('Only you see it.'),
  trusted: z.boolean().optional(),
});

const client = z.object({
  id: z.string(),
  userId: z.string().nullable().describe('Set for a customer who has booked you through the app.'),
  name: z.string(),
  phone: z.string().nullable().describe('As you noted it. Nothing but the name comes from an account.'),
  email: z.string().nullable(),
  addressLine: z.string().nullable(),
  note: z.string().nullable(),
  trusted: z.boolean(),
});
export type Client = z.infer<typeof client>;

export const clientsApi = {
  list: {
    method: 'GET',
    path: '/me/clients',
    summary: 'List your clients, newest first',
    access: 'tradesperson',
    query: pageQuery.extend({ q: line(0, 120).optional().describe('Part of a name or a phone number.') }),
    response: pageOf(client),
  },
  add: {
    method: 'POST',
    path: '/me/clients',
    summary: 'Add a client, who needs no account',
    access: 'tradesperson',
    body: clientDetails,
    status: 201,
    response: client,
  },
  edit: {
    method: 'PATCH',
    path: '/me/clients/:id',
    summary: 'Change what you have noted of a client',
    access: 'tradesperson',
    params: idParam,
    body: clientDetails.partial(),
    response: client,
  },
} satisfies Endpoints;
