import type { AgentRun, Message } from '@paraph/api-schema';
import { runAgent } from '@paraph/dev/agent-actors';
import { addMember } from '@paraph/dev/api-actors';
import { sendFile } from '@paraph/dev/chat-actors';
import { addVersion, createDocumentInApproval } from '@paraph/dev/document-actors';
import { createPasswordProtectedPdf } from '@paraph/dev/fixtures/pdf';
import {
  createLegalTeam,
  createPolicy,
  createPolicyPdf,
  type LegalTeam,
  sendContract,
} from '@paraph/dev/policy-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
let team: LegalTeam;

beforeEach(async () => {
  team = await createLegalTeam(server);
});

async function requestReview(contract?: Message): Promise<AgentRun> {
  return runAgent(
    server,
    team.employee,
    contract ?? (await sendContract(team.employee, team.chat)),
    '@legal review this',
  );
}

describe('a review', () => {
  it('quotes the clause, its page and the policy passage, highest severity first', async () => {
    await createPolicy(team.admin);

    const run = await requestReview();

    expect(run.text).toBe('3 policy rules checked · 2 findings · 1 policy passage not checked');
    expect(run.findings).toMatchObject([
      { severity: 'high', title: '2 Liability' },
      {
        severity: 'medium',
        title: '1 Payment',
        clause: 'The Customer shall pay each invoice within fifteen (15) days of its date.',
        pageNumber: 1,
        note: 'The contract says 15 days. The policy asks for at least 30 days.',
        policyPassage: { policyTitle: 'Contracting policy', text: 'Payment terms must be at least 30 days.' },
      },
    ]);
  });

  it('gives other findings on the same contract under another policy', async () => {
    const sections = { Payment: 'Customers must pay within 30 days.', Law: 'Only Delaware law is acceptable.' };
    await createPolicy(team.admin, createPolicyPdf(sections));

    expect((await requestReview()).findings).toMatchObject([{ title: '4 Governing law' }]);
  });

  it('gives no findings on a compliant contract', async () => {
    await createPolicy(team.admin);
    const contract = await sendContract(team.employee, team.chat, {
      Payment: 'Invoices are payable net 45.',
      'Governing law': 'This Agreement is governed by English law.',
    });

    expect((await requestReview(contract)).text).toBe(
      '3 policy rules checked · no findings · 1 policy passage not checked',
    );
  });

  it('applies a rule that the admin added', async () => {
    const { id: policyId } = await createPolicy(team.admin, createPolicyPdf({ Conduct: 'Buyers must be fair.' }));
    await server.runJobs();
    await team.admin.api.createPolicyRule({
      policyId,
      category: 'insurance',
      condition: { type: 'required' },
      severity: 'low',
    });

    expect((await requestReview()).findings).toMatchObject([
      { clause: '', policyPassage: { text: 'Insurance: Required' } },
    ]);
  });

  it('says that no policies are set when the only policy is inactive', async () => {
    const policy = await createPolicy(team.admin);
    await team.admin.api.setPolicyActive({ policyId: policy.id, active: false });

    expect((await requestReview()).text).toMatch(/^No policies are set/);
  });

  it('reports that the policies have no rule', async () => {
    await createPolicy(team.admin, createPolicyPdf({ Conduct: 'Buyers must be fair.' }));

    expect(await requestReview()).toMatchObject({ text: expect.stringContaining('no rules'), attachment: null });
  });

  it('asks for the contract when there is no file', async () => {
    await createPolicy(team.admin);

    expect((await runAgent(server, team.employee, team.chat, '@legal review this')).text).toMatch(/^Which contract/);
  });

  it('reports an unreadable file', async () => {
    await createPolicy(team.admin);
    const file = { fileName: 'Locked.pdf', content: await createPasswordProtectedPdf() };

    const run = await requestReview(await sendFile(team.employee, team.chat, file));

    expect(run).toMatchObject({
      text: 'I couldn’t review Locked.pdf. This file needs a password to open.',
      attachment: null,
    });
  });

  it('reports a partly read file as a finding', async () => {
    await createPolicy(team.admin, createPolicyPdf({ Exclusivity: 'We never grant exclusivity.' }));
    const contract = await sendContract(team.employee, team.chat);
    const text = { status: 'extracted', pages: ['Invoices are payable net 45.'], usedOcr: true, isTruncated: true };
    await server.services.database.executeStatement(
      sql`INSERT INTO attachment_texts (attachment_id, extracted_text) VALUES (${contract.attachments[0]?.id}, ${text})`,
    );

    expect((await requestReview(contract)).findings).toMatchObject([{ title: 'Only partly read' }]);
  });
});

describe('the findings of a document', () => {
  let documentId: string;
  let contract: Message;

  beforeEach(async () => {
    await createPolicy(team.admin);
    contract = await sendContract(team.employee, team.chat);
    const attachmentId = contract.attachments[0]?.id;
    documentId = (await createDocumentInApproval(team.employee, [team.admin], { attachmentId })).id;
    await requestReview(contract);
  });

  it('count once for the approver when the version is reviewed twice', async () => {
    await requestReview(contract);

    expect((await team.admin.api.listApprovalRisks({})).items).toEqual([
      { documentId, severities: ['high', 'medium'] },
    ]);
  });

  it('are listed in pages', async () => {
    const attachmentId = contract.attachments[0]?.id;
    const secondDocument = await createDocumentInApproval(team.employee, [team.admin], { attachmentId });

    const firstPage = await team.admin.api.listApprovalRisks({ limit: 1 });
    const secondPage = await team.admin.api.listApprovalRisks({ cursor: firstPage.nextCursor ?? '' });

    const listedIds = [...firstPage.items, ...secondPage.items].map((risk) => risk.documentId);
    expect(listedIds).toEqual([documentId, secondDocument.id].sort());
  });

  it('stay with version 1 when version 2 is uploaded', async () => {
    await addVersion(team.employee, { id: documentId });

    expect((await team.admin.api.listDocumentReviews({ documentId })).items).toMatchObject([{ versionNumber: 1 }]);
    expect((await team.admin.api.listApprovalRisks({})).items).toEqual([]);
  });

  it('return 404 to a colleague who cannot see the document', async () => {
    const colleague = await addMember(server, team.admin);

    await expect(colleague.api.listDocumentReviews({ documentId })).rejects.toMatchObject({ status: 404 });
  });
});
