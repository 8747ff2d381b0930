import type { Message } from '@paraph/api-schema';
import { runAgent } from '@paraph/dev/agent-actors';
import type { MemberActor } from '@paraph/dev/api-actors';
import { sendFile } from '@paraph/dev/chat-actors';
import { approvePendingStep } from '@paraph/dev/document-actors';
import { sendInvoice } from '@paraph/dev/finance-actors';
import { createLayoutPdf } from '@paraph/dev/fixtures/invoices';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createWorkTeam, getProcessDocument, startInvoice } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

const PRINTED_IBAN = 'DE89370400440532013000';
const OTHER_IBAN = 'NL91ABNA0417164300';

const server = await startTestServer();
const { admin, manager, employee, colleague, chat } = await createWorkTeam(server);
await admin.api.saveApprovalTemplate({ kind: 'invoice', steps: [{ approverId: manager.id, aboveAmount: null }] });

async function getFindings(message: Message, requester: MemberActor = employee) {
  return (await runAgent(server, requester, message, '@finance')).findings;
}

async function sendLayout(layout: string) {
  return sendFile(employee, chat, { fileName: 'Invoice.pdf', content: await createLayoutPdf(layout) });
}

describe('findings about the file', () => {
  it('flags totals that do not add up', async () => {
    expect(await getFindings(await sendInvoice(employee, chat, { total: '€1,310.00' }))).toMatchObject([
      { title: 'Totals don’t add up', note: 'Net and tax come to €1,210.00, but the total says €1,310.00.' },
    ]);
  });

  it('accepts a rounding difference of one cent', async () => {
    expect(await getFindings(await sendInvoice(employee, chat, { total: '€1,210.01' }))).toEqual([]);
  });

  it('flags an IBAN with wrong check digits', async () => {
    const message = await sendInvoice(employee, chat, { iban: 'DE88 3704 0044 0532 0130 00' });

    expect(await getFindings(message)).toMatchObject([{ severity: 'high', title: 'Invalid IBAN' }]);
  });

  it('flags a total that is partly paid', async () => {
    const message = await sendLayout('Invoice 14\nTotal   €80.00\nDeposit   €30.00\nBalance due   €50.00');

    expect(await getFindings(message)).toMatchObject([{ note: 'The invoice says that €50.00 is left to pay.' }]);
  });

  it('says which currency it assumed', async () => {
    expect(await getFindings(await sendLayout('Invoice 14\nTotal 80.00'))).toMatchObject([
      { note: 'I assumed NOK. Check it before you send it.' },
    ]);
  });
});

describe('findings about earlier invoices', () => {
  it('flags a duplicate', async () => {
    await startInvoice(employee, { supplier: 'ALDER', invoiceNumber: 'a 1' });

    const message = await sendInvoice(employee, chat, { supplier: 'Alder Ltd', invoiceNumber: 'A-1' });

    expect(await getFindings(message)).toMatchObject([{ severity: 'high', title: 'Possible duplicate' }]);
  });

  it('flags a duplicate under another name by its IBAN', async () => {
    await startInvoice(employee, { supplier: 'Birch Freight', invoiceNumber: 'B-1', iban: PRINTED_IBAN });

    const message = await sendInvoice(employee, chat, { supplier: 'Birch Ltd', invoiceNumber: 'B-1' });

    expect(await getFindings(message)).toMatchObject([{ title: 'Possible duplicate' }]);
  });

  it('flags changed bank details without quoting the earlier ones', async () => {
    await startInvoice(employee, { supplier: 'Cedar', iban: OTHER_IBAN });

    expect(await getFindings(await sendInvoice(employee, chat, { supplier: 'Cedar Ltd' }))).toMatchObject([
      {
        title: 'Bank details changed',
        note: 'Earlier invoices from this supplier have a different IBAN. Before paying, call them on a number you already know.',
      },
    ]);
  });

  it('accepts the IBAN of an earlier invoice', async () => {
    await startInvoice(employee, { supplier: 'Damson', iban: PRINTED_IBAN });

    expect(await getFindings(await sendInvoice(employee, chat, { supplier: 'Damson Ltd' }))).toEqual([]);
  });

  it('flags a new IBAN that only an unapproved invoice shares', async () => {
    const process = await startInvoice(employee, { supplier: 'Elm', iban: OTHER_IBAN });
    await approvePendingStep(manager, await getProcessDocument(manager, process));
    await startInvoice(employee, { supplier: 'Elm', iban: PRINTED_IBAN });

    const message = await sendInvoice(employee, chat, { supplier: 'Elm Ltd' });

    expect(await getFindings(message)).toMatchObject([{ title: 'Bank details changed' }]);
  });

  it('reveals nothing of an invoice that the requester cannot see', async () => {
    await startInvoice(employee, { supplier: 'Fir', invoiceNumber: 'F-1', iban: OTHER_IBAN });

    const message = await sendInvoice(colleague, chat, { supplier: 'Fir Ltd', invoiceNumber: 'F-1' });

    expect(await getFindings(message, colleague)).toEqual([]);
  });
});

describe('a file that is already in approval', () => {
  async function submitInvoiceFile(invoiceNumber: string) {
    const identity = { supplier: 'Hazel Ltd', invoiceNumber };
    const message = await sendInvoice(employee, chat, identity);
    return {
      message,
      process: await startInvoice(employee, { ...identity, attachmentId: message.attachments[0]?.id }),
    };
  }

  it('is no duplicate of itself', async () => {
    const { message } = await submitInvoiceFile('H-1');

    expect(await getFindings(message)).toEqual([]);
  });

  it('stays unchanged when its approver asks the agent to approve it', async () => {
    const { message, process } = await submitInvoiceFile('H-2');
    const document = await getProcessDocument(manager, process);

    await runAgent(server, manager, message, '@finance approve it');

    expect(await getProcessDocument(manager, process)).toEqual(document);
  });
});
