import { randomBytes, randomUUID } from 'node:crypto';

import { ApiError, type ClientEvents, NetworkError, type ServerEvents } from '@paraph/api-schema';
import type { Socket } from 'socket.io-client';

import type { WriteLog } from './write-log';
import { type MemberActor, uploadFile } from '../../src/api-actors';
import { buildMessageInput } from '../../src/chat-actors';
import { getPendingStepInput } from '../../src/document-actors';
import { createWav } from '../../src/fixtures/audio';
import { createDocx } from '../../src/fixtures/office';
import { createPdf } from '../../src/fixtures/pdf';
import { requestSignatures, signInApp } from '../../src/signing-actors';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const RECORDING_BYTES = 256 * 1024;

export async function sendSocketMessage(
  log: WriteLog,
  socket: Socket<ServerEvents, ClientEvents>,
  conversation: { id: string },
): Promise<void> {
  const input = buildMessageInput(conversation, `Order ${randomUUID()}`);
  await log.retryRequest(async () => {
    const acknowledgement = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('message:send', input)
      .catch(throwRequestError);
    if ('error' in acknowledgement) throw ApiError.fromBody(acknowledgement);
    log.messages.push(acknowledgement.result);
  });
}

export async function uploadRecording(log: WriteLog, uploader: MemberActor): Promise<void> {
  await uploadContent(log, uploader, Buffer.concat([createWav(), randomBytes(RECORDING_BYTES)]));
}

/** Takes a new document through the approval of every approver and, if `isSigned`, through its owner's signature. */
export async function processDocument(
  log: WriteLog,
  { owner, approvers, isSigned }: { owner: MemberActor; approvers: MemberActor[]; isSigned: boolean },
): Promise<void> {
  const idempotencyKey = randomUUID();
  const title = `Contract ${idempotencyKey}`;
  const attachmentId = await uploadContent(log, owner, isSigned ? await createPdf(title) : createDocx([title]));
  const document = await log.retryRequest(() =>
    owner.api.createDocument({ title, kind: 'contract', attachmentId, idempotencyKey }),
  );
  const documentId = document.id;
  await log.retryTransition(() => owner.api.submitDocument({ documentId, approverIds: approvers.map(({ id }) => id) }));

  for (const approver of approvers) {
    const input = getPendingStepInput(await log.retryRequest(() => owner.api.getDocument({ documentId })));
    await log.retryTransition(() => approver.api.approveDocument(input));
    log.decidedStepIds.push(input.stepId);
  }
  if (isSigned) {
    const [signature] = await log.retryRequest(() => requestSignatures(owner, document, [owner], { idempotencyKey }));
    await log.retryTransition(() => signInApp(owner, signature));
  }
  log.documents.push({ documentId, title, isSigned });
}

async function uploadContent(log: WriteLog, uploader: MemberActor, content: Uint8Array): Promise<string> {
  const { id } = await log.retryRequest(() => uploadFile(uploader, 'Upload', content).catch(throwRequestError));
  log.uploads.push({ uploader, attachmentId: id, content });
  return id;
}

function throwRequestError(error: unknown): never {
  throw error instanceof ApiError ? error : new NetworkError(error);
}
