export interface SharedLink {
  /** Goes before the link. */
  text?: string;
  url: string;
}

/** Opens the system's share sheet, or copies where there is none. Android never tells that its sheet was cancelled. */
export type Share = (link: SharedLink) => Promise<'shared' | 'copied' | 'cancelled'>;

export function asMessage({ text, url }: SharedLink): string {
  return text ? `${text} ${url}` : url;
}
