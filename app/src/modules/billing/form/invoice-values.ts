import { businessApi } from '@tradesman/contract/api/business';
import { invoicesApi } from '@tradesman/contract/api/invoices';
import type { Job } from '@tradesman/contract/api/jobs';
import { DAYS_TO_PAY } from '@tradesman/contract/rules/invoices';
import { depositOf, percentOf, type Habits } from '@tradesman/contract/rules/next-invoice';
import type { PricedLines } from '@tradesman/contract/rules/totals';
import { faultsFrom } from '@tradesman/contract/text/field-faults';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { addDays } from '@tradesman/contract/text/local-time';
import * as z from 'zod';
import {
  linesToSend,
  readAmount,
  readLines,
  readNumber,
  type LinesReading,
  type TypedLines,
} from '../../jobs/lines/typed-lines';

export interface TypedInvoice extends TypedLines {
  kind: 'invoice' | 'deposit';
  depositAs: 'percent' | 'amount';
  percent: string;
  amount: string;
  daysToPay: number;
  keepPayments: boolean;
  note: string;
  /** Of the paper. What is typed is read in the app's own. */
  language: Language;
  firstNumber: string;
}

/** What the form is written upon. */
export interface Basis extends Habits {
  job: Job;
  today: string;
  /** The total of which a deposit is a share. Without one, a deposit is written as lines. */
  depositFrom: number | null;
}

const NOT_A_PERCENT: Translated = {
  en: 'Enter a percentage from 1 to 100.',
  fr: 'Saisissez un pourcentage entre 1 et 100.',
};
export const NO_AMOUNT: Translated = { en: 'Enter an amount.', fr: 'Saisissez un montant.' };
const NOT_A_NUMBER: Translated = {
  en: 'Enter the first number as digits alone, such as 1 or 240.',
  fr: 'Saisissez le premier numéro en chiffres, comme 1 ou 240.',
};

/** The lines that the form would issue, as far as they can be read at this keystroke. */
export function readInvoice(typed: TypedInvoice, basis: Basis): LinesReading {
  const { job, language, depositFrom } = basis;
  if (typed.kind === 'invoice' || !depositFrom)
    return { ...readLines(typed, language), priced: linesToSend(typed, language, job.title) };

  const { depositAs } = typed;
  const percent = readNumber(typed.percent, language, 100) ?? 0;
  const { amount, fault = NO_AMOUNT } =
    depositAs === 'amount'
      ? readAmount(typed.amount, job.currency, language)
      : { amount: percentOf(depositFrom, percent, job.currency), fault: NOT_A_PERCENT };
  const priced: PricedLines = depositOf(job, amount ?? 0, { ...basis, language: typed.language });
  return { priced, faults: amount ? {} : { [depositAs]: fault } };
}

export function firstNumberOf({ firstNumber }: TypedInvoice): number | undefined {
  const digits = firstNumber.replace(/\s/g, '');
  const { firstInvoiceNumber } = businessApi.setFirstNumber.body.shape;
  return /^\d+$/.test(digits) ? firstInvoiceNumber.safeParse(Number(digits)).data : undefined;
}

export function invoiceForm(basis: Basis): z.ZodType<z.output<typeof invoicesApi.issue.body>, TypedInvoice> {
  return z
    .custom<TypedInvoice>()
    .superRefine(
      faultsFrom((typed) => ({
        ...readInvoice(typed, basis).faults,
        firstNumber: firstNumberOf(typed) ? undefined : NOT_A_NUMBER,
      })),
    )
    .transform((typed): z.input<typeof invoicesApi.issue.body> => {
      const { kind, daysToPay, keepPayments, note, language } = typed;
      const dueDate = daysToPay === DAYS_TO_PAY ? null : addDays(basis.today, daysToPay);
      return {
        ...readInvoice(typed, basis).priced,
        deposit: kind === 'deposit',
        dueDate,
        keepPayments,
        note,
        language,
      };
    })
    .pipe(invoicesApi.issue.body);
}
