import type { DocumentDetails, SignerInput } from '@paraph/api-schema';
import { createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { createApprovedDocument, type DraftOptions } from '@paraph/dev/document-actors';
import { startRejectingSmtpServer } from '@paraph/dev/mail/rejecting-smtp-server';
import { buildLoopbackUrl } from '@paraph/dev/network';
import { createCounterparty, requestSignatures, signWithLink } from '@paraph/dev/signing-actors';
import type { TestServer } from '@paraph/dev/testing/test-server';
import { type MockInstance, onTestFinished, vi } from 'vitest';

import { createSmtpMailer, type Email } from '#infrastructure/mailer/mailer';

/** The owner is the only staff member, so they approve their own document. */
export async function createApprovedContract(server: TestServer, options?: DraftOptions) {
  const owner = await createWorkspace(server);
  const document = await createApprovedDocument(owner, owner, options);
  return {
    owner,
    document,
    documentId: document.id,
    getState: () => getDocumentState(owner, document),
    getSignatures: () => owner.api.getDocumentSignatures({ documentId: document.id }),
  };
}

/** A contract whose signers have received their links. */
export async function createContractInSigning(
  server: TestServer,
  { signers = [createCounterparty()], ...options }: DraftOptions & { signers?: SignerInput[] } = {},
) {
  const contract = await createApprovedContract(server, options);
  const signatures = await requestSignatures(contract.owner, contract.document, signers);
  await server.runJobs();
  return { ...contract, signatures, signature: signatures[0], signerEmail: signatures[0].signerEmail };
}

/** A contract that everyone has signed. The seal job has not run. */
export async function createSignedContract(...parameters: Parameters<typeof createContractInSigning>) {
  const contract = await createContractInSigning(...parameters);
  for (const signature of contract.signatures) await signWithLink(parameters[0], signature);
  return contract;
}

export async function createSealedContract(...parameters: Parameters<typeof createContractInSigning>) {
  const [server] = parameters;
  const contract = await createSignedContract(...parameters);
  await server.runJobs();
  const [sealedFile] = getSealedCopyEmails(server, contract.signerEmail)[0]?.attachments ?? [];
  if (!sealedFile) throw new Error(`signerEmail ${contract.signerEmail} has received no sealed copy`);
  return { ...contract, sealedPdf: sealedFile.content };
}

export function getSealedCopyEmails(server: TestServer, recipient: string): Email[] {
  return server.mailbox.getEmails(recipient).filter(({ subject }) => subject.startsWith('Signed:'));
}

/** Sends the e-mails that `isRejected` selects to an SMTP server that answers with `responseCode`. */
export async function rejectEmails(
  server: TestServer,
  responseCode: number,
  isRejected: (email: Email) => boolean = () => true,
): Promise<MockInstance> {
  const smtpServer = await startRejectingSmtpServer(responseCode, 'Mailbox unavailable');
  onTestFinished(() => smtpServer.close());
  const { configuration, mailer } = server.services;
  const rejectingMailer = createSmtpMailer({ ...configuration, SMTP_URL: buildLoopbackUrl(smtpServer.port, 'smtp') });
  return vi
    .spyOn(mailer, 'sendEmail')
    .mockImplementation(async (email) =>
      isRejected(email) ? rejectingMailer.sendEmail(email) : server.mailbox.addEmail(email),
    );
}

export async function fetchText(url: string): Promise<string> {
  return (await fetch(url)).text();
}

export function changeByte(content: Buffer, offset: number): Buffer {
  const changedContent = Buffer.from(content);
  changedContent[offset] ^= 1;
  return changedContent;
}

async function getDocumentState(viewer: MemberActor, document: DocumentDetails) {
  return (await viewer.api.getDocument({ documentId: document.id })).state;
}
