import { z } from 'zod';

import { defineEndpoint, type Endpoint } from '../../core/endpoint';
import { emptySchema, idSchema } from '../../core/fields';
import { MAX_ATTACHMENT_BYTES } from '../accepted-files';

const MAX_CERTIFICATE_BYTES = 10 * 1024 * 1024;

/** A sealed copy holds the pages, the embedded original and the certificate. */
export const MAX_SEALED_COPY_BYTES = 2 * MAX_ATTACHMENT_BYTES + MAX_CERTIFICATE_BYTES;

const tokenSchema = z.object({ token: z.string() });

function definePublicDownload<TInput extends z.ZodObject>(
  path: string,
  input: TInput,
  summary: string,
): Endpoint<TInput, z.ZodVoid, 'public'> {
  return {
    method: 'GET',
    path,
    summary,
    access: 'public',
    transfer: 'download',
    input,
    output: z.void(),
    recordTypes: [],
  };
}

/** Web pages and their files, for people without an account. */
export const signingPageEndpoints = {
  showSigningPage: definePublicDownload('/sign/:token', tokenSchema, 'The web page that a signing link opens'),
  downloadPageImage: definePublicDownload(
    '/sign/:token/pages/:pageNumber',
    tokenSchema.extend({ pageNumber: z.coerce.number<number>().int().min(1) }),
    'One page of the file to sign, as an image',
  ),
  downloadFileToSign: definePublicDownload('/sign/:token/file', tokenSchema, 'The file to sign'),
  downloadSealedCopy: definePublicDownload(
    '/sealed-copies/:token',
    tokenSchema,
    'A sealed copy that was too large to attach to its e-mail',
  ),
  downloadAuthorityCertificate: definePublicDownload(
    '/certificate-authorities/:workspaceId',
    z.object({ workspaceId: idSchema }),
    'The certificate of a workspace’s certificate authority, in PEM format',
  ),
  downloadSignatureFont: definePublicDownload('/signature-font.ttf', emptySchema, 'The font of typed signatures'),
  showVerificationPage: definePublicDownload('/verify', emptySchema, 'The web page that verifies a sealed copy'),
  verifySealedCopy: defineEndpoint({
    method: 'POST',
    path: '/verify',
    summary: 'Verify a sealed copy; responds with a web page',
    access: 'public',
    transfer: 'upload',
    input: emptySchema,
    output: z.string(),
    recordTypes: [],
  }),
};
