export interface Attachment {
  /** Its ending gives the media type. */
  filename: string;
  content: Buffer;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  unsubscribeUrl?: string;
  attachments?: Attachment[];
}

export interface Mailer {
  /** Fails when trying again could help. Mail that its address can never get is dropped, as a bounce would be. */
  send(mail: Mail): Promise<void>;
}
