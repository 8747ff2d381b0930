import { runAgent } from '@paraph/dev/agent-actors';
import { uploadFile } from '@paraph/dev/api-actors';
import { createGroup, sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { addVersion, createApprovedDocument, createDocumentInApproval, createDraft } from '@paraph/dev/document-actors';
import { createPng } from '@paraph/dev/fixtures/images';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { createCounterparty, requestSignatures, signInApp } from '@paraph/dev/signing-actors';
import type { TestServer } from '@paraph/dev/testing/test-server';
import { createTask, getProcessDocument, startInvoice, startLeave } from '@paraph/dev/work-actors';

import type { Members } from './members';

/** Occurs in each of the owner's private records and nowhere else. */
export const PRIVATE_WORD = 'zephyrine';

const PRIVATE_TITLE = `Supply agreement ${PRIVATE_WORD}`;
const PRIVATE_FILE = { fileName: `${PRIVATE_WORD}.docx`, content: createDocx([PRIVATE_WORD]) };

export async function createChatRecords(server: TestServer, members: Members) {
  const { removed, invited, partner, employee, manager, admin, owner, colleague } = members;
  const privateChat = await createGroup(owner, [colleague, removed, invited], PRIVATE_TITLE);
  const chatFile = await uploadFile(owner, PRIVATE_FILE.fileName, PRIVATE_FILE.content);
  const chatImage = await uploadFile(owner, `${PRIVATE_WORD}.png`, await createPng());
  const privateMessage = await sendMessage(owner, privateChat, {
    text: PRIVATE_WORD,
    attachmentIds: [chatFile.id, chatImage.id],
  });
  await owner.api.setMessagePinned({ messageId: privateMessage.id, isPinned: true });
  await sendReply(colleague, privateMessage, PRIVATE_WORD);

  const sharedChat = await createGroup(owner, [employee, manager, admin, removed, invited], 'Everyone');
  const earlyMessage = await sendMessage(owner, sharedChat, 'Before the partner joined');
  await owner.api.addGroupMembers({ conversationId: sharedChat.id, memberIds: [partner.id] });
  const sharedMessage = await sendMessage(owner, sharedChat, 'After the partner joined');
  const hrRun = await runAgent(server, owner, sharedChat, '@hr annual leave next Monday');
  return { privateChat, privateMessage, chatFile, chatImage, sharedChat, earlyMessage, sharedMessage, hrRun };
}

export async function createDocumentRecords({ owner, colleague, partner }: Members) {
  const options = { ...PRIVATE_FILE, title: PRIVATE_TITLE };
  const unusedFile = await uploadFile(owner, PRIVATE_FILE.fileName, PRIVATE_FILE.content);
  const draft = await createDraft(owner, options);
  const archived = await owner.api.archiveDocument({ documentId: (await createDraft(owner, options)).id });
  const submitted = await addVersion(owner, await createDocumentInApproval(owner, [colleague], options), {
    comment: PRIVATE_WORD,
  });
  const awaitingOwner = await createDocumentInApproval(colleague, [owner], options);
  const approved = await createApprovedDocument(owner, colleague, options);

  const fileToSign = await uploadFile(owner, `${PRIVATE_WORD}.pdf`, await createPdf(PRIVATE_TITLE));
  const signing = await createApprovedDocument(owner, colleague, { title: PRIVATE_TITLE, attachmentId: fileToSign.id });
  const [partnerSignature, linkSignature] = await requestSignatures(owner, signing, [partner, createCounterparty()]);
  const signed = await createApprovedDocument(owner, colleague, options);
  const [ownerSignature] = await requestSignatures(owner, signed, [owner]);
  await signInApp(owner, ownerSignature);

  const documents = { draft, archived, submitted, awaitingOwner, approved, signing, signed };
  return { documents, unusedFile, fileToSign, partnerSignature, linkSignature };
}

/** The open task and the leave start from `messageId`, so that their links appear in its conversation. */
export async function createTaskRecords({ owner, colleague }: Members, messageId: string) {
  const openTask = await createTask(owner, { title: PRIVATE_TITLE, messageId });
  const doneTask = await owner.api.completeTask({ taskId: (await createTask(owner, { title: PRIVATE_TITLE })).id });
  const leave = await getProcessDocument(owner, await startLeave(owner, { note: PRIVATE_WORD, messageId }));
  const invoice = await getProcessDocument(owner, await startInvoice(owner, { approverIds: [colleague.id] }));
  for (const { id } of [leave, invoice]) await owner.api.withdrawDocument({ documentId: id });
  return { openTask, doneTask, leave, invoice };
}
