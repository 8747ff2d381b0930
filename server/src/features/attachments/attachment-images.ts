import { ApiError, getAttachmentKind, UNREADABLE_FILE_MESSAGES, type UnreadableCause } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { RenderedPage } from '#infrastructure/file-processing/file-results';
import { renderPageOperation } from '#infrastructure/file-processing/operations';
import type { RenderPageOptions } from '#infrastructure/file-processing/render-page';
import type { HttpExchange } from '#infrastructure/http/route';
import { readObjectBytes } from '#infrastructure/storage/file-storage';

import type { StoredAttachment } from './attachment-queries';
import { getKeyPrefix } from './object-keys';
import { parseStoredFile } from './parse-stored-file';
import { PendingCalls } from './pending-calls';
import { buildCacheHeaders } from './send-attachment';

const THUMBNAIL_OPTIONS: RenderPageOptions = { pageNumber: 1, bounds: { width: 800, height: 800 } };
const PAGE_IMAGE_BOUNDS = { width: 1400, height: 5600 };

const pendingRenders = new PendingCalls<RenderedPage>();

/** The caller has checked access. */
export async function sendThumbnail(
  context: ServiceContext,
  exchange: HttpExchange,
  attachment: StoredAttachment,
): Promise<void> {
  sendImage(exchange, attachment, await pendingRenders.runOnce(attachment.id, () => getThumbnail(context, attachment)));
}

/** Responds with one page of a PDF, or with an image as page 1. The caller has checked access and `pageNumber`. */
export async function sendPageImage(
  context: ServiceContext,
  exchange: HttpExchange,
  attachment: StoredAttachment,
  pageNumber: number,
): Promise<void> {
  sendImage(exchange, attachment, await getPageImage(context, attachment, { pageNumber, bounds: PAGE_IMAGE_BOUNDS }));
}

function sendImage({ response }: HttpExchange, attachment: StoredAttachment, image: RenderedPage): void {
  if (image.status === 'unreadable') throw new ApiError('not_found', UNREADABLE_FILE_MESSAGES[image.cause]);
  response.set(buildCacheHeaders(attachment)).type('image/jpeg').send(Buffer.from(image.jpeg));
}

async function getThumbnail(context: ServiceContext, attachment: StoredAttachment): Promise<RenderedPage> {
  const { database } = context;
  const [cause] = await database.queryColumn<UnreadableCause | null>(
    sql`SELECT thumbnail_failure FROM attachments WHERE id = ${attachment.id}`,
  );
  if (cause) return { status: 'unreadable', cause };

  const thumbnail = await getPageImage(context, attachment, THUMBNAIL_OPTIONS);
  if (thumbnail.status === 'unreadable') {
    await database.executeStatement(
      sql`UPDATE attachments SET thumbnail_failure = ${thumbnail.cause} WHERE id = ${attachment.id}`,
    );
  }
  return thumbnail;
}

async function getPageImage(
  context: ServiceContext,
  attachment: StoredAttachment,
  options: RenderPageOptions,
): Promise<RenderedPage> {
  const kind = getAttachmentKind(attachment.mimeType);
  const hasPage = kind === 'pdf' || (kind === 'image' && options.pageNumber === 1);
  if (!hasPage) return { status: 'unreadable', cause: 'unsupported_type' };

  const { fileStorage } = context;
  const key = `${getKeyPrefix(attachment.objectKey)}/page-${options.pageNumber}-${options.bounds.width}.jpg`;
  return pendingRenders.runOnce(key, async () => {
    if (await fileStorage.hasObject(key)) return { status: 'rendered', jpeg: await readObjectBytes(fileStorage, key) };

    const image = await parseStoredFile(context, attachment, renderPageOperation, options);
    if (image.status === 'rendered') await fileStorage.writeObject(key, [image.jpeg]);
    return image;
  });
}
