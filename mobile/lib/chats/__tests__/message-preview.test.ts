import type { Attachment } from '@paraph/api-schema';
import { expect, it } from 'vitest';

import { createMessage } from '@/lib/chat/__tests__/fixtures';

import { formatMessagePreview } from '../message-preview';

const PHOTO = { fileName: 'IMG_0042.jpg', mimeType: 'image/jpeg' } as Attachment;
const PDF = { fileName: 'Offer.pdf', mimeType: 'application/pdf' } as Attachment;

it.each([
  ['First Second', { text: 'First\n\nSecond', attachments: [PDF] }],
  ['Message deleted', { deleted: true }],
  ['Voice message · 0:42', { voiceDurationSec: 42 }],
  ['Photo', { attachments: [PHOTO] }],
  ['2 photos', { attachments: [PHOTO, PHOTO] }],
  ['Offer.pdf', { attachments: [PDF] }],
  ['2 files', { attachments: [PDF, PHOTO] }],
])('formatMessagePreview returns "%s"', (expectedPreview, fields) => {
  expect(formatMessagePreview(createMessage(1, { text: '', ...fields }))).toBe(expectedPreview);
});
