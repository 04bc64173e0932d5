import * as z from 'zod';
import { ROLES } from '../rules/roles';
import { LANGUAGES } from '../text/language';
import type { Endpoints } from './endpoint';
import { instantOut } from './fields';

export const user = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  displayName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  language: z.enum(LANGUAGES),
  notificationsOn: z.boolean(),
  isOperator: z.boolean(),
  suspensionReason: z.string().nullable(),
  createdAt: instantOut,
});
export type User = z.infer<typeof user>;

export const accountApi = {
  get: { method: 'GET', path: '/me', summary: 'Read your account', access: 'signed_in', response: user },
} satisfies Endpoints;
