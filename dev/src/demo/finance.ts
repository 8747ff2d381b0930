import type { DemoCompany } from './company';
import { askAgent } from '../agent-actors';
import { createGroup, sendFile } from '../chat-actors';
import { createInvoicePdf } from '../fixtures/invoices';
import { getRelativeDate } from '../relative-date';

/** Sofia's earlier invoice from Karton Noord has another IBAN, which the agent flags. */
export async function seedFinanceRun({ members: { sofia, pawel }, setClockDaysAgo }: DemoCompany): Promise<void> {
  setClockDaysAgo(1, '11:20');
  const chat = await createGroup(sofia, [pawel], 'Supplier invoices');
  const content = await createInvoicePdf({
    supplier: 'Karton Noord B.V.',
    invoiceNumber: 'KN-5587',
    issueDate: getRelativeDate(-2),
    dueDate: getRelativeDate(28),
    description: '400 wheel boxes with inserts',
    iban: 'LT12 1000 0111 0100 1000',
  });
  const message = await sendFile(sofia, chat, {
    fileName: 'Invoice KN-5587.pdf',
    content,
    text: 'This came by e-mail today.',
  });
  await askAgent(sofia, message, '@finance please check it');
}
