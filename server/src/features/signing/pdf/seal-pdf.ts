import { createHash } from 'node:crypto';

import { CryptoKeySigner, HttpTimestampAuthority, PDF, TimestampError } from '@libpdf/core';
import { getMimeTypeExtensions, SIGNATURE_CLAIM } from '@paraph/api-schema';

import { type Credential, encodeCertificatePem, importPrivateKey } from '../cryptography/certificates';
import type { SealEvidence } from '../evidence';
import { appendCertificatePages } from './certificate-pages';
import { loadExtendablePdf } from './extendable-pdf';

/** Leaves room for a timestamp token with its own certificate chain. */
const SEAL_PLACEHOLDER_BYTES = 20 * 1024;

interface SealPdfInput {
  original: { content: Uint8Array; mimeType: string };
  /** False seals the certificate as its own PDF, without parsing `original`. */
  canExtendOriginal: boolean;
  evidence: SealEvidence;
  seal: Credential;
  authorityCertificate: Uint8Array;
  verificationUrl: string;
  timestampAuthorityUrl: string | undefined;
}

interface SealPdfOutput {
  content: Uint8Array;
  /** False if the certificate was sealed as its own PDF. */
  hasOriginalPages: boolean;
}

export async function sealPdf(input: SealPdfInput): Promise<SealPdfOutput> {
  const { original, evidence } = input;
  const actualSha256 = createHash('sha256').update(original.content).digest('hex');
  if (actualSha256 !== evidence.fileSha256) {
    throw new Error(`the stored file has SHA-256 ${actualSha256}, but fileSha256 ${evidence.fileSha256} was signed`);
  }

  const extendedContent = input.canExtendOriginal ? await sealWithOriginalPages(input) : undefined;
  if (extendedContent) return { content: extendedContent, hasOriginalPages: true };
  return { content: await appendCertificateAndSeal(PDF.create(), input), hasOriginalPages: false };
}

async function sealWithOriginalPages(input: SealPdfInput): Promise<Uint8Array | undefined> {
  try {
    const pdf = await loadExtendablePdf(input.original.content);
    return pdf && (await appendCertificateAndSeal(pdf, input));
  } catch (error) {
    if (error instanceof TimestampError) throw error;
    // @libpdf/core parses lazily, so a PDF that loads can still fail while it is extended, saved or signed.
    return undefined;
  }
}

async function appendCertificateAndSeal(pdf: PDF, input: SealPdfInput): Promise<Uint8Array> {
  const { original, evidence } = input;
  const hasOriginalPages = pdf.getPageCount() > 0;
  const embeddedFileName = `original.${getMimeTypeExtensions(original.mimeType)[0]}`;

  await appendCertificatePages(pdf, {
    ...evidence,
    verificationUrl: input.verificationUrl,
    embeddedFileName,
    hasOriginalPages,
  });
  pdf.addAttachment(embeddedFileName, original.content, { description: evidence.fileName, overwrite: true });
  embedEvidence(pdf, input);
  // `sign` would embed whole fonts, so the pages are saved first. The save is not incremental, because strict
  // validators reject a signature in a file with the hybrid cross-reference table that Word writes.
  const unsealedContent = await pdf.save({ subsetFonts: true });
  return applySeal(unsealedContent, input);
}

function embedEvidence(pdf: PDF, { evidence, authorityCertificate }: SealPdfInput): void {
  const embedFile = (fileName: string, content: Uint8Array | string, description: string) =>
    pdf.addAttachment(fileName, Buffer.from(content), { description, overwrite: true });

  const signatureRecords = [];
  for (const [index, { cmsSignature, mark, ...fields }] of evidence.signatures.entries()) {
    const cmsFileName = `signature-${index + 1}.p7s`;
    embedFile(cmsFileName, cmsSignature, `Signature of ${fields.signerName}`);
    signatureRecords.push({ ...fields, markType: mark.type, cmsFileName });
  }
  embedFile('evidence.json', JSON.stringify({ ...evidence, signatures: signatureRecords }, null, 2), 'Audit trail');
  embedFile('authority.crt', encodeCertificatePem(authorityCertificate), 'Certificate of the issuing authority');
}

async function applySeal(content: Uint8Array, input: SealPdfInput): Promise<Uint8Array> {
  const { evidence, seal, authorityCertificate, timestampAuthorityUrl } = input;
  const pdf = await PDF.load(content);
  const { bytes } = await pdf.sign({
    signer: new CryptoKeySigner(await importPrivateKey(seal), seal.certificate, 'EC', 'ECDSA', [authorityCertificate]),
    subFilter: 'ETSI.CAdES.detached',
    // Without a name, the seal would take over the first empty signature field of the original.
    fieldName: 'ParaphSeal',
    reason: SIGNATURE_CLAIM,
    signingTime: new Date(evidence.sealedAt),
    timestampAuthority: timestampAuthorityUrl ? new HttpTimestampAuthority(timestampAuthorityUrl) : undefined,
    estimatedSize: SEAL_PLACEHOLDER_BYTES,
  });
  return bytes;
}
