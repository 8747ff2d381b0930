import { beforeAll, describe, expect, it } from 'vitest';

import { createMessages, createPage } from './fixtures';
import { flushPromises, TestDevice } from './test-device';

describe('after 20,000 messages sync under Android’s AsyncStorage limits', () => {
  const device = new TestDevice();
  const page = createPage(createMessages(1, 200, { text: 'x'.repeat(200) }));

  async function countCachedMessages(conversationId: string): Promise<number | undefined> {
    device.engine.timelines.refreshConversation(conversationId);
    await flushPromises();
    return device.getState().conversations[conversationId]?.timelines[0]?.messages.length;
  }

  beforeAll(async () => {
    await device.enqueueMessage('Queued before');
    for (let conversationNumber = 1; conversationNumber <= 100; conversationNumber++) {
      device.engine.timelines.refreshConversation(`conversation-${conversationNumber}`);
      await flushPromises();
      await device.takeRequest('listMessages').resolve(page);
    }
    await device.enqueueMessage('Queued after');
    await device.restartApp();
  });

  it('has evicted the oldest conversation', async () => {
    expect(await countCachedMessages('conversation-1')).toBeUndefined();
  });

  it('has cached the newest conversation', async () => {
    expect(await countCachedMessages('conversation-100')).toBe(200);
  });

  it('has an intact outbox', () => {
    expect(device.getState().outbox).toMatchObject([{ text: 'Queued before' }, { text: 'Queued after' }]);
  });
});
