import { ApiError } from '@paraph/api-schema';
import { beforeEach, describe, expect, it } from 'vitest';

import { CONVERSATION_ID, createMessage, createMessages, createPage, LATEST_TIMELINE } from './fixtures';
import { flushPromises, TestDevice } from './test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
});

describe('events', () => {
  beforeEach(() => device.loadPage(createPage(createMessages(1, 2))));

  it('applies the next revision without a request', async () => {
    await device.receiveMessage(createMessage(3));

    expect(device.getTexts()).toEqual(['Message 1', 'Message 2', 'Message 3']);
    expect(device.requests).toEqual([]);
  });

  it('requests the changes after the cursor when a revision is missing', async () => {
    await device.receiveMessage(createMessage(4));

    expect(device.takeRequest('listChanges').parameters).toMatchObject([{ afterRevision: 2 }]);
  });

  it('inserts a late message at its sequence number', async () => {
    await device.receiveMessage(createMessage(4));
    await device.receiveMessage(createMessage(3));

    expect(device.getTexts()).toEqual(['Message 1', 'Message 2', 'Message 3', 'Message 4']);
  });

  it('keeps the higher revision when an older copy arrives later', async () => {
    await device.receiveMessage(createMessage(2, { revision: 4, text: 'Second edit' }));
    await device.receiveMessage(createMessage(2, { revision: 3, text: 'First edit' }));

    expect(device.getTexts()).toEqual(['Message 1', 'Second edit']);
  });

  it('sends one request at a time during a burst of events with gaps', async () => {
    for (const message of createMessages(10, 60)) await device.receiveMessage(message);

    expect(device.requests).toHaveLength(1);
  });

  it('continues from throughRevision while hasMore is true', async () => {
    await device.receiveMessage(createMessage(900));
    await device.resolveChanges(createMessages(3, 502), 502, true);

    expect(device.takeRequest('listChanges').parameters).toMatchObject([{ afterRevision: 502 }]);
  });

  it('advances the cursor past revisions that the member cannot see', async () => {
    await device.receiveMessage(createMessage(5));
    await device.resolveChanges([createMessage(5)], 7);
    await device.receiveMessage(createMessage(8));

    expect(device.requests).toEqual([]);
  });

  it('adds a reply to its thread only', async () => {
    await device.loadPage(createPage([], { revision: 2 }), { parentId: 'message-1' });
    await device.receiveMessage(createMessage(3, { parentId: 'message-1' }));

    expect(device.getTexts({ parentId: 'message-1' })).toEqual(['Message 3']);
    expect(device.getTexts()).toEqual(['Message 1', 'Message 2']);
  });

  it('refetches the lists twice for 100 messages within a second', async () => {
    for (const message of createMessages(3, 102)) await device.receiveMessage(message);
    device.clock.advanceTime(1000);

    expect(device.invalidateQueries).toHaveBeenCalledTimes(2);
  });
});

describe('paging', () => {
  beforeEach(() => device.loadPage(createPage(createMessages(8, 9), { hasOlder: true })));

  it('prepends an older page', async () => {
    void device.engine.timelines.loadOlderMessages(LATEST_TIMELINE);
    await device.takeRequest('listMessages').resolve(createPage([createMessage(7)], { revision: 9 }));

    expect(device.getTexts()).toEqual(['Message 7', 'Message 8', 'Message 9']);
  });

  it('ignores a second response for the same page', async () => {
    void device.engine.timelines.loadOlderMessages(LATEST_TIMELINE);
    void device.engine.timelines.loadOlderMessages(LATEST_TIMELINE);
    await device.takeRequest('listMessages').resolve(createPage([createMessage(7)], { revision: 9 }));
    await device.takeRequest('listMessages').resolve(createPage([createMessage(7)], { revision: 9 }));

    expect(device.getMessages()).toHaveLength(3);
  });

  it('recovers an edit that arrived while its page was in flight', async () => {
    const editedMessage = createMessage(7, { revision: 10, text: 'Edited' });
    void device.engine.timelines.loadOlderMessages(LATEST_TIMELINE);
    await device.receiveMessage(editedMessage);
    await device.takeRequest('listMessages').resolve(createPage([createMessage(7)], { revision: 9 }));
    await device.resolveChanges([editedMessage], 10);

    expect(device.getTexts()).toEqual(['Edited', 'Message 8', 'Message 9']);
  });

  it('opens a linked message among the latest ones before any response', async () => {
    await device.openTimeline({ anchorId: 'message-8' });

    expect(device.getTexts({ anchorId: 'message-8' })).toEqual(['Message 8', 'Message 9']);
  });

  describe('around an old message', () => {
    const anchor = { anchorId: 'message-2' };
    beforeEach(() => device.loadPage(createPage([createMessage(2)], { hasNewer: true, revision: 9 }), anchor));

    it('leaves a new message out, because it is not adjacent', async () => {
      await device.receiveMessage(createMessage(10));

      expect(device.getTexts(anchor)).toEqual(['Message 2']);
    });

    it('appends a newer page', async () => {
      void device.engine.timelines.loadNewerMessages({ ...LATEST_TIMELINE, ...anchor });
      await device.takeRequest('listMessages').resolve(createPage([createMessage(3)], { revision: 9 }));

      expect(device.getTexts(anchor)).toEqual(['Message 2', 'Message 3']);
    });
  });
});

describe('cache', () => {
  async function reopenFromCache(): Promise<void> {
    device.clock.advanceTime(1000);
    await device.restartApp();
    await device.openTimeline();
  }

  it('shows the latest 200 of 5,000 messages after a restart, before any response', async () => {
    await device.loadPage(createPage(createMessages(1, 5000)));
    await reopenFromCache();

    expect(device.getMessages()).toEqual(createMessages(4801, 5000));
  });

  it('stores fewer messages when they are long', async () => {
    await device.loadPage(createPage(createMessages(1, 200, { text: '字'.repeat(10_000) })));
    await reopenFromCache();

    expect(device.getMessages()).toHaveLength(13);
  });

  it('erases a conversation that the member can no longer see', async () => {
    await device.loadPage(createPage(createMessages(1, 2)));
    device.engine.timelines.refreshConversation(CONVERSATION_ID);
    await flushPromises();
    await device.takeRequest('listChanges').reject(new ApiError('not_found', 'This chat is not available.'));
    await reopenFromCache();

    expect(device.getMessages()).toBeUndefined();
  });

  it('reloads a conversation whose server was restored to an earlier revision', async () => {
    await device.loadPage(createPage(createMessages(1, 3)));
    await reopenFromCache();
    await device.resolveChanges([], 1);
    await device.takeRequest('listMessages').resolve(createPage([createMessage(1)]));

    expect(device.getTexts()).toEqual(['Message 1']);
  });

  it('writes nothing when a response arrives after the engine stopped', async () => {
    await device.openTimeline();
    device.engine.stop();
    await device.takeRequest('listMessages').resolve(createPage(createMessages(1, 2)));
    await reopenFromCache();

    expect(device.getMessages()).toBeUndefined();
  });
});
