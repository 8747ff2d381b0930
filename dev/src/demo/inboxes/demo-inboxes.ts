import { readFile } from 'node:fs/promises';

import { HOUR_MS } from '@paraph/server/infrastructure/clock';

import { createFreightInvoice, createInspectionLetter, formatDateAfter, INVOICE_NUMBER } from './attached-files';
import { createJpeg } from '../../fixtures/images';
import type { MailDraft, MailProvider } from '../../mail/mail-provider';
import { DEMO_LOGINS, DEMO_PEOPLE, type DemoPerson } from '../people';

const READ_FLAGS = ['\\Seen'];

/** Each stack adds the same messages in the same order, so their UIDs match those in a database seeded earlier. */
export async function addDemoMailAccounts(provider: MailProvider): Promise<void> {
  const drafts = await createDrafts();
  for (const person of Object.values<DemoPerson>(DEMO_PEOPLE).filter(({ role }) => role !== 'partner')) {
    const inbox = DEMO_LOGINS.includes(person) ? drafts.map((draft) => ({ ...draft, to: formatAddress(person) })) : [];
    await provider.addAccount(person.email, inbox);
  }
}

function formatAddress({ displayName, email }: DemoPerson): string {
  return `${displayName} <${email}>`;
}

function getTimeHoursAgo(hourCount: number): Date {
  return new Date(Date.now() - hourCount * HOUR_MS);
}

/** Oldest first. */
async function createDrafts(): Promise<MailDraft[]> {
  return [
    {
      date: getTimeHoursAgo(212),
      flags: READ_FLAGS,
      from: 'Lotte Smeets <lotte@fietshuis.example>',
      subject: 'Test rides in Maastricht',
      text: 'Good morning,\n\nCould we borrow four Kestrel City bikes for our test weekend? Last time we sold eleven.\n\nBest,\nLotte',
    },
    {
      date: getTimeHoursAgo(93.3),
      flags: READ_FLAGS,
      from: 'Cycle Trade Weekly <news@cycletrade.example>',
      subject: 'What the battery passport means for you',
      html: await readFile(new URL('newsletter.html', import.meta.url)),
      attachments: [
        { filename: 'cover.jpg', cid: 'cover', content: Buffer.from(await createJpeg({ width: 960, height: 400 })) },
      ],
    },
    {
      date: getTimeHoursAgo(44.6),
      flags: READ_FLAGS,
      from: 'Dekker Parts <orders@dekker-parts.example>',
      subject: 'Your order DP-58213',
      html: await readFile(new URL('order-confirmation.html', import.meta.url)),
    },
    {
      date: getTimeHoursAgo(22.2),
      flags: [...READ_FLAGS, '\\Answered'],
      from: formatAddress(DEMO_PEOPLE.viktor),
      cc: [formatAddress(DEMO_PEOPLE.yuki), formatAddress(DEMO_PEOPLE.bram)],
      subject: 'Re: Sample packs for the cold test',
      text: 'Hello all,\n\nSix sample packs leave Gothenburg tomorrow. The cell report is at https://voltaro.example/reports/720wh.\n\nViktor\n\n> Could you send six 720 Wh packs? We have the climate chamber for one week.\n>\n> Yuki',
    },
    {
      date: getTimeHoursAgo(17.4),
      from: 'Marijke Visser <m.visser@safety-authority.example>',
      subject: 'Inspection of your battery store',
      text: 'Dear Sir or Madam,\n\nPlease find our letter attached. We ask you to confirm the date within ten days.\n\nYours faithfully,\nMarijke Visser\nRegional Safety Authority',
      attachments: [{ filename: 'Letter RSA-4471.pdf', content: Buffer.from(await createInspectionLetter()) }],
    },
    {
      date: getTimeHoursAgo(0.7),
      from: formatAddress(DEMO_PEOPLE.amara),
      subject: 'Invoice for last month’s freight',
      text: `Good morning,\n\nPlease find attached our invoice for the six loads from Gothenburg. Payment is due on ${formatDateAfter(30)}.\n\nKind regards,\nAmara`,
      attachments: [{ filename: `Invoice ${INVOICE_NUMBER}.pdf`, content: Buffer.from(await createFreightInvoice()) }],
    },
  ];
}
