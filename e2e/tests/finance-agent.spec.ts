import { sendInvoice } from '@paraph/dev/finance-actors';
import { createWorkTeam, getWaitingDocument } from '@paraph/dev/work-actors';

import { sendText } from '../support/conversation';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/forms';

test('@finance reads an invoice, and its card opens the prefilled process', async ({ stack, openPhone }) => {
  test.slow();
  const { admin, manager, employee, colleague, chat } = await createWorkTeam(stack);
  await admin.api.saveApprovalTemplate({ kind: 'invoice', steps: [{ approverId: manager.id, aboveAmount: null }] });
  const root = await sendInvoice(colleague, chat);
  const page = await openPhone(employee, `/chats/${chat.id}/threads/${root.id}`);

  await sendText(page, '@finance please check this');
  await tapButton(page, 'Review and send');

  await expect(page.getByRole('textbox', { name: 'Supplier' })).toHaveValue('Brandt Logistik GmbH');
  await expect(page.getByRole('textbox', { name: 'IBAN' })).toHaveValue('DE89 3704 0044 0532 0130 00');

  await tapButton(page, 'Send for approval');

  await expect(page.getByRole('button', { name: 'Open document' })).toBeVisible();
  expect(await getWaitingDocument(manager)).toMatchObject({
    title: 'Invoice 2030-0142, Brandt Logistik GmbH',
    amount: { minorUnits: 121_000, currency: 'EUR' },
  });
});
