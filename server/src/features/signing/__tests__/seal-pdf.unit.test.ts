import { createHash } from 'node:crypto';

import { HttpTimestampAuthority, PDF, TimestampError } from '@libpdf/core';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { expect, it, vi } from 'vitest';

import { createAuthorityCredential, issueCredential } from '../cryptography/certificates';
import { sealPdf } from '../pdf/seal-pdf';

const sealedAt = new Date();
const subject = { commonName: 'Kestrel Cycles', country: 'NL' };
const authority = await createAuthorityCredential(subject, sealedAt);
const content = await createPdf();
const input = {
  original: { content, mimeType: 'application/pdf' },
  canExtendOriginal: true,
  evidence: {
    sealedCopyId: 'copy',
    workspaceName: 'Kestrel Cycles',
    documentTitle: 'Supply agreement',
    versionNumber: 1,
    fileName: 'Agreement.pdf',
    fileSha256: createHash('sha256').update(content).digest('hex'),
    sealedAt: sealedAt.toISOString(),
    signatures: [],
  },
  seal: await issueCredential(authority, subject, sealedAt),
  authorityCertificate: authority.certificate,
  verificationUrl: 'https://paraph.example/verify',
  timestampAuthorityUrl: undefined,
};

it.each(['save', 'sign'] as const)(
  'seals the certificate as its own PDF if %s fails for the original',
  async (method) => {
    vi.spyOn(PDF.prototype, method).mockRejectedValueOnce(new Error('malformed object'));

    const { content: sealedContent, hasOriginalPages } = await sealPdf(input);

    expect([hasOriginalPages, (await PDF.load(sealedContent)).getPageCount()]).toEqual([false, 1]);
  },
);

it('does not drop the pages of the original when the timestamp authority fails', async () => {
  const error = new TimestampError('HTTP 503');
  vi.spyOn(HttpTimestampAuthority.prototype, 'timestamp').mockRejectedValue(error);

  await expect(sealPdf({ ...input, timestampAuthorityUrl: 'https://tsa.example' })).rejects.toBe(error);

  expect(HttpTimestampAuthority.prototype.timestamp).toHaveBeenCalledOnce();
});
