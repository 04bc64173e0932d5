import * as z from 'zod';
import { ROLES } from '../rules/roles';
import { LANGUAGES } from '../text/language';
import type { Endpoints } from './endpoint';
import { instantOut, line, name, typedPhone } from './fields';

export const MAX_NAME_LENGTH = 80;

export const user = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  displayName: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  emailDisowned: z.boolean().describe('Whoever reads the address said “This is not me”, so it gets no mail.'),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  language: z.enum(LANGUAGES),
  notificationsOn: z.boolean(),
  isOperator: z.boolean(),
  suspensionReason: z.string().nullable(),
  createdAt: instantOut,
});
export type User = z.infer<typeof user>;

const phoneAsTyped = z.object({
  phone: typedPhone.nullish().describe('As people type it. Empty or null removes it.'),
  region: line(0, 3)
    .toUpperCase()
    .nullish()
    .describe('The device’s country, such as GB, for a phone number without its country code.'),
});

export const accountApi = {
  get: { method: 'GET', path: '/me', summary: 'Read your account', access: 'signed_in', response: user },
  update: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, phone number, language or notifications',
    access: 'signed_in',
    openToSuspended: true,
    body: z.object({
      displayName: name(1, MAX_NAME_LENGTH).optional(),
      ...phoneAsTyped.shape,
      notificationsOn: z.boolean().optional(),
      language: z.enum(LANGUAGES).optional().describe('For notifications and mail.'),
    }),
    response: user,
  },
  checkPhone: {
    method: 'POST',
    path: '/phone-check',
    summary: 'Learn whether an account would take this phone number. Nothing is stored or looked up',
    access: 'anyone',
    rateLimit: { max: 3000, seconds: 3600 },
    body: phoneAsTyped,
  },
} satisfies Endpoints;
