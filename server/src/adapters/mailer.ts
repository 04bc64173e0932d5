export interface Mail {
  to: string;
  subject: string;
  text: string;
  unsubscribeUrl?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}
