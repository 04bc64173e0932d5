/** Drops case, accents and separators, so that "sao paulo" finds "São_Paulo". */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s_/:.,'’-]/g, '')
    .toLowerCase();
}
