import * as z from 'zod';
import type { Position } from '../rules/distance';
import { isPhoneNumber } from '../rules/whom-to-call';
import { fault, tooSmall } from '../text/field-faults';
import { hasControls, toOneLine, withoutInvisibles } from '../text/one-line';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const LONE_SURROGATE = /[\ud800-\udfff]/u;

const storableText = z.string().refine(
  (value) => !value.includes('\0') && !LONE_SURROGATE.test(value),
  fault({
    en: 'This holds a character that cannot be stored.',
    fr: 'Ce texte contient un caractère impossible à enregistrer.',
  }),
);

/** Short text, tidied into one visible line. Lengths count code points. */
export function line(min: number, max: number): z.ZodString {
  return storableText.overwrite(toOneLine).min(min).max(max);
}

/** A line that someone or something is known by. It is refused where tidying could change how it reads. */
export function name(min: number, max: number): z.ZodString {
  return storableText
    .trim()
    .refine(
      (value) => value === '' || (!hasControls(value) && toOneLine(value) !== ''),
      fault({
        en: 'This holds a line break or a hidden character. Clear it and type it again.',
        fr: 'Ce texte contient un saut de ligne ou un caractère invisible. Effacez-le et saisissez-le de nouveau.',
      }),
    )
    .overwrite(toOneLine)
    .min(min)
    .max(max);
}

/** Free text, kept exactly as typed. Spaces around it do not count towards `min`, nor does a text with nothing to see. */
export function paragraph(min: number, max: number): z.ZodString {
  const trimmed = z.string().trim().min(min);
  return storableText
    .max(max)
    .refine((value) => trimmed.safeParse(toOneLine(value) && value).success, fault(tooSmall('string', min)))
    .meta({ minLength: min });
}

/** As people type or paste it. The server reads the number out of it. */
export const typedPhone = storableText.overwrite(withoutInvisibles).trim().max(40);

/** Also as it is copied from a link or a mail's header: `mailto:a@example.com` or `Ann <a@example.com>`. */
export const emailAddress = z
  .string()
  .overwrite((pasted) =>
    withoutInvisibles(pasted)
      .trim()
      .replace(/^[^<>\r\n]*<([^<>]*)>$/, '$1')
      .replace(/^mailto:([^?]*)(\?.*)?$/is, '$1'),
  )
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

export const id = z.guid().toLowerCase();
export const idParam = z.object({ id });

export const price = z
  .number()
  .min(0)
  .max(100_000_000)
  .describe('In the currency’s main unit, with no more decimals than ISO 4217 gives it.');

export const currencyCode = z
  .string()
  .trim()
  .toUpperCase()
  .min(1)
  .max(3)
  .describe('An ISO 4217 code, such as EUR.');

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const bothCoordinatesOrNeither = [
  z.refine<Partial<Position>>(
    ({ lat, lon }) => lat === undefined || lon !== undefined,
    fault({ en: 'Give a longitude with the latitude.', fr: 'Indiquez aussi la longitude.' }, ['lon']),
  ),
  z.refine<Partial<Position>>(
    ({ lat, lon }) => lon === undefined || lat !== undefined,
    fault({ en: 'Give a latitude with the longitude.', fr: 'Indiquez aussi la latitude.' }, ['lat']),
  ),
];

/** How to find the door, on a saved address and on a booking. */
export const doorDetails = {
  flat: line(0, 80).nullish(),
  accessNotes: paragraph(0, 500).nullish(),
  exactPosition: z
    .boolean()
    .optional()
    .describe('True if the position is the door itself, and not just its street or town.'),
};

/** Who opens the door, such as a tenant or a parent, when that is not the customer. */
export const doorContact = z.object({
  contactName: name(0, 80).nullish(),
  contactPhone: typedPhone
    .overwrite((pasted) => pasted.replace(/^tel:\s*/i, ''))
    .refine(
      (typed) => typed === '' || isPhoneNumber(typed),
      fault({
        en: 'Enter one whole phone number, with no words.',
        fr: 'Saisissez un seul numéro complet, sans texte.',
      }),
    )
    .nullish()
    .describe('Kept as typed, with or without its country code.'),
});
export type DoorContact = z.infer<typeof doorContact>;

const inOurCentury = z.refine<string>(
  (value) => value.startsWith('20'),
  fault({ en: 'Use a year from 2000 to 2099.', fr: 'Indiquez une année entre 2000 et 2099.' }),
);

export const date = z.iso.date().check(inOurCentury);

/** An instant that a caller sends. ISO 8601 lets it leave the seconds out. */
export const instant = z
  .string()
  .max(40)
  .overwrite((value) => value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(z.iso.datetime({ offset: true }), inOurCentury);

// The server writes these three itself, so they are described but not checked again.
export const instantOut = z.string().meta({ format: 'date-time' });
export const dateOut = z.string().meta({ format: 'date' });
/** Sent beside an instant, because phones cannot be trusted to know every time zone. */
export const localTimeOut = z
  .string()
  .describe('The time at the door with its offset: 2030-01-31T09:00+01:00.');

/** A number in a query string. */
export function queryNumber<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>, number> {
  return z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  ) as z.ZodType<z.output<Schema>, number>;
}

/** A yes or no in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const uploadedPhoto = line(1, 200).describe('The `url` of one of your own uploads.');
