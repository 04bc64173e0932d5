export interface Mail {
  to: string;
  subject: string;
  text: string;
  unsubscribeUrl?: string;
}

export interface Mailer {
  /** Fails when trying again could help. Mail that its address can never get is dropped, as a bounce would be. */
  send(mail: Mail): Promise<void>;
}
