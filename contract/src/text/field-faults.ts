import type * as z from 'zod';
import type { Language, Translated } from './language';

type Issue = z.core.$ZodRawIssue;

/** Gives a `refine` its own message in every language. */
export function fault(
  message: Translated,
  path?: string[],
): { params: { message: Translated }; path?: string[] } {
  return { params: { message }, ...(path && { path }) };
}

/** Messages by the field at fault. */
export type FieldFaults = Record<string, Translated | undefined>;

/** For `superRefine`, where one field's rule or message depends on another field. */
export function faultsFrom<Value>(
  find: (value: Value) => FieldFaults,
): (value: Value, context: z.RefinementCtx) => void {
  return (value, context) => {
    for (const [field, message] of Object.entries(find(value)))
      if (message) context.addIssue({ code: 'custom', ...fault(message, [field]) });
  };
}

/** A zod error map, so that the server and the forms word each fault alike. */
export function faultsIn(language: Language): (issue: Issue) => string {
  return (issue) => describe(issue)[language];
}

const REQUIRED: Translated = { en: 'This is required.', fr: 'Ce champ est obligatoire.' };
const NOT_VALID: Translated = { en: 'This value is not valid.', fr: 'Cette valeur n’est pas valide.' };

const EXPECTED: Partial<Record<string, Translated>> = {
  number: { en: 'Enter a number.', fr: 'Saisissez un nombre.' },
  int: { en: 'Enter a whole number.', fr: 'Saisissez un nombre entier.' },
  string: { en: 'This must be text.', fr: 'Un texte est attendu.' },
  boolean: { en: 'This must be true or false.', fr: 'La valeur doit être true ou false.' },
  array: { en: 'This must be a list.', fr: 'Une liste est attendue.' },
  email: {
    en: 'Enter an e-mail address, such as name@example.com.',
    fr: 'Saisissez une adresse e-mail, comme nom@example.com.',
  },
  date: { en: 'Use a real date, written YYYY-MM-DD.', fr: 'Indiquez une date réelle, au format AAAA-MM-JJ.' },
  datetime: {
    en: 'Use a real date and time, such as 2030-01-31T09:00:00Z.',
    fr: 'Indiquez une date et une heure réelles, comme 2030-01-31T09:00:00Z.',
  },
};

function describe(issue: Issue): Translated {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.message as Translated | undefined) ?? NOT_VALID;
    case 'invalid_type':
      return isBlank(issue.input) ? REQUIRED : (EXPECTED[issue.expected] ?? NOT_VALID);
    case 'invalid_format':
      return isBlank(issue.input) ? REQUIRED : (EXPECTED[issue.format] ?? NOT_VALID);
    case 'invalid_value': {
      const choices = issue.values.join(', ');
      return isBlank(issue.input)
        ? REQUIRED
        : { en: `Choose one of: ${choices}.`, fr: `Choisissez parmi : ${choices}.` };
    }
    case 'too_small':
      return issue.inclusive === false
        ? { en: `Enter more than ${issue.minimum}.`, fr: `Saisissez plus de ${issue.minimum}.` }
        : tooSmall(issue.origin, Number(issue.minimum));
    case 'too_big':
      return tooBig(issue.origin, Number(issue.maximum));
    default:
      return NOT_VALID;
  }
}

function isBlank(input: unknown): boolean {
  return input === undefined || input === null || input === '';
}

export function tooSmall(kind: string, least: number): Translated {
  if (kind === 'array') return { en: `Choose at least ${least}.`, fr: `Choisissez-en au moins ${least}.` };
  if (kind !== 'string') return { en: `Enter ${least} or more.`, fr: `Saisissez ${least} ou plus.` };
  if (least === 1) return REQUIRED;
  return { en: `Use at least ${least} characters.`, fr: `Saisissez au moins ${least} caractères.` };
}

function tooBig(kind: string, most: number): Translated {
  if (kind === 'array') return { en: `Keep to ${most} or fewer.`, fr: `Gardez-en ${most} au plus.` };
  if (kind !== 'string') return { en: `Enter ${most} or less.`, fr: `Saisissez ${most} ou moins.` };
  return { en: `Use at most ${most} characters.`, fr: `Saisissez ${most} caractères au plus.` };
}
