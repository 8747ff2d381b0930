import type { Email } from '@paraph/server/infrastructure/mailer/mailer';

export interface ReceivedEmail extends Email {
  receivedAt: Date;
}

/** Returns the code in the subject of `email`, if it has one. */
export function extractCode(email: Pick<Email, 'subject'>): string | undefined {
  return /^\d{6}\b/.exec(email.subject)?.[0];
}

/** Holds the e-mails that the server sent, oldest first. */
export class Mailbox {
  readonly emails: ReceivedEmail[] = [];

  addEmail(email: Email): void {
    this.emails.push({ ...email, receivedAt: new Date() });
  }

  getEmails(recipient: string): ReceivedEmail[] {
    return this.emails.filter((email) => email.to === recipient);
  }

  getLatestCode(recipient: string): string {
    const code = this.getEmails(recipient).map(extractCode).findLast(Boolean);
    if (!code) throw new Error(`recipient ${recipient} has received no e-mail with a code`);
    return code;
  }
}
