import { describe, expect, it } from 'vitest';

import { getOpenRecordId, isNotificationTarget } from '../notification-routes';

const RECORD_ID = '3f0c2a52-8f0e-4b5e-9a43-0d6f1c7e9b11';

describe('isNotificationTarget', () => {
  it('ignores the query string', () => {
    expect(isNotificationTarget({ path: '/chats/1?messageId=2' }, '/chats/1')).toBe(true);
  });

  it('distinguishes a thread from its conversation', () => {
    expect(isNotificationTarget({ path: '/chats/1/threads/2' }, '/chats/1')).toBe(false);
  });
});

describe('getOpenRecordId', () => {
  it.each([
    [`/documents/${RECORD_ID}`, RECORD_ID],
    [`/tasks/${RECORD_ID}`, RECORD_ID],
    ['/documents/new', undefined],
    [`/chats/${RECORD_ID}`, undefined],
  ])('maps %s to %s', (pathname, expectedId) => {
    expect(getOpenRecordId(pathname)).toBe(expectedId);
  });
});
