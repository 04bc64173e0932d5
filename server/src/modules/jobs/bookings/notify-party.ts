import type { Role } from '@tradesman/contract/rules/roles';
import { otherParty } from '@tradesman/contract/rules/transitions';
import type { Language, Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { sayWhen } from '../../../time/say-when';
import { notify, type AlertTerms, type NewNotification } from '../../notifications/notify';
import { NO_WORDS } from '../quotes/quote-content';
import type { StoredJob } from '../read-jobs';
import type { StoredBooking } from './read-bookings';

interface Facts {
  /** The other party. It must open the sentence. */
  who: string;
  job: string;
  /** For a booking: "on Monday 11 January at 10:00". */
  when: string;
}

/** The topics of the alerts that take a visit's time and status for granted. */
export const VISIT_TOPICS = ['status', 'reminder', 'on_my_way', 'running_late', 'contact'];

type Say = (facts: Facts) => string;

/** The title says who did what. The body says which job, and what to do next. */
export type Wording = Translated<[title: string | Say, body: Say]>;

export interface PartyNotification
  extends AlertTerms, Pick<NewNotification, 'kind' | 'subkind' | 'invoiceId'> {
  wording: Wording;
}

const WITHOUT_NAMES: Translated<Record<Role | 'job', string>> = {
  en: { customer: 'The customer', tradesperson: 'The tradesperson', job: 'the job' },
  fr: { customer: 'Le client', tradesperson: 'L’artisan', job: 'l’intervention' },
};

const NAMED_JOB: Translated<(service: string) => string> = {
  en: (service) => `“${service}”`,
  fr: (service) => `l’intervention « ${service} »`,
};

/** Words a notification about a booking or a whole job for one of its parties: once with names, and once without. */
export function notificationFor(
  about: StoredJob | (StoredJob & Pick<StoredBooking, 'id' | 'slotStart'>),
  recipient: Role,
  { wording, ...terms }: PartyNotification,
): NewNotification {
  const { id: userId, language } = about[recipient];
  const other = otherParty(recipient);
  const [title, say] = wording[language];
  const unnamed = WITHOUT_NAMES[language];
  const when = 'slotStart' in about ? sayWhen(about.slotStart, about.timezone, language) : '';
  const plain = { who: unnamed[other], job: unnamed.job, when };
  const named = {
    // After a block, a change of name would be a way to write to the other party.
    who: about.frozen || about[other].deleted ? plain.who : about[other].displayName,
    job: about.serviceName === NO_WORDS ? plain.job : NAMED_JOB[language](about.serviceName),
    when,
  };
  return {
    userId,
    ...terms,
    ...('slotStart' in about ? { bookingId: about.id } : { bookingId: null, jobId: about.jobId }),
    ...(typeof title === 'string' ? { title } : { title: title(named), plainTitle: title(plain) }),
    body: capitalised(say(named), named),
    plainBody: capitalised(say(plain), plain),
  };
}

/** A sentence may open with the job. A name stays as its owner writes it. */
function capitalised(sentence: string, { job }: Facts): string {
  return sentence.startsWith(job) ? sentence.charAt(0).toUpperCase() + sentence.slice(1) : sentence;
}

/** Adds to the body those sentences that apply. */
export function followedBy(wording: Wording, ...sentences: (Translated | false)[]): Wording {
  function inLanguage(language: Language): Wording[Language] {
    const [title, say] = wording[language];
    const added = sentences.flatMap((sentence) => (sentence ? sentence[language] : []));
    return [title, (facts) => [say(facts), ...added].join(' ')];
  }
  return { en: inLanguage('en'), fr: inLanguage('fr') };
}

export function notifyParty(
  trx: Trx,
  about: StoredBooking | StoredJob,
  recipient: Role,
  notification: PartyNotification,
  now: Date,
): Promise<void> {
  return notify(trx, [notificationFor(about, recipient, notification)], now);
}
