/** What narrows a British, Canadian, Dutch, Portuguese or ZIP+4 code to a few doors. PostgreSQL reads it too. */
export const NARROW_ENDING = /( [0-9A-Z]*[A-Z][0-9A-Z]*|(?<=[0-9]{3})-[0-9]{3,4}|[0-9][A-Z][A-Z0-9])$/;

export function isNarrow(postcode: string | null): boolean {
  return NARROW_ENDING.test(postcode ?? '');
}
