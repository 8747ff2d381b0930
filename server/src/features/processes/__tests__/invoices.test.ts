import { addVersion, returnPendingStep, uploadDocumentFile } from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createWorkTeam, getProcessDocument, INVOICE_FORM, startInvoice } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, manager, employee, colleague } = await createWorkTeam(server);
await admin.api.saveApprovalTemplate({
  kind: 'invoice',
  steps: [
    { approverId: manager.id, aboveAmount: null },
    { approverId: admin.id, aboveAmount: { minorUnits: 500_000, currency: 'EUR' } },
  ],
});

describe('POST /processes/invoice', () => {
  it('submits an invoice document to the template’s approvers', async () => {
    const process = await startInvoice(employee);

    expect(await getProcessDocument(employee, process)).toMatchObject({
      title: 'Invoice 2027-0142, Brandt Logistik',
      amount: { minorUnits: 123_450, currency: 'EUR' },
      steps: [{ approverId: manager.id }],
    });
  });

  it('stores a pasted IBAN in its electronic format', async () => {
    const process = await startInvoice(employee, { iban: 'IBAN: nl91 abna 0417 1643 00' });

    expect(process.formData).toMatchObject({ iban: 'NL91ABNA0417164300' });
  });

  it('rejects an IBAN with a wrong check digit', async () => {
    await expect(startInvoice(employee, { iban: 'NL92ABNA0417164300' })).rejects.toMatchObject({
      fieldErrors: { iban: 'This IBAN isn’t valid. Check it for a typo.' },
    });
  });

  it('returns 404 for a file that the starter cannot read', async () => {
    const attachmentId = await uploadDocumentFile(colleague);

    await expect(startInvoice(employee, { attachmentId })).rejects.toMatchObject({ status: 404 });
  });
});

describe('POST /documents/:documentId/invoice-corrections', () => {
  it('evaluates the template against the corrected amount', async () => {
    const attachmentId = await uploadDocumentFile(employee);
    const document = await getProcessDocument(manager, await startInvoice(employee, { attachmentId }));
    await returnPendingStep(manager, document);

    const amount = { minorUnits: 900_000, currency: 'EUR' } as const;
    await employee.api.correctInvoiceProcess({ ...INVOICE_FORM, amount, attachmentId, documentId: document.id });

    expect(await employee.api.getDocument({ documentId: document.id })).toMatchObject({
      currentVersion: 2,
      steps: [{ approverId: manager.id }, { approverId: admin.id }],
    });
  });
});

describe('GET /documents/:documentId/process', () => {
  it('returns the amount of the latest version', async () => {
    const document = await getProcessDocument(employee, await startInvoice(employee));
    await addVersion(employee, document, { amount: { minorUnits: 900_000, currency: 'EUR' } });

    const { process } = await manager.api.getDocumentProcess({ documentId: document.id });

    expect(process?.formData).toMatchObject({ amount: { minorUnits: 900_000 } });
  });
});

describe('GET /approval-processes', () => {
  it('lists an invoice for its pending approver', async () => {
    const { id } = await startInvoice(employee);

    expect((await manager.api.listApprovalProcesses({})).items).toContainEqual(expect.objectContaining({ id }));
  });

  it('continues after the cursor', async () => {
    await startInvoice(employee);
    await startInvoice(employee);
    const { items } = await manager.api.listApprovalProcesses({});

    const firstPage = await manager.api.listApprovalProcesses({ limit: 1 });
    const secondPage = await manager.api.listApprovalProcesses({ cursor: firstPage.nextCursor ?? '' });

    expect([firstPage.items, secondPage.items]).toEqual([items.slice(0, 1), items.slice(1)]);
  });

  it('omits an invoice for an approver whose step is queued', async () => {
    const { id } = await startInvoice(employee, { approverIds: [colleague.id] });

    expect((await colleague.api.listApprovalProcesses({})).items).not.toContainEqual(expect.objectContaining({ id }));
  });
});

describe('GET /processes/invoice/duplicates', () => {
  it('matches a supplier and a number that were typed differently', async () => {
    const { id } = await startInvoice(employee, { supplier: 'Müller Stahl G.m.b.H.', invoiceNumber: 'RE 2027/17' });

    const { items } = await manager.api.listDuplicateInvoices({
      supplier: 'MULLER stahl',
      invoiceNumber: 're-2027-17',
    });

    expect(items).toMatchObject([{ id }]);
  });

  it('leaves out an invoice that the caller cannot see', async () => {
    const identity = { supplier: 'Halden Mills', invoiceNumber: '88' };
    await startInvoice(employee, identity);

    expect((await colleague.api.listDuplicateInvoices(identity)).items).toEqual([]);
  });
});
