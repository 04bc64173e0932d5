import type { RateLimit } from '@tradesman/contract/api/endpoint';
import { mailLinksApi } from '@tradesman/contract/api/mail-links';
import type { Language, Translated } from '@tradesman/contract/text/language';
import type { Selectable } from 'kysely';
import type { Attachment, Mail } from '../../adapters/mailer';
import type { Context } from '../../context';
import type { Db, Tables } from '../../db/schema';
import { giveUseBack, secondsUntilRoom, takeUse } from '../../http/rate-limit';

type MailKind = 'alert' | 'account' | 'reset_code';

export type Recipient = Selectable<Tables['emailAddresses']> & { language: Language };

/** An unconfirmed address may be a stranger's, so only `fullSubject` and `fullText` may hold a name or a user's text. */
export interface MailWording {
  subject: string;
  text: string;
  fullSubject?: string;
  fullText?: string;
  /** Called only for a confirmed address. */
  attach?: () => Promise<Attachment[]>;
}

// For an unconfirmed address, whichever accounts give it. Alerts stop early, to leave room for a confirming link.
const ALLOWANCE = {
  account: { max: 10, seconds: 24 * 3600 },
  alert: { max: 8, seconds: 24 * 3600 },
  reset_code: null,
} satisfies Record<MailKind, RateLimit | null>;

const mailsTo = (email: string): string => `mails to ${email}`;

const FOOTER: Translated<Record<'confirm' | 'unsubscribe' | 'disown', string>> = {
  en: {
    confirm: 'To get every alert, and in full, confirm this address under Account in the app.',
    unsubscribe: 'Unsubscribe from alerts:',
    disown: 'Did someone give your address by mistake? This is not me:',
  },
  fr: {
    confirm:
      'Pour recevoir toutes vos alertes en détail, confirmez cette adresse dans l’onglet Compte de l’application.',
    unsubscribe: 'Se désabonner des alertes :',
    disown: 'Quelqu’un a donné votre adresse par erreur ? Ce n’est pas moi :',
  },
};

/**
 * Every mail leaves through here, to a user's present address or to one row of their addresses.
 * `write` gives nothing for a mail that is no longer needed.
 */
export async function sendMail(
  { db, clock, mailer, settings }: Context,
  kind: MailKind,
  to: { userId: string } | { addressId: string },
  write: (recipient: Recipient) => MailWording | undefined | Promise<MailWording>,
): Promise<void> {
  const recipient = await db
    .selectFrom('emailAddresses')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('emailAddresses')
    .select('language')
    .where((eb) =>
      'userId' in to ? eb.and({ ...to, leftAt: null }) : eb('emailAddresses.id', '=', to.addressId),
    )
    .where('status', '<>', 'disowned')
    .executeTakeFirst();
  if (!recipient) return;
  const wording = await write(recipient);
  if (!wording) return;

  const confirmed = recipient.status === 'confirmed';
  const attachments = confirmed ? await wording.attach?.() : undefined;
  const allowance = confirmed ? null : ALLOWANCE[kind];
  if (allowance && !(await takeUse(db, mailsTo(recipient.email), allowance, clock.now()))) return;
  try {
    await mailer.send({ ...compose(kind, recipient, wording, settings.publicUrl), attachments });
  } catch (error) {
    if (allowance) await giveUseBack(db, mailsTo(recipient.email));
    throw error;
  }
}

/** Zero unless the unconfirmed address has had all its mail for the day. */
export function secondsUntilMailable(db: Db, email: string, now: Date): Promise<number> {
  return secondsUntilRoom(db, mailsTo(email), ALLOWANCE.account, now);
}

function compose(
  kind: MailKind,
  { email, status, linkKey, language }: Recipient,
  { subject, text, fullSubject = subject, fullText = text }: MailWording,
  publicUrl: string,
): Mail {
  const linkTo = ({ path }: { path: string }): string => publicUrl + path.replace(':key', linkKey);
  const footer = FOOTER[language];
  const confirmed = status === 'confirmed';
  const unsubscribeUrl = kind === 'alert' ? linkTo(mailLinksApi.unsubscribe) : undefined;
  const paragraphs = [
    confirmed ? fullText : text,
    unsubscribeUrl && !confirmed && footer.confirm,
    unsubscribeUrl && `${footer.unsubscribe}\n${unsubscribeUrl}`,
    !confirmed && `${footer.disown}\n${linkTo(mailLinksApi.disown)}`,
  ];
  return {
    to: email,
    subject: confirmed ? fullSubject : subject,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
    unsubscribeUrl,
  };
}
