import type { notificationsApi } from '@tradesman/contract/api/notifications';
import type { Language, Translated } from '@tradesman/contract/text/language';
import type { FastifyReply } from 'fastify';
import { sha256 } from '../../../http/access';
import { notFound } from '../../../http/api-error';
import type { Call } from '../../../http/route';

const WORDS: Translated<Record<'question' | 'effect' | 'button' | 'done' | 'undo', string>> = {
  en: {
    question: 'Stop alerts from Tradesman Booking?',
    effect:
      'You will get no more alerts or reminders. Updates to your bookings will still be in the app’s inbox.',
    button: 'Unsubscribe',
    done: 'You are unsubscribed',
    undo: 'You can turn notifications back on under Account in the app.',
  },
  fr: {
    question: 'Ne plus recevoir les alertes de Tradesman Booking ?',
    effect:
      'Vous ne recevrez plus d’alertes ni de rappels. Le suivi de vos réservations restera dans l’application.',
    button: 'Se désabonner',
    done: 'Votre désabonnement est enregistré',
    undo: 'Vous pouvez réactiver les alertes dans l’onglet Compte de l’application.',
  },
};

const STYLE = `
  main { max-width: 28rem; margin: 4rem auto; padding: 0 1rem; font: 1.0625rem/1.4 system-ui, sans-serif }
  h1 { font-size: 1.625rem; line-height: 1.2 }
  button { padding: 0.75rem 1.5rem; border: 0; border-radius: 12px; background: #0b5d57; color: #fff; font: inherit }
`;

const POLICY = `default-src 'none'; frame-ancestors 'none'; style-src 'sha256-${sha256(STYLE).toString('base64')}'`;

/** Only asks, because mail scanners open every link. */
export async function showUnsubscribePage({
  language,
  reply,
}: Call<typeof notificationsApi.unsubscribePage>): Promise<string> {
  const { question, effect, button } = WORDS[language];
  return page(
    reply,
    language,
    question,
    `<p>${effect}</p><form method="post"><button>${button}</button></form>`,
  );
}

/** The link holds the id of the mail's notification, which nobody but its recipient is ever sent. */
export async function unsubscribe({
  db,
  params,
  language,
  reply,
}: Call<typeof notificationsApi.unsubscribe>): Promise<string> {
  await db
    .updateTable('users')
    .set({ notificationsOn: false })
    .where('id', '=', db.selectFrom('notifications').select('userId').where('id', '=', params.id))
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  const { done, undo } = WORDS[language];
  return page(reply, language, done, `<p>${undo}</p>`);
}

function page(reply: FastifyReply, language: Language, title: string, content: string): string {
  reply.header('content-security-policy', POLICY);
  return `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${content}</main>
</html>`;
}
