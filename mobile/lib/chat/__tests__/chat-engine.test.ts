import { beforeEach, describe, expect, it } from 'vitest';

import { formatTypingStatus } from '../typing';
import { ADDRESS, COLLEAGUE_ID, CONVERSATION_ID, createMessage } from './fixtures';
import { TestDevice } from './test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
});

describe('lifecycle', () => {
  it('requests the conversation list every 60 seconds', () => {
    device.clock.advanceTime(60_000);
    device.clock.advanceTime(60_000);

    expect(device.requests.map(({ name }) => name)).toEqual(['listConversations', 'listConversations']);
  });

  it('leaves no timer running after stop', () => {
    device.engine.typing.reportTyping(ADDRESS);
    device.engine.stop();

    expect(device.clock.timers.size).toBe(0);
  });
});

describe('typing', () => {
  const typingEvent = { ...ADDRESS, memberId: COLLEAGUE_ID };

  it('sends one event per 3 seconds of keystrokes', () => {
    for (let keystrokeIndex = 0; keystrokeIndex < 6; keystrokeIndex++) {
      device.engine.typing.reportTyping(ADDRESS);
      device.clock.advanceTime(1000);
    }

    expect(device.sendTyping).toHaveBeenCalledTimes(2);
  });

  it('lists a member until 5 seconds after their last event', () => {
    device.engine.typing.receiveEvent(typingEvent);
    device.clock.advanceTime(3000);
    device.engine.typing.receiveEvent(typingEvent);
    device.clock.advanceTime(4999);
    expect(device.getState().typingMemberIds[CONVERSATION_ID]).toEqual([COLLEAGUE_ID]);

    device.clock.advanceTime(1);
    expect(device.getState().typingMemberIds[CONVERSATION_ID]).toEqual([]);
  });

  it('removes a member when their message arrives', () => {
    device.engine.typing.receiveEvent(typingEvent);
    device.engine.receiveNewMessage(createMessage(1));

    expect(device.getState().typingMemberIds[CONVERSATION_ID]).toEqual([]);
  });

  it.each([
    [[], null],
    [['Mira Kovač'], 'Mira is typing…'],
    [['Mira Kovač', 'Tomas Reyes'], 'Mira and Tomas are typing…'],
    [['Mira', 'Tomas', 'Lena'], '3 people are typing…'],
  ])('formats %j as %s', (displayNames, expected) => {
    expect(formatTypingStatus(displayNames)).toBe(expected);
  });
});

describe('read positions', () => {
  it('reports only the first and the last position of a fast scroll', () => {
    for (const sequenceNumber of [1, 2, 3, 4, 2]) device.engine.readPositions.markRead(ADDRESS, sequenceNumber);
    device.clock.advanceTime(500);

    expect(device.requests.map(({ parameters }) => parameters[0])).toMatchObject([
      { sequenceNumber: 1 },
      { sequenceNumber: 4 },
    ]);
  });

  it('reports what was read offline after a restart', async () => {
    device.engine.readPositions.markRead(ADDRESS, 7);
    await device.takeRequest('markRead').reject();
    await device.restartApp();

    expect(device.takeRequest('markRead').parameters).toEqual([{ ...ADDRESS, sequenceNumber: 7 }]);
  });

  it('does not report an acknowledged position again', async () => {
    device.engine.readPositions.markRead(ADDRESS, 7);
    await device.takeRequest('markRead').resolve({});
    await device.restartApp();
    device.engine.readPositions.markRead(ADDRESS, 7);

    expect(device.requests).toEqual([]);
  });

  it('invalidates only the reads that depend on an acknowledged position', async () => {
    device.engine.readPositions.markRead(ADDRESS, 7);
    await device.takeRequest('markRead').resolve({});

    expect(device.invalidateQueries.mock.calls).toEqual([['readPosition']]);
  });

  it('ignores a read event that arrives out of order', () => {
    device.engine.receiveReadEvent({ ...ADDRESS, memberId: COLLEAGUE_ID, sequenceNumber: 9 });
    device.engine.receiveReadEvent({ ...ADDRESS, memberId: COLLEAGUE_ID, sequenceNumber: 4 });

    expect(device.getState().othersReadPositions[CONVERSATION_ID]).toBe(9);
  });
});
