import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../db/schema';
import { notify } from '../notifications/notify';
import { languageOfUser } from '../notifications/notify-of-account';

type Occasion = 'failed' | 'unreadable_event' | 'running_out';

const WORDS: Translated<Record<Occasion, { title: string; sentence: string }>> = {
  en: {
    failed: {
      title: 'A calendar could not be read',
      sentence: 'Check its link. Until it works, its last times stay blocked but new events are missed.',
    },
    unreadable_event: {
      title: 'An event could not be read',
      sentence: 'Add that event as busy time. The others still block their times.',
    },
    running_out: {
      title: 'A calendar file is running out',
      sentence: 'Upload a newer file, so that customers cannot book over its later events.',
    },
  },
  fr: {
    failed: {
      title: 'Un agenda n’a pas pu être lu',
      sentence:
        'Vérifiez son lien. D’ici là, ses dernières plages restent bloquées, mais les nouveaux événements manquent.',
    },
    unreadable_event: {
      title: 'Un événement n’a pas pu être lu',
      sentence: 'Bloquez vous-même le créneau de cet événement. Les autres restent pris en compte.',
    },
    running_out: {
      title: 'Un fichier d’agenda arrive à son terme',
      sentence:
        'Importez un fichier plus récent, pour qu’aucun client ne réserve pendant les événements suivants.',
    },
  },
};

export async function tellOwner(
  trx: Trx,
  { id, name, tradespersonId: userId }: { id: string; name: string; tradespersonId: string },
  occasion: Occasion,
  now: Date,
): Promise<void> {
  const { title, sentence } = WORDS[await languageOfUser(trx, userId)][occasion];
  const wording = { title, body: `${name} · ${sentence}`, plainBody: sentence };
  await notify(
    trx,
    [{ userId, bookingId: null, kind: 'calendar', ...wording, topic: id, supersedes: [id] }],
    now,
  );
}
