import * as z from 'zod';
import { MAX_CLIENTS_FILE_BYTES, ROW_RANGES, SKIP_CAUSES, WARNING_CAUSES } from '../rules/client-files';
import { fault } from '../text/field-faults';
import type { Endpoints } from './endpoint';
import { emailAddress, id, idParam, line, name, paragraph, queryFlag, typedPhone } from './fields';
import { job } from './jobs';
import { pageOf, pageQuery } from './paging';

export const MAX_CLIENTS = 20_000;
export const CLIENT_LENGTHS = { name: 120, addressLine: 450, note: 2000 } as const;

export const clientPhone = typedPhone.refine(
  (typed) => typed === '' || typed.replaceAll(/\D/g, '').length >= 3,
  fault({ en: 'This is not a phone number.', fr: 'Ce n’est pas un numéro de téléphone.' }),
);

const blankAsNull = (typed: string | null): string | null =>
  typeof typed === 'string' && typed.trim() === '' ? null : typed;

const clientDetails = z.object({
  name: name(1, CLIENT_LENGTHS.name),
  phone: clientPhone
    .nullish()
    .describe('Kept as E.164 if it can be read in the country of your base, and otherwise as it is written.'),
  email: z.preprocess(blankAsNull, emailAddress.nullable()).optional(),
  addressLine: line(0, CLIENT_LENGTHS.addressLine).nullish(),
  note: paragraph(0, CLIENT_LENGTHS.note).nullish().describe('Only you see it.'),
  trusted: z.boolean().optional().describe('It takes effect where `autoConfirm` is `trusted`.'),
});

const notedDetails = z.object({
  name: z.string(),
  phone: z.string().nullable().describe('As you noted it, and never from their account.'),
  email: z.string().nullable(),
  addressLine: z.string().nullable(),
  note: z.string().nullable(),
});
export type NotedDetails = z.infer<typeof notedDetails>;

const client = notedDetails.extend({
  id: z.string(),
  userId: z.string().nullable().describe('Set for a customer who has booked you through the app.'),
  photoUrl: z.string().nullable(),
  trusted: z.boolean(),
});
export type Client = z.infer<typeof client>;

const clientRecord = client.extend({
  sharedPhone: z.string().nullable().describe('That of their account, while one of their bookings shows it.'),
  removed: z.boolean().describe('They are out of the list until their next job.'),
});
export type ClientRecord = z.infer<typeof clientRecord>;

const row = z.int().describe('The row as a spreadsheet numbers it, or the card’s place in a vCard file.');
const remark = z.object({ row, name: z.string(), message: z.string() });
export type RowRemark = z.infer<typeof remark>;

const importReport = z.object({
  added: z.int(),
  skipped: z.int(),
  skippedRows: z.array(remark.extend({ cause: z.enum(SKIP_CAUSES) })),
  warnings: z
    .array(remark.extend({ cause: z.enum(WARNING_CAUSES) }))
    .describe('Rows that are added, but are worth a look.'),
  format: z.enum(['csv', 'vcard']).describe('Told from the bytes, whichever type they were sent as.'),
  unusedColumns: z
    .array(z.string())
    .describe('The headings of columns that hold something and were not read.'),
});
export type ImportReport = z.infer<typeof importReport>;

const importPreview = importReport.extend({
  clients: z.array(notedDetails.omit({ note: true }).extend({ row })).describe('Those who would be added.'),
  completed: z.int().describe('How many of your clients would gain a detail that they lack.'),
});
export type ImportPreview = z.infer<typeof importPreview>;

const takingAFile = {
  method: 'POST',
  access: 'tradesperson',
  upload: { types: ['text/csv', 'text/vcard', 'text/x-vcard'], maxBytes: MAX_CLIENTS_FILE_BYTES },
  rateLimit: { max: 60, seconds: 3600 },
} as const;

export const clientsApi = {
  list: {
    method: 'GET',
    path: '/me/clients',
    summary: 'List your clients by name, with the customers who have booked you',
    access: 'tradesperson',
    query: pageQuery.extend({
      q: line(0, 120).optional().describe('Part of a name, phone number, address or e-mail address.'),
    }),
    response: pageOf(client).extend({ total: z.int().describe('How many match, on all pages.') }),
  },
  alike: {
    method: 'GET',
    path: '/me/clients/alike',
    summary: 'Before adding someone, find the few clients with their name, phone number or e-mail address',
    access: 'tradesperson',
    query: z.object({
      name: clientDetails.shape.name,
      phone: typedPhone.optional(),
      email: emailAddress.optional(),
    }),
    response: z.object({ clients: z.array(client) }),
  },
  get: {
    method: 'GET',
    path: '/me/clients/:id',
    summary: 'Read a client’s record',
    access: 'tradesperson',
    params: idParam,
    response: clientRecord,
  },
  jobs: {
    method: 'GET',
    path: '/me/clients/:id/jobs',
    summary: 'List a client’s jobs, latest first',
    access: 'tradesperson',
    params: idParam,
    query: pageQuery,
    response: pageOf(job),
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
  previewImport: {
    ...takingAFile,
    path: '/me/clients/preview-import',
    summary: 'See what importing a CSV or vCard file would do. Nothing is stored',
    response: importPreview,
  },
  import: {
    ...takingAFile,
    path: '/me/clients/import',
    summary: 'Add the people in a CSV or vCard file who are not yet your clients',
    query: z.object({
      leaveOut: z
        .string()
        .max(3500)
        .regex(ROW_RANGES)
        .optional()
        .describe('Rows not to add, as in `3,7-12`.'),
    }),
    status: 201,
    response: importReport,
  },
  merge: {
    method: 'POST',
    path: '/me/clients/:id/merge',
    summary:
      'Move the details, jobs and invoices of a client without an account into another record, and delete theirs',
    access: 'tradesperson',
    params: idParam,
    body: z.object({ intoId: id.describe('The record that stays. It may be that of a customer.') }),
  },
  remove: {
    method: 'DELETE',
    path: '/me/clients/:id',
    summary: 'Remove a client who has no open job, and erase what you noted of them',
    access: 'tradesperson',
    openToSuspended: true,
    params: idParam,
    query: z.object({
      forget: queryFlag
        .optional()
        .describe('Also takes their name and details off the jobs that you entered, and off their invoices.'),
    }),
  },
} satisfies Endpoints;
