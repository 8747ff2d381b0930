import { describe, expect, it } from 'vitest';

import { ApiError, parseResponse, UnexpectedResponseError } from '../errors';

describe('parseResponse', () => {
  it('returns the JSON of a 200 response', () => {
    expect(parseResponse(200, '{"status":"ok"}')).toEqual({ status: 'ok' });
  });

  it.each([
    [200, '<!doctype html><title>Hotel Wi-Fi</title>'],
    [200, ''],
    [511, '<html>Sign in</html>'],
  ])('throws UnexpectedResponseError for status %i with the body %j', (status, responseText) => {
    expect(() => parseResponse(status, responseText)).toThrow(UnexpectedResponseError);
  });

  it('throws ApiError for the error page of a reverse proxy', () => {
    expect(() => parseResponse(502, '<html>Bad Gateway</html>')).toThrow(ApiError);
  });
});
