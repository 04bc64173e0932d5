import type { JobFacts } from '../api/bookings';
import type { Role } from './roles';
import { otherParty } from './transitions';

export interface Callee {
  name: string;
  phone: string | null;
}

const WRITTEN_NUMBER = /\(?\+?\s?\d[\d\s()./\u2010-\u2015-]*/;

/** The first number in a text, as a phone dials it: `+44 (0)7700 900-123` gives `+447700900123`. */
export function dialled(phone: string): string {
  const [number = ''] = WRITTEN_NUMBER.exec(phone.normalize('NFKC')) ?? [];
  return number.replace(/(\d\D*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

/** One number and nothing else. It needs no country code, since whoever rings it is near that door. */
export function isPhoneNumber(text: string): boolean {
  return text.normalize('NFKC').replace(WRITTEN_NUMBER, '') === '' && /^\+?\d{5,17}$/.test(dialled(text));
}

export function personAtTheDoor({ contactName, contactPhone }: JobFacts): Callee | undefined {
  return contactPhone ? { name: contactName ?? contactPhone, phone: contactPhone } : undefined;
}

/** A tradesperson rings whoever opens the door, if they have a number, and otherwise the customer. */
export function whomToCall(job: JobFacts, caller: Role): Callee {
  const { displayName: name, phone } = job[otherParty(caller)];
  return (caller === 'tradesperson' && personAtTheDoor(job)) || { name, phone };
}
