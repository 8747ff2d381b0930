import { askAgent } from '@paraph/dev/agent-actors';
import { createGroup, sendFile } from '@paraph/dev/chat-actors';
import { createInvoicePdf, createLayoutPdf, createPagePhoto } from '@paraph/dev/fixtures/invoices';
import { createPasswordProtectedPdf, createScannedPdf } from '@paraph/dev/fixtures/pdf';

import { tapButton } from '../support/forms';
import { captureScreen, test } from '../support/screenshot-fixtures';

test('finance agent', async ({ demo, createPhone }) => {
  test.slow();
  const { sofia, pawel } = demo.members;
  const chat = await createGroup(sofia, [pawel], 'Invoices to pay');
  const page = await createPhone(sofia);

  async function captureReply(state: string, content: Uint8Array): Promise<void> {
    const root = await sendFile(pawel, chat, { fileName: 'Invoice.pdf', content });
    const { text } = await askAgent(sofia, root, '@finance please check it');
    await page.goto(`/chats/${chat.id}/threads/${root.id}`);
    await page.getByText(text).waitFor();
    await captureScreen(page, 'finance-agent', state);
  }

  await captureReply('unreadable', await createPasswordProtectedPdf());
  await captureReply('flagged', await createInvoicePdf({ supplier: 'Karton Noord B.V.', total: '€1,310.00' }));
  const receipt = await createLayoutPdf('*Receipt*\n\nDate: 12 March 2030\nTotal: $42.00');
  await captureReply('incomplete-scan', await createScannedPdf(await createPagePhoto(receipt)));
  await captureReply('read', await createInvoicePdf());
  await tapButton(page, 'Review and send');
  await page.getByRole('textbox', { name: 'Supplier' }).waitFor();
  await captureScreen(page, 'finance-agent', 'form');
});
