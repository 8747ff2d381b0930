import { describe, expect, it } from 'vitest';

import { FileOperationError } from '../file-processing/file-operation';
import { serializeError } from '../serialize-error';

describe('the cause of a serialized error', () => {
  const error = new FileOperationError('sealPdf', 'handler_error', new TypeError('Salary review'));

  it('has its type and stack frames', () => {
    expect(serializeError(error)).toMatchObject({
      cause: { type: 'TypeError', stack: expect.stringContaining('serialize-error.unit.test.ts') },
    });
  });

  it('has no message', () => {
    expect(JSON.stringify(serializeError(error))).not.toContain('Salary review');
  });
});
