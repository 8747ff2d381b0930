import { addAbortSignal, type Readable } from 'node:stream';

import { ApiError, attachmentRecordSchema, FILE_REJECTION_MESSAGES, MAX_ATTACHMENT_BYTES } from '@paraph/api-schema';
import multer, { MulterError, type StorageEngine } from 'multer';
import { z } from 'zod';

import type { MemberContext } from '#infrastructure/context';
import type { HttpExchange } from '#infrastructure/http/route';
import type { RateLimit } from '#infrastructure/rate-limiter';

import { createAttachment, type StoredFile, type StoredObject, writeHashedObject } from './create-attachment';

const UPLOADS_PER_MEMBER: RateLimit = { name: 'uploads', maxAttempts: 600, windowMinutes: 10 };
const MULTIPART_LIMITS = { fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 10, fieldSize: 4096 };
const INCOMPLETE_UPLOAD_MESSAGE = 'The upload did not contain one complete file. Try again.';

const formFieldsSchema = z.object({ fileName: z.string().min(1) });

export async function uploadAttachment(context: MemberContext, _input: object, exchange: HttpExchange): Promise<void> {
  await context.rateLimiter.consumeAttempt(UPLOADS_PER_MEMBER, context.member.id);
  const owner = { workspaceId: context.member.workspaceId, uploadedBy: context.member.id };
  const attachment = await createAttachment(context, owner, (objectKey) => receiveFile(context, exchange, objectKey));
  exchange.response.json(attachmentRecordSchema.parse(attachment));
}

/** Streams the multipart field `file` to `objectKey`. It settles only after the write has ended, also on failure. */
async function receiveFile(context: MemberContext, exchange: HttpExchange, objectKey: string): Promise<StoredFile> {
  const { request } = exchange;
  const abortController = new AbortController();
  let pendingWrite: Promise<StoredObject> | undefined;

  const parseError = await parseMultipartBody(exchange, {
    _handleFile(_request, { stream }, callback) {
      const chunks = readFilePart(addAbortSignal(abortController.signal, stream));
      pendingWrite = writeHashedObject(context.fileStorage, objectKey, chunks);
      pendingWrite.then(() => callback(), callback);
    },
    _removeFile: (_request, _file, callback) => callback(null),
  });
  // After an error multer can leave the file stream open, and the write would wait for it forever.
  abortController.abort();
  const storedObject = await pendingWrite?.catch((error: unknown) => {
    if (error instanceof ApiError) throw error;
    context.logger.error({ err: error, objectKey }, 'file storage write failed');
    throw new ApiError(
      'service_unavailable',
      'The server can’t save files right now. Try again later, or tell your admin.',
    );
  });

  if (parseError instanceof MulterError && parseError.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError('payload_too_large', FILE_REJECTION_MESSAGES.tooLarge);
  }
  if (parseError || !storedObject || !request.file) throw new ApiError('invalid_input', INCOMPLETE_UPLOAD_MESSAGE);
  const fileName = formFieldsSchema.safeParse(request.body).data?.fileName ?? request.file.originalname;
  return { ...storedObject, fileName };
}

/** Resolves with multer's error, or with `undefined`. */
function parseMultipartBody({ request, response }: HttpExchange, storage: StorageEngine): Promise<unknown> {
  const runMiddleware = multer({ storage, limits: MULTIPART_LIMITS, defParamCharset: 'utf8' }).single('file');
  return new Promise((resolve) => runMiddleware(request, response, resolve));
}

/** Reports a truncated or aborted request as `ApiError`, which tells it apart from a storage failure. */
async function* readFilePart(stream: Readable): AsyncGenerator<Uint8Array> {
  try {
    yield* stream;
  } catch {
    throw new ApiError('invalid_input', INCOMPLETE_UPLOAD_MESSAGE);
  }
}
