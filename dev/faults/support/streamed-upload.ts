import { once } from 'node:events';
import { type IncomingMessage, request as createHttpRequest } from 'node:http';

import { attachmentEndpoints, buildHttpRequest } from '@paraph/api-schema';

import type { MemberActor } from '../../src/api-actors';

const PART_HEADER = '--boundary\r\nContent-Disposition: form-data; name="file"; filename="Scan.pdf"\r\n\r\n';
const FINAL_BOUNDARY = '\r\n--boundary--\r\n';
const CHUNK = Buffer.alloc(256 * 1024, '%PDF-1.7\n');

export interface StreamedUpload {
  /** Sends a file of `sizeBytes`, and returns the status of the response, or undefined if the connection closed. */
  sendFile(sizeBytes: number): Promise<number | undefined>;
}

/** Resolves when the server has read the request's headers and waits for its body. */
export async function startUpload({ connection }: MemberActor): Promise<StreamedUpload> {
  const { url, method, headers } = buildHttpRequest(connection, attachmentEndpoints.uploadAttachment);
  const request = createHttpRequest(url, {
    method,
    headers: { ...headers, 'Content-Type': 'multipart/form-data; boundary=boundary', Expect: '100-continue' },
  });
  const status = new Promise<number | undefined>((resolve) => {
    request.on('response', (response: IncomingMessage) => resolve(response.resume().statusCode));
    request.on('error', () => resolve(undefined));
  });
  await once(request, 'continue');

  return {
    sendFile(sizeBytes) {
      request.write(PART_HEADER);
      // Every write refers to the same buffer, so the queue takes no memory.
      for (let offset = 0; offset < sizeBytes; offset += CHUNK.length)
        request.write(CHUNK.subarray(0, sizeBytes - offset));
      request.end(FINAL_BOUNDARY);
      return status;
    },
  };
}
