import { describe, expect, it } from 'vitest';

import { getInitialFields, mailboxFormSchema } from '../mailbox-form';

const FIELDS = { ...getInitialFields('mira@fjord.example'), password: ' secret ' };

describe('mailboxFormSchema', () => {
  it('derives the empty fields from the address', () => {
    expect(mailboxFormSchema.parse(FIELDS)).toMatchObject({
      username: 'mira@fjord.example',
      imapHost: 'imap.fjord.example',
      imapPort: 993,
      smtpHost: 'smtp.fjord.example',
      smtpPort: 587,
    });
  });

  it('keeps the spaces of a password', () => {
    expect(mailboxFormSchema.parse(FIELDS).password).toBe(' secret ');
  });

  it('reports a port that is not a number at its field', () => {
    expect(mailboxFormSchema.safeParse({ ...FIELDS, smtpPort: 'abc' }).error?.issues).toMatchObject([
      { path: ['smtpPort'], message: 'Enter a port from 1 to 65535.' },
    ]);
  });
});

describe('getInitialFields', () => {
  it('fills in only a port that is not the standard one', () => {
    const settings = mailboxFormSchema.parse({ ...FIELDS, smtpPort: '2525' });

    expect(getInitialFields('', settings)).toMatchObject({ imapPort: '', smtpPort: '2525' });
  });
});
