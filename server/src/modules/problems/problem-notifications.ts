import { DAYS_OF_WARNING as DAYS, type ProblemStepKind } from '@tradesman/contract/rules/problems';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Translated } from '@tradesman/contract/text/language';
import { followedBy, notificationFor, type Wording } from '../jobs/bookings/notify-party';
import type { NewNotification } from '../notifications/notify';
import type { Step } from './take-step';

const WORDING: Record<ProblemStepKind, Wording> = {
  raised: {
    en: [({ who }) => `${who} raised a problem`, ({ job }) => `Read what is wrong with ${job}, and reply.`],
    fr: [
      ({ who }) => `${who} a déclaré un problème`,
      ({ job }) => `Lisez ce qui ne va pas après ${job}, et répondez.`,
    ],
  },
  reopened: {
    en: [({ who }) => `${who} reopened a problem`, ({ job }) => `Ask what is still wrong with ${job}.`],
    fr: [
      ({ who }) => `${who} a rouvert un problème`,
      ({ job }) => `Demandez ce qui ne va toujours pas après ${job}.`,
    ],
  },
  warned: {
    en: [
      ({ who }) => `${who} still has a problem open`,
      ({ job }) => `Talk to them about ${job}, or it goes to an operator in ${DAYS} days.`,
    ],
    fr: [
      ({ who }) => `${who} a toujours un problème en cours`,
      ({ job }) => `Échangez au sujet de ${job}, sinon il sera transmis à un opérateur dans ${DAYS} jours.`,
    ],
  },
  referred: {
    en: [
      'A problem has gone to an operator',
      ({ job }) => `We will look at ${job} and tell you what we decide.`,
    ],
    fr: [
      'Un problème a été transmis à un opérateur',
      ({ job }) => `Nous allons examiner ${job} et vous faire part de notre décision.`,
    ],
  },
  settled: {
    en: [
      ({ who }) => `${who} says the problem is settled`,
      ({ job }) => `There is nothing more to do about ${job}.`,
    ],
    fr: [
      ({ who }) => `${who} indique que le problème est réglé`,
      ({ job }) => `Il n’y a plus rien à faire pour ${job}.`,
    ],
  },
  upheld: {
    en: ['An operator upheld a problem', ({ job }) => `We agree that there is a problem with ${job}.`],
    fr: [
      'Un opérateur a retenu un problème',
      ({ job }) => `Nous reconnaissons le problème concernant ${job}.`,
    ],
  },
  dismissed: {
    en: ['An operator closed a problem', ({ job }) => `We did not uphold the problem raised about ${job}.`],
    fr: [
      'Un opérateur a classé un problème',
      ({ job }) => `Nous n’avons pas retenu le problème concernant ${job}.`,
    ],
  },
  lapsed: {
    en: [
      'Your problem is closed',
      ({ job }) => `The account behind ${job} was deleted before we could decide.`,
    ],
    fr: [
      'Votre problème est clos',
      ({ job }) => `Le compte lié à ${job} a été supprimé avant notre décision.`,
    ],
  },
};

const CUSTOMER_WARNED: Wording = {
  en: [
    'Is your problem settled?',
    ({ job }) => `Say so if ${job} has been put right, or it goes to an operator in ${DAYS} days.`,
  ],
  fr: [
    'Votre problème est-il réglé ?',
    ({ job }) => `Indiquez-le pour ${job}, sinon il sera transmis à un opérateur dans ${DAYS} jours.`,
  ],
};

const REFERRED_BY_A_PARTY: Wording = {
  en: [({ who }) => `${who} sent a problem to an operator`, WORDING.referred.en[1]],
  fr: [({ who }) => `${who} a transmis un problème à un opérateur`, WORDING.referred.fr[1]],
};

const SUBKINDS: Partial<Record<ProblemStepKind, NewNotification['subkind']>> = {
  settled: 'completed',
  dismissed: 'withdrawn',
  lapsed: 'expired',
};

const READ_THE_NOTE: Translated = {
  en: 'Open it to read the operator’s note.',
  fr: 'Ouvrez le problème pour lire la note de l’opérateur.',
};

export function stepNotification(step: Step, recipient: Role): NewNotification {
  const { job, problem, operatorNote } = step;
  const wording = followedBy(
    wordingOf(step, recipient),
    !!operatorNote && (problem.shared || recipient === 'customer') && READ_THE_NOTE,
  );
  return notificationFor(job, recipient, {
    kind: 'problem',
    subkind: SUBKINDS[step.kind],
    topic: 'problem',
    supersedes: ['problem'],
    wording,
  });
}

function wordingOf({ kind, by }: Step, recipient: Role): Wording {
  if (kind === 'warned' && recipient === 'customer') return CUSTOMER_WARNED;
  return kind === 'referred' && by ? REFERRED_BY_A_PARTY : WORDING[kind];
}
