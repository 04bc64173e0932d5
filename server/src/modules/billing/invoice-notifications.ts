import type { InvoiceSummary } from '@tradesman/contract/api/invoices';
import { sayMoney } from '@tradesman/contract/rules/money';
import type { Role } from '@tradesman/contract/rules/roles';
import { sumOf } from '@tradesman/contract/rules/totals';
import { withFirstOfMonth } from '@tradesman/contract/text/first-of-month';
import type { Translated } from '@tradesman/contract/text/language';
import type { PartyNotification } from '../jobs/bookings/notify-party';

// Each takes the invoice as it stood before what it tells of.

const DAY_FORMAT: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'long', timeZone: 'UTC' };

function sayDay(date: string): Translated {
  const say = (locale: string): string => new Date(date).toLocaleDateString(locale, DAY_FORMAT);
  return { en: say('en-GB'), fr: withFirstOfMonth(say('fr'), 'fr') };
}

export function issuedNotification({ deposit, due, currency, dueDate }: InvoiceSummary): PartyNotification {
  const [amount, day] = [sayMoney(due, currency), sayDay(dueDate)];
  return {
    kind: 'invoice',
    wording: {
      en: [
        ({ who }) => `${who} ${deposit ? 'asks for a deposit' : 'sent you an invoice'}`,
        ({ job }) =>
          due > 0 ? `Pay ${amount.en} for ${job} by ${day.en}.` : `There is nothing to pay for ${job}.`,
      ],
      fr: [
        ({ who }) => `${who} ${deposit ? 'demande un acompte' : 'vous envoie une facture'}`,
        ({ job }) =>
          due > 0
            ? `Réglez ${amount.fr} pour ${job} d’ici le ${day.fr}.`
            : `Il n’y a rien à régler pour ${job}.`,
      ],
    },
  };
}

export function creditedNotification({ number, paid, currency }: InvoiceSummary): PartyNotification {
  const amount = sayMoney(paid, currency);
  return {
    kind: 'invoice',
    subkind: 'withdrawn',
    wording: {
      en: [
        ({ who }) => `${who} cancelled invoice ${number}`,
        () =>
          paid > 0
            ? `Check that the ${amount.en} you paid is refunded or counted on a new invoice.`
            : 'You no longer need to pay it.',
      ],
      fr: [
        ({ who }) => `${who} a annulé la facture ${number}`,
        () =>
          paid > 0
            ? `Vérifiez que votre paiement de ${amount.fr} est remboursé ou reporté sur une nouvelle facture.`
            : 'Vous n’avez plus à la régler.',
      ],
    },
  };
}

export function paymentNotification(
  { number, due, currency }: InvoiceSummary,
  paid: number,
): PartyNotification {
  const [amount, left] = [sayMoney(paid, currency), sayMoney(sumOf([due, -paid]), currency)];
  return {
    kind: 'payment',
    wording: {
      en: [
        ({ who }) => `${who} received your ${amount.en}`,
        () =>
          paid < due
            ? `${left.en} is left to pay on invoice ${number}.`
            : `Invoice ${number} is paid in full.`,
      ],
      fr: [
        ({ who }) => `${who} a bien reçu ${amount.fr}`,
        () =>
          paid < due
            ? `Il reste ${left.fr} à régler sur la facture ${number}.`
            : `La facture ${number} est réglée.`,
      ],
    },
  };
}

export function paymentRemovedNotification(
  { number, due, currency }: InvoiceSummary,
  removed: number,
): PartyNotification {
  const left = sayMoney(sumOf([due, removed]), currency);
  return {
    kind: 'payment',
    subkind: 'withdrawn',
    wording: {
      en: [
        ({ who }) => `${who} removed a payment`,
        () => `Check invoice ${number}, which now has ${left.en} to pay.`,
      ],
      fr: [
        ({ who }) => `${who} a retiré un paiement`,
        () => `Vérifiez la facture ${number} : il reste ${left.fr} à régler.`,
      ],
    },
  };
}

export function saidPaidNotification({ number, due, currency }: InvoiceSummary): PartyNotification {
  const amount = sayMoney(due, currency);
  return {
    kind: 'payment',
    wording: {
      en: [
        ({ who }) => `${who} says they have paid`,
        () => `Check that ${amount.en} has arrived, then record it on invoice ${number}.`,
      ],
      fr: [
        ({ who }) => `${who} indique avoir payé`,
        () => `Vérifiez que vous avez reçu ${amount.fr}, puis notez-le sur la facture ${number}.`,
      ],
    },
  };
}

export function notPaidYetNotification({ number, due, currency }: InvoiceSummary): PartyNotification {
  const amount = sayMoney(due, currency);
  return {
    kind: 'payment',
    subkind: 'withdrawn',
    wording: {
      en: [
        ({ who }) => `${who} has not paid after all`,
        () => `${amount.en} is still due on invoice ${number}.`,
      ],
      fr: [
        ({ who }) => `${who} n’a finalement pas payé`,
        () => `Il reste ${amount.fr} à recevoir sur la facture ${number}.`,
      ],
    },
  };
}

export function notArrivedNotification({ number, due, currency }: InvoiceSummary): PartyNotification {
  const amount = sayMoney(due, currency);
  return {
    kind: 'payment',
    subkind: 'disputed',
    wording: {
      en: [
        ({ who }) => `${who} has not received your payment`,
        () => `Check that you sent ${amount.en} for invoice ${number}.`,
      ],
      fr: [
        ({ who }) => `${who} n’a pas reçu votre paiement`,
        () => `Vérifiez que vous avez envoyé ${amount.fr} pour la facture ${number}.`,
      ],
    },
  };
}

export function overdueNotification(invoice: InvoiceSummary, recipient: Role): PartyNotification {
  const word = invoice.saidPaidAt ? wordUnconfirmed : wordOverdue;
  return { kind: 'invoice', wording: word(invoice, sayMoney(invoice.due, invoice.currency))[recipient] };
}

type ToEach = Record<Role, PartyNotification['wording']>;

function wordOverdue({ number, dueDate }: InvoiceSummary, amount: Translated): ToEach {
  const day = sayDay(dueDate);
  return {
    customer: {
      en: [
        ({ who }) => `${who} is waiting for your payment`,
        () => `Please pay ${amount.en} for invoice ${number}, overdue since ${day.en}.`,
      ],
      fr: [
        ({ who }) => `${who} attend votre paiement`,
        () => `Merci de régler ${amount.fr} pour la facture ${number}, échue le ${day.fr}.`,
      ],
    },
    tradesperson: {
      en: [
        ({ who }) => `${who} still owes you ${amount.en}`,
        () => `Invoice ${number} is overdue: ask for payment, or record it if it has come.`,
      ],
      fr: [
        ({ who }) => `${who} vous doit encore ${amount.fr}`,
        () => `La facture ${number} est en retard : demandez son paiement, ou notez-le s’il est arrivé.`,
      ],
    },
  };
}

function wordUnconfirmed({ number }: InvoiceSummary, amount: Translated): ToEach {
  return {
    customer: {
      en: [
        ({ who }) => `${who} has yet to confirm your payment`,
        () => `If you sent ${amount.en} for invoice ${number}, you have nothing more to do.`,
      ],
      fr: [
        ({ who }) => `${who} n’a pas encore confirmé votre paiement`,
        () => `Si vous avez envoyé ${amount.fr} pour la facture ${number}, vous n’avez plus rien à faire.`,
      ],
    },
    tradesperson: {
      en: [
        ({ who }) => `${who} is waiting for you to confirm a payment`,
        () => `Record ${amount.en} on invoice ${number}, or say that it has not arrived.`,
      ],
      fr: [
        ({ who }) => `${who} attend la confirmation de son paiement`,
        () => `Notez ${amount.fr} sur la facture ${number}, ou indiquez que vous n’avez rien reçu.`,
      ],
    },
  };
}
