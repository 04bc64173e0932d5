interface OfferedFile {
  name: string;
  mediaType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  /** Null for a file over the limit, which is left unread. */
  bytes: Uint8Array<ArrayBuffer> | null;
}

export interface Files {
  /** Gives nothing if the user backs out. `extensions`, such as `.ics`, are a hint: any file may come back. */
  pick: (wanted: { extensions: string[]; maxBytes: number }) => Promise<PickedFile | undefined>;
  /** Hands a file to the user: a download in a browser, the share sheet on a phone. */
  offer: (file: OfferedFile) => Promise<void>;
  /** Removes the app's own copies of what it has offered. */
  forget: () => Promise<void>;
}
