export interface SharedLink {
  /** Goes before the link. */
  text?: string;
  url?: string;
}

/** Opens the system's share sheet, or copies where there is none. Android never tells that its sheet was cancelled. */
export type Share = (link: SharedLink) => Promise<'shared' | 'copied' | 'cancelled'>;

/** Opens the device's messaging app with a text ready. The user sends it, or does not. */
export type ComposeText = (digits: string, body: string) => Promise<void>;

export function asMessage({ text, url }: SharedLink): string {
  return [text, url].filter(Boolean).join(' ');
}
