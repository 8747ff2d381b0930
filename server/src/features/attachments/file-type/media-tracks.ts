import type { ObjectTokenizer } from './object-tokenizer';

/** A real file has a few boxes before `moov` and inside it. The limit bounds the work on a crafted one. */
const MAX_BOX_COUNT = 500;
const TRACK_CONTAINER_BOXES = ['moov', 'trak', 'mdia'];
/** A box header of up to 16 bytes; in `hdlr`, the handler type is at offset 16. */
const BOX_PREFIX_BYTES = 20;
const WEBM_HEADER_BYTES = 64 * 1024;

/** Applies to MP4, M4A and 3GP. Their brand does not tell: Android records audio with the brand of a video. */
export async function isAudioOnlyMp4(tokenizer: ObjectTokenizer): Promise<boolean> {
  const handlerTypes = await readHandlerTypes(tokenizer);
  return handlerTypes.includes('soun') && !handlerTypes.includes('vide');
}

/** WebM lists its tracks before the media data, and allows only these codec ids. */
export async function isAudioOnlyWebm(tokenizer: ObjectTokenizer): Promise<boolean> {
  const header = (await tokenizer.readBytes(0, WEBM_HEADER_BYTES)).toString('latin1');
  return /A_(OPUS|VORBIS)/.test(header) && !/V_(VP8|VP9|AV1|MPEG)/.test(header);
}

/** Steps into the boxes that lead to each track's `hdlr` box, and over all others. */
async function readHandlerTypes(tokenizer: ObjectTokenizer): Promise<string[]> {
  const handlerTypes: string[] = [];
  let offset = 0;
  for (let boxCount = 0; boxCount < MAX_BOX_COUNT; boxCount++) {
    const prefix = await tokenizer.readBytes(offset, BOX_PREFIX_BYTES);
    if (prefix.length < BOX_PREFIX_BYTES) break;

    const boxType = prefix.toString('latin1', 4, 8);
    const has64BitSize = prefix.readUInt32BE(0) === 1;
    const headerBytes = has64BitSize ? 16 : 8;
    const boxBytes = has64BitSize ? Number(prefix.readBigUInt64BE(8)) : prefix.readUInt32BE(0);
    // The fragments of a fragmented file start with `moof` and come after all track definitions.
    if (boxBytes < headerBytes || boxType === 'moof') break;

    if (boxType === 'hdlr') handlerTypes.push(prefix.toString('latin1', 16, 20));
    offset += TRACK_CONTAINER_BOXES.includes(boxType) ? headerBytes : boxBytes;
  }
  return handlerTypes;
}
