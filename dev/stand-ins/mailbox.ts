import type { Mail, Mailer } from '@tradesman/server/adapters/mailer';

/** Keeps mail in memory instead of sending it. */
export class Mailbox implements Mailer {
  readonly items: Mail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  async send(mail: Mail): Promise<void> {
    this.items.push(mail);
    this.onMail?.(mail);
  }
}
