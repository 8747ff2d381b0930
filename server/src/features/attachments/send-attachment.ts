import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

import type { ServiceContext } from '#infrastructure/context';
import type { HttpExchange } from '#infrastructure/http/route';
import type { ByteRange } from '#infrastructure/storage/file-storage';

import type { StoredAttachment } from './attachment-queries';

const CONNECTION_CLOSED_CODES = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

/** Responds with the file, or with the part named by the Range header. The caller has checked access. */
export async function sendAttachment(
  context: ServiceContext,
  { request, response }: HttpExchange,
  attachment: StoredAttachment,
): Promise<void> {
  const { sizeBytes } = attachment;
  const cacheHeaders = buildCacheHeaders(attachment);
  response.set({ ...cacheHeaders, 'Accept-Ranges': 'bytes' });
  if (request.fresh) {
    response.status(304).end();
    return;
  }
  const range = getRequestedRange(request, sizeBytes, cacheHeaders.ETag);
  if (range === 'unsatisfiable') {
    response.status(416).set('Content-Range', `bytes */${sizeBytes}`).end();
    return;
  }

  const body =
    request.method === 'HEAD' ? undefined : await context.fileStorage.readObject(attachment.objectKey, range);
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  response.attachment(attachment.fileName).type(attachment.mimeType);
  response.set('Content-Length', String(range ? range.end - range.start + 1 : sizeBytes));
  if (body) await streamBody(body, response);
  else response.end();
}

async function streamBody(body: Readable, response: Response): Promise<void> {
  try {
    await pipeline(body, response);
  } catch (error) {
    // Audio players and cancelled downloads close the connection early, which is not a server error.
    if (!CONNECTION_CLOSED_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
  } finally {
    body.destroy();
  }
}

/** `no-cache` makes a client revalidate its copy, so every use passes the access check again. */
export function buildCacheHeaders({ sha256 }: StoredAttachment): Record<'Cache-Control' | 'ETag', string> {
  return { 'Cache-Control': 'private, no-cache', ETag: `"${sha256}"` };
}

/** RFC 9110 lets a server answer a malformed or multi-part Range with the whole file. */
function getRequestedRange(request: Request, sizeBytes: number, etag: string): ByteRange | 'unsatisfiable' | undefined {
  const ifRange = request.get('If-Range');
  if (ifRange && ifRange !== etag) return undefined;

  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}
