import { attachmentEndpoints, attachmentMetadataEndpoints, attachmentRecordSchema } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRawRoute, defineRoute } from '#infrastructure/http/route';
import { defineJobHandler } from '#infrastructure/jobs/job';

import { sendThumbnail } from './attachment-images';
import { requireReadableAttachment } from './attachment-queries';
import { deleteUnusedAttachments, deleteUnusedAttachmentsJob } from './delete-unused-attachments';
import { getOfficeText } from './office-text';
import { sendAttachment } from './send-attachment';
import { uploadAttachment } from './upload-attachment';

export const attachmentsFeature: Feature = {
  routes: [
    defineRawRoute(attachmentEndpoints.uploadAttachment, uploadAttachment),
    defineRawRoute(attachmentEndpoints.downloadAttachment, async (context, { attachmentId }, exchange) => {
      const attachment = await requireReadableAttachment(context.database, context.member.id, attachmentId);
      await sendAttachment(context, exchange, attachment);
    }),
    defineRawRoute(attachmentEndpoints.downloadThumbnail, async (context, { attachmentId }, exchange) => {
      const attachment = await requireReadableAttachment(context.database, context.member.id, attachmentId);
      await sendThumbnail(context, exchange, attachment);
    }),
    defineRoute(attachmentMetadataEndpoints.getAttachment, async (context, { attachmentId }) =>
      attachmentRecordSchema.parse(await requireReadableAttachment(context.database, context.member.id, attachmentId)),
    ),
    defineRoute(attachmentMetadataEndpoints.getOfficeText, getOfficeText),
  ],
  jobHandlers: [defineJobHandler(deleteUnusedAttachmentsJob, deleteUnusedAttachments)],
};
