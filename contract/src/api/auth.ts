import * as z from 'zod';
import { ROLES } from '../rules/roles';
import { user } from './account';
import type { Endpoints } from './endpoint';
import { line } from './fields';

const email = z.string().trim().toLowerCase().max(254).check(z.email());
const newPassword = z.string().min(8).max(128);

const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const authApi = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and sign in',
    access: 'anyone',
    rateLimit: { max: 300, seconds: 3600 },
    body: z.object({
      email,
      password: newPassword,
      role: z.enum(ROLES),
      displayName: line(0, 80).optional(),
    }),
    status: 201,
    response: signedIn,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in',
    access: 'anyone',
    body: z.object({ email, password: z.string().min(1).max(128) }),
    response: signedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'End this device’s token',
    access: 'signed_in',
    openToSuspended: true,
  },
} satisfies Endpoints;
