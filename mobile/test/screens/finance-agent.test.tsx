import { askAgent } from '@paraph/dev/agent-actors';
import { sendFile } from '@paraph/dev/chat-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { screen } from '@testing-library/react-native';

import { createChat } from '../support/conversation';
import { pressControl, renderApp } from '../support/render-app';

async function renderInvoiceThread(invoiceLines: string[]) {
  const { user, group, chatPath } = await createChat();
  const root = await sendFile(user, group, { fileName: 'Invoice.docx', content: createDocx(invoiceLines) });
  await askAgent(user, root, '@finance');
  await renderApp(user, `${chatPath}/threads/${root.id}`);
}

describe('invoice card', () => {
  it('shows the total as its heading', async () => {
    await renderInvoiceThread(['Invoice 2030-0142', 'Total: €1,210.00']);

    expect(await screen.findByText('€1,210.00')).toHaveStyle({ fontSize: 20 });
  });

  it('shows a missing due date in the warning colour', async () => {
    await renderInvoiceThread(['Invoice 2030-0142', 'Total: €1,210.00']);

    expect(await screen.findByText('Not found')).toHaveStyle({ color: '#7a5200' });
  });

  it('opens the invoice form with its values', async () => {
    await renderInvoiceThread(['Thorn & Pike Ltd', 'Invoice 2030/0142', 'Total: €1,210.00']);

    await pressControl('Review and send');

    expect(await screen.findByDisplayValue('Thorn & Pike Ltd')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('2030/0142')).toBeOnTheScreen();
  });
});
