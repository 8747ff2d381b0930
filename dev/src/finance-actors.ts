import type { Message } from '@paraph/api-schema';

import type { MemberActor } from './api-actors';
import { sendFile } from './chat-actors';
import { createInvoicePdf, type InvoiceFields } from './fixtures/invoices';

export async function sendInvoice(
  author: MemberActor,
  conversation: { id: string },
  fields?: InvoiceFields,
): Promise<Message> {
  return sendFile(author, conversation, { fileName: 'Invoice.pdf', content: await createInvoicePdf(fields) });
}
