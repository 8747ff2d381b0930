import { expect, it, vi } from 'vitest';

import { deduplicateDownloads } from '../deduplicate-downloads';

const REQUEST = { method: 'GET', url: 'https://paraph.test/attachments/a', headers: {} } as const;
const TARGET = { scopeId: 'scope', cacheKey: 'a', fileName: 'Contract.pdf' };

it('downloads once for concurrent calls', async () => {
  const transport = vi.fn().mockResolvedValue('file:///a');
  const downloadFile = deduplicateDownloads(transport);

  await Promise.all([downloadFile(REQUEST, TARGET), downloadFile(REQUEST, TARGET)]);

  expect(transport).toHaveBeenCalledTimes(1);
});

it('reports progress to a caller that joins a running download', async () => {
  const downloadFile = deduplicateDownloads(async (_request, _target, reportProgress) => {
    await Promise.resolve();
    reportProgress(0.5);
    return 'file:///a';
  });
  const onProgress = vi.fn();

  await Promise.all([downloadFile(REQUEST, TARGET), downloadFile(REQUEST, TARGET, onProgress)]);

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

it('downloads again after a failure', async () => {
  const transport = vi.fn().mockRejectedValueOnce(new Error('Connection reset')).mockResolvedValue('file:///a');
  const downloadFile = deduplicateDownloads(transport);
  await Promise.allSettled([downloadFile(REQUEST, TARGET)]);

  expect(await downloadFile(REQUEST, TARGET)).toBe('file:///a');
});
