interface TextFile {
  name: string;
  mediaType: string;
  text: string;
}

export interface Files {
  /** Hands a file to the user: a download in a browser, the share sheet on a phone. */
  offer: (file: TextFile) => Promise<void>;
  /** Removes the app's own copies of what it has offered. */
  forget: () => Promise<void>;
}
