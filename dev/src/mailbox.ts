import type { Email } from '@paraph/server/infrastructure/mailer/mailer';

/** Returns the code in the subject of `email`, if it has one. */
export function extractCode(email: Pick<Email, 'subject'>): string | undefined {
  return /^\d{6}\b/.exec(email.subject)?.[0];
}

/** Holds the e-mails that the server sent, oldest first. */
export class Mailbox {
  readonly emails: Email[] = [];

  getEmails(recipient: string): Email[] {
    return this.emails.filter((email) => email.to === recipient);
  }

  getLatestCode(recipient: string): string {
    const code = this.getEmails(recipient).map(extractCode).findLast(Boolean);
    if (!code) throw new Error(`recipient ${recipient} has received no e-mail with a code`);
    return code;
  }
}
