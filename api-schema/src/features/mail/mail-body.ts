import { z } from 'zod';

export const MAX_MAIL_BODY_LENGTH = 100_000;
export const MAX_MAIL_BODY_SPANS = 2000;

const mailSpanSchema = z.object({
  text: z.string(),
  isBold: z.boolean().optional(),
  isItalic: z.boolean().optional(),
  isStrikethrough: z.boolean().optional(),
  /** Has the scheme http, https, mailto or tel. */
  url: z.string().optional(),
});
export type MailSpan = z.infer<typeof mailSpanSchema>;

const blockSchema = z.object({ quoteDepth: z.int() });

const mailTextBlockSchema = blockSchema.extend({
  type: z.enum(['paragraph', 'heading']),
  spans: z.array(mailSpanSchema),
  listDepth: z.int(),
  /** A bullet or a number, on the first block of a list item. */
  listMarker: z.string().optional(),
});
export type MailTextBlock = z.infer<typeof mailTextBlockSchema>;

const mailBlockSchema = z.discriminatedUnion('type', [
  mailTextBlockSchema,
  /** Every row has the same number of cells. */
  blockSchema.extend({ type: z.literal('table'), rows: z.array(z.array(z.array(mailSpanSchema))) }),
  /** `contentId` names one of the mail's `inlineImages`. */
  blockSchema.extend({ type: z.literal('image'), contentId: z.string() }),
  blockSchema.extend({ type: z.literal('divider') }),
]);
export type MailBlock = z.infer<typeof mailBlockSchema>;

/** What remains of a mail's HTML or plain text. It can express no script, style, form or remote image. */
export const mailBodySchema = z.object({
  blocks: z.array(mailBlockSchema),
  hasBlockedImages: z.boolean(),
  isTruncated: z.boolean(),
});
export type MailBody = z.infer<typeof mailBodySchema>;

export function joinSpans(spans: MailSpan[]): string {
  return spans.map(({ text }) => text).join('');
}
