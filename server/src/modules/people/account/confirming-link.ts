import { createHmac } from 'node:crypto';

/** The same in every mail to one address, so that asking again spoils no earlier link. */
export function confirmingToken(linkKey: string): string {
  return createHmac('sha256', linkKey).update('confirm').digest('base64url');
}

export function confirmingLink(publicUrl: string, linkKey: string): string {
  return `${publicUrl}/app/confirm-email?token=${confirmingToken(linkKey)}`;
}
