import { readFile, writeFile } from 'node:fs/promises';

import { MAX_ATTACHMENT_BYTES } from '@paraph/api-schema';
import { expect } from 'vitest';

import { startUpload } from './streamed-upload';
import type { MemberActor } from '../../src/api-actors';

const UPLOAD_COUNT = 10;
/** Written to /proc/<pid>/clear_refs, it sets the peak RSS to the current RSS. */
const RESET_PEAK_RSS = '5';

/** Returns the megabytes by which UPLOAD_COUNT concurrent uploads of MAX_ATTACHMENT_BYTES raise the RSS of `pid`. */
export async function measureUploadMemory(pid: number, uploader: MemberActor): Promise<number> {
  await writeFile(`/proc/${pid}/clear_refs`, RESET_PEAK_RSS);
  const initialMegabytes = await readPeakRssMegabytes(pid);

  const uploads = await Promise.all(Array.from({ length: UPLOAD_COUNT }, () => startUpload(uploader)));
  const statuses = await Promise.all(uploads.map((upload) => upload.sendFile(MAX_ATTACHMENT_BYTES)));
  expect(statuses).toEqual(Array(UPLOAD_COUNT).fill(200));

  const increaseMegabytes = (await readPeakRssMegabytes(pid)) - initialMegabytes;
  console.info(`RSS rose by ${increaseMegabytes} MB from ${initialMegabytes} MB`);
  return increaseMegabytes;
}

async function readPeakRssMegabytes(pid: number): Promise<number> {
  const kibibytes = Number(/VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${pid}/status`, 'utf8'))?.[1]);
  return Math.round((kibibytes * 1024) / 1_000_000);
}
