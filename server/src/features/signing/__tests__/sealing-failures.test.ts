import { createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it, vi } from 'vitest';

import { FileOperationError, type FileOperationFailure } from '#infrastructure/file-processing/file-operation';

import { createSignedContract } from './signing-fixtures';

const server = await startTestServer();

describe('a failure of the file worker', () => {
  async function sealAfterFailure(reason: FileOperationFailure): Promise<string | undefined> {
    const { getSignatures } = await createSignedContract(server, { fileName: 'Offer.pdf', content: await createPdf() });
    const { fileProcessor } = server.services;
    vi.spyOn(fileProcessor, 'runOperation').mockRejectedValueOnce(new FileOperationError('sealPdf', reason));
    await server.runJobs();
    // The job's retry, if the first run failed.
    await server.runJobs();
    return (await getSignatures()).sealedCopy?.attachment?.fileName;
  }

  it('seals the certificate as its own PDF after a resource limit', async () => {
    expect(await sealAfterFailure('resource_limit')).toBe('Offer (signature certificate).pdf');
  });

  it('logs that the certificate was sealed as its own PDF', async () => {
    const logWarning = vi.spyOn(server.services.logger, 'warn');

    await sealAfterFailure('resource_limit');

    expect(logWarning).toHaveBeenCalledWith(expect.anything(), expect.stringContaining('certificate alone'));
  });

  it('seals the original pages after a kill', async () => {
    expect(await sealAfterFailure('killed')).toBe('Offer (signed).pdf');
  });
});
