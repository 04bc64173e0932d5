import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { date, dateOut, idParam, line, uploadedPhoto } from './fields';
import { pageOf, pageQuery } from './paging';

export const QUALIFICATION_KINDS = ['licence', 'certificate', 'insurance'] as const;
export type QualificationKind = (typeof QUALIFICATION_KINDS)[number];

export const MAX_QUALIFICATIONS = 20;

export const qualificationInput = z.object({
  kind: z.enum(QUALIFICATION_KINDS),
  title: line(1, 100),
  issuer: line(1, 100),
  number: line(1, 60),
  expiresOn: date.nullable().describe('Its last valid day, or null if it never expires.'),
  photoUrl: uploadedPhoto,
});

/** All that customers see of one. */
export const shownQualification = z.object({
  id: z.string(),
  kind: z.enum(QUALIFICATION_KINDS),
  title: z.string(),
  issuer: z.string(),
  expiresOn: dateOut.nullable(),
  checkedOn: dateOut.nullable().describe('Null while it is self-declared.'),
});
export type ShownQualification = z.infer<typeof shownQualification>;

const qualification = shownQualification.extend({
  tradespersonId: z.string(),
  number: z.string(),
  photoUrl: z.string(),
  version: z.number().describe('Rises with each edit, and when its owner’s name changes.'),
  status: z.enum(['self_declared', 'checked', 'rejected', 'lapsed']),
  rejectionReason: z.string().nullable(),
  withheld: z.boolean().describe('It followed a rejection, so customers see it only once it is checked.'),
  lapsesSoon: z.boolean(),
});
export type Qualification = z.infer<typeof qualification>;

const qualificationToCheck = qualification.extend({ tradespersonName: z.string() });
export type QualificationToCheck = z.infer<typeof qualificationToCheck>;

const versionSeen = z.int32().min(1).describe('The version that you looked at.');

export const qualificationsApi = {
  list: {
    method: 'GET',
    path: '/me/qualifications',
    summary: 'List all your qualifications',
    access: 'tradesperson',
    response: pageOf(qualification),
  },
  add: {
    method: 'POST',
    path: '/me/qualifications',
    summary: 'Declare a licence, certificate or insurance',
    access: 'tradesperson',
    body: qualificationInput,
    status: 201,
    response: qualification,
  },
  edit: {
    method: 'PUT',
    path: '/me/qualifications/:id',
    summary: 'Replace a qualification. Any change clears its check',
    access: 'tradesperson',
    params: idParam,
    body: qualificationInput,
    response: qualification,
  },
  remove: {
    method: 'DELETE',
    path: '/me/qualifications/:id',
    summary: 'Remove a qualification and its photo',
    access: 'tradesperson',
    params: idParam,
  },
  listToCheck: {
    method: 'GET',
    path: '/operator/qualifications',
    summary: 'List other people’s qualifications that await a check, oldest first',
    access: 'operator',
    query: pageQuery,
    response: pageOf(qualificationToCheck),
  },
  judge: {
    method: 'PUT',
    path: '/operator/qualifications/:id/verdict',
    summary: 'Check or reject someone else’s qualification',
    access: 'operator',
    params: idParam,
    body: z.discriminatedUnion('status', [
      z.object({ status: z.literal('checked'), version: versionSeen }),
      z.object({ status: z.literal('rejected'), version: versionSeen, reason: line(1, 300) }),
    ]),
    response: qualification,
  },
} satisfies Endpoints;
