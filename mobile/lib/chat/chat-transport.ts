import {
  type Acknowledgement,
  ApiError,
  attachmentEndpoints,
  buildHttpRequest,
  NetworkError,
} from '@paraph/api-schema';

import type { FileTransfer } from '@/device/file-transfer';
import type { WorkspaceRuntime } from '@/lib/session/workspace-runtime';

import type { ChatTransport } from './chat-context';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** Uses REST while the socket is down, where Socket.IO would buffer an event and send it even after a cancellation. */
export function createChatTransport(runtime: WorkspaceRuntime, fileTransfer: FileTransfer): ChatTransport {
  const { api, connection, socket } = runtime;
  const uploadRequest = buildHttpRequest(connection, attachmentEndpoints.uploadAttachment);
  return {
    listConversations: api.listConversations,
    listMessages: api.listMessages,
    listChanges: api.listChanges,
    uploadFile: (file, options) => fileTransfer.uploadFile(uploadRequest, file, options),
    sendMessage(input) {
      if (!socket.connected) return api.sendMessage(input);
      return readAcknowledgement(socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('message:send', input));
    },
    markRead(input) {
      if (!socket.connected) return api.markRead(input);
      return readAcknowledgement(socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('read', input));
    },
    sendTyping(input) {
      if (socket.connected) socket.emit('typing', input);
    },
  };
}

async function readAcknowledgement<TResult>(response: Promise<Acknowledgement<TResult>>): Promise<TResult> {
  const acknowledgement = await response.catch((error: unknown) => Promise.reject(new NetworkError(error)));
  if ('error' in acknowledgement) throw ApiError.fromBody(acknowledgement);
  return acknowledgement.result;
}
