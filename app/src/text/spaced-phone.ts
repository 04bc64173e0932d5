// Each country's own habit takes libphonenumber's tables, which are too large to download for a few spaces.
const HABITS = [
  /^(\+1)(\d{3})(\d{3})(\d{4})$/,
  /^(\+33)(\d)(\d\d)(\d\d)(\d\d)(\d\d)$/,
  /^(\+44)(2\d)(\d{4})(\d{4})$/,
  /^(\+44)(11\d|1\d1|[389]\d\d)(\d{3})(\d{4})$/,
  /^(\+44)(\d{4})(\d{6})$/,
];
// A country code's first digits say whether it has one, two or three.
const ANY_COUNTRY = /^(\+(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3}))(\d{6,})$/;
const UNBROKEN_SPACE = '\u00a0';

/** Groups the digits of a number stored as E.164. One that was stored as someone wrote it stays so. */
export function spacedPhone<Phone extends string | null | undefined>(phone: Phone): Phone | string {
  if (!phone) return phone;
  const groups = HABITS.map((habit) => habit.exec(phone)).find(Boolean);
  if (groups) return groups.slice(1).join(UNBROKEN_SPACE);
  const [, country, rest] = ANY_COUNTRY.exec(phone) ?? [];
  return rest ? [country, ...(rest.match(/\d{2,4}$|\d{3}/g) ?? [])].join(UNBROKEN_SPACE) : phone;
}
