import * as z from 'zod';
import { ROLES } from '../rules/roles';
import { fault } from '../text/field-faults';
import { MAX_NAME_LENGTH, user } from './account';
import type { Endpoints } from './endpoint';
import { emailAddress as email, line, name } from './fields';

export const RESET_CODE_MINUTES = 10;

const newPassword = z.string().min(8).max(128).describe('A common password is refused.');
export const currentPassword = z.string().min(1).max(128);

const resetCode = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine(
    (code) => /^\d{8}$/.test(code),
    fault({ en: 'Enter the 8 digits from the e-mail.', fr: 'Saisissez les 8 chiffres reçus par e-mail.' }),
  );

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
      displayName: name(0, MAX_NAME_LENGTH)
        .nullish()
        .describe('Without one, the account is named after its role.'),
    }),
    status: 201,
    response: signedIn,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in',
    access: 'anyone',
    rateLimit: { max: 3000, seconds: 3600 },
    body: z.object({ email, password: currentPassword }),
    response: signedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'End this device’s token',
    access: 'signed_in',
    openToSuspended: true,
  },
  finishSignOut: {
    method: 'POST',
    path: '/auth/signout/finish',
    summary: 'End a token that its device no longer holds',
    access: 'anyone',
    rateLimit: { max: 3000, seconds: 3600 },
    body: z.object({
      tokenHash: z.hex().length(64).describe('The token’s SHA-256, which is good for nothing else.'),
    }),
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail an 8-digit code to the address, if it has an account',
    access: 'anyone',
    rateLimit: { max: 100, seconds: 3600 },
    body: z.object({ email }),
    status: 202,
  },
  confirmReset: {
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Set a new password with the mailed code, and sign every device out',
    access: 'anyone',
    rateLimit: { max: 300, seconds: 3600 },
    body: z.object({
      email,
      code: resetCode,
      password: newPassword,
      proof: line(0, 450)
        .nullish()
        .describe('After `proof_required`: the account’s phone number, or a saved or booked street line.'),
    }),
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Change your password, and sign your other devices out',
    access: 'signed_in',
    openToSuspended: true,
    rateLimit: { max: 30, seconds: 3600 },
    body: z.object({ currentPassword, password: newPassword }),
  },
  changeEmail: {
    method: 'PUT',
    path: '/me/email',
    summary: 'Change your e-mail address, and mail it the link that confirms it',
    access: 'signed_in',
    openToSuspended: true,
    rateLimit: { max: 30, seconds: 3600 },
    body: z.object({ email, currentPassword }),
    response: user,
  },
  confirmEmail: {
    method: 'POST',
    path: '/auth/email/confirm',
    summary: 'Confirm your e-mail address',
    access: 'signed_in',
    openToSuspended: true,
    body: z.object({ token: line(1, 100).describe('From the mailed link’s `?token=`.') }),
    response: user,
  },
  resendConfirmingLink: {
    method: 'POST',
    path: '/auth/email/resend',
    summary: 'Mail the link that confirms your e-mail address',
    access: 'signed_in',
    openToSuspended: true,
    rateLimit: { max: 30, seconds: 3600 },
    status: 202,
  },
} satisfies Endpoints;
