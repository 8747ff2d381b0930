import sharp, { type Metadata, type Sharp } from 'sharp';

import { catchUnreadableFile, type FileInput, type ImageInspection, UnreadableFileError } from '../file-results';

/** Phone cameras produce up to 200 megapixels. */
const MAX_PIXEL_COUNT = 210_000_000;
/** HEIC is decoded whole, at 4 bytes a pixel, whereas libvips streams the other formats. */
const MAX_HEIC_PIXEL_COUNT = 64_000_000;

// Every input is a different file, so libvips' operation cache would only hold memory.
sharp.cache(false);

export function inspectImage(file: FileInput): Promise<ImageInspection> {
  return catchUnreadableFile(async () => ({ status: 'inspected', ...(await readMetadata(file)).autoOrient }));
}

/** Returns the image upright and on a white background. */
export async function decodeImage(file: FileInput): Promise<Sharp> {
  const { width, height, compression } = await readMetadata(file);
  const isHeic = compression === 'hevc';
  if (width * height > (isHeic ? MAX_HEIC_PIXEL_COUNT : MAX_PIXEL_COUNT)) throw new UnreadableFileError('too_large');

  const image = isHeic
    ? await decodeHeic(file.content)
    : sharp(file.content, { autoOrient: true, failOn: 'truncated' });
  return image.flatten({ background: 'white' });
}

function readMetadata({ content, mimeType }: FileInput): Promise<Metadata> {
  if (mimeType === 'image/bmp') throw new UnreadableFileError('unsupported_type');
  return sharp(content, { limitInputPixels: false }).metadata();
}

/** sharp's prebuilt libvips reads a HEIC header but has no HEVC decoder. */
async function decodeHeic(content: Uint8Array): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const { width, height, data } = await decode({ buffer: content });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
