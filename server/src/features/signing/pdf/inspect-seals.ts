import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import * as pkijs from 'pkijs';

/** Matches a signature dictionary as `sealPdf` writes it, so an anonymous upload is never parsed as a PDF. */
const SEAL_PATTERN = /\/ByteRange ?\[0 (\d{1,10}) +(\d{1,10}) +(\d{1,10}) *\]\s?\/Contents ?<([0-9A-Fa-f]{1,65536})>/g;
const MAX_INSPECTED_SEALS = 10;

interface InspectedSeal {
  certificate: Uint8Array;
  /** The CMS signature matches its byte range, and that range is the whole file except the signature itself. */
  isIntact: boolean;
}

interface SealInspection {
  fileSha256: string;
  /** The last one in the file first. */
  seals: InspectedSeal[];
}

export async function inspectSeals({ filePath }: { filePath: string }): Promise<SealInspection> {
  const content = await readFile(filePath);
  const matches = [...content.toString('latin1').matchAll(SEAL_PATTERN)].reverse().slice(0, MAX_INSPECTED_SEALS);
  const seals: InspectedSeal[] = [];
  for (const match of matches) {
    const seal = await inspectSeal(content, match);
    if (seal) seals.push(seal);
  }
  return { fileSha256: createHash('sha256').update(content).digest('hex'), seals };
}

async function inspectSeal(content: Buffer, match: RegExpExecArray): Promise<InspectedSeal | undefined> {
  const [dictionaryText, firstLength, secondOffset, secondLength, signatureHex = ''] = match;
  const signedData = parseSignedData(signatureHex);
  const certificate = signedData?.certificates?.[0];
  if (!signedData || !(certificate instanceof pkijs.Certificate)) return undefined;

  const gapEnd = match.index + dictionaryText.length;
  const gapStart = gapEnd - `<${signatureHex}>`.length;
  const coversWholeFile =
    Number(firstLength) === gapStart &&
    Number(secondOffset) === gapEnd &&
    Number(secondLength) === content.length - gapEnd;
  const signedParts = [content.subarray(0, gapStart), content.subarray(gapEnd)];
  return {
    certificate: new Uint8Array(certificate.toSchema().toBER()),
    isIntact: coversWholeFile && (await verifySignedData(signedData, Buffer.concat(signedParts))),
  };
}

function parseSignedData(signatureHex: string): pkijs.SignedData | undefined {
  try {
    return new pkijs.SignedData({ schema: pkijs.ContentInfo.fromBER(Buffer.from(signatureHex, 'hex')).content });
  } catch {
    return undefined;
  }
}

/** pkijs returns false for a wrong signature value, but throws for a wrong digest. */
function verifySignedData(signedData: pkijs.SignedData, data: Uint8Array): Promise<boolean> {
  return signedData.verify({ signer: 0, data: new Uint8Array(data).buffer }).catch(() => false);
}
