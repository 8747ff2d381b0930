import { beforeEach, describe, expect, it } from 'vitest';

import { ADDRESS, CONVERSATION_ID } from './fixtures';
import { TestDevice } from './test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
});

it('restores the drafts of a conversation and of its thread after a restart', async () => {
  device.engine.drafts.setText(ADDRESS, 'Can we');
  device.engine.drafts.setText(ADDRESS, 'Can we meet');
  device.engine.drafts.setText({ ...ADDRESS, parentId: 'root' }, 'Agreed');
  await device.restartApp();

  expect(device.getState().drafts).toEqual({ 'conversation-1': 'Can we meet', 'conversation-1/root': 'Agreed' });
});

it('does not restore a cleared draft', async () => {
  device.engine.drafts.setText(ADDRESS, 'Can we');
  device.engine.drafts.setText(ADDRESS, '');
  await device.restartApp();

  expect(device.getState().drafts).toEqual({});
});

it('opens a row without submittedTexts', async () => {
  await device.deviceStorage.setItem('data:workspace-1:draft/conversation-1', '{"version":1,"text":"Can we"}');

  await device.restartApp();

  expect(device.getState().drafts).toEqual({ 'conversation-1': 'Can we' });
});

it('restores the other drafts when one row cannot be read', async () => {
  await device.deviceStorage.setItem('data:workspace-1:draft/conversation-0', '{"version":1,');
  device.engine.drafts.setText(ADDRESS, 'Can we');

  await device.restartApp();

  expect(device.getState().drafts).toEqual({ 'conversation-1': 'Can we' });
});

it('puts rolled-back text in front of what was typed since', () => {
  device.engine.drafts.setText(ADDRESS, 'First');
  const submission = device.engine.drafts.submitText(ADDRESS, 'key-1');
  device.engine.drafts.setText(ADDRESS, 'Second');

  submission.rollBack();

  expect(device.getState().drafts[CONVERSATION_ID]).toBe('First\nSecond');
});

describe('text that was submitted before a restart', () => {
  beforeEach(async () => {
    device.engine.drafts.setText(ADDRESS, 'First');
    device.engine.drafts.submitText(ADDRESS, 'key-1');
    device.engine.drafts.setText(ADDRESS, 'Second');
    await device.restartApp();
  });

  it('returns in front of what was typed since', () => {
    expect(device.getState().drafts[CONVERSATION_ID]).toBe('First\nSecond');
  });

  it('keeps its idempotencyKey across another restart', async () => {
    await device.restartApp();

    expect(device.engine.drafts.findReturnedText(ADDRESS)).toEqual({ idempotencyKey: 'key-1', text: 'First' });
  });

  it.each([
    ['key-1', 'Second'],
    ['key-2', 'First\nSecond'],
  ])('leaves, when the server has %s, the draft %j', (idempotencyKey, expectedText) => {
    device.engine.drafts.removeDeliveredText(ADDRESS, [idempotencyKey]);

    expect(device.getState().drafts[CONVERSATION_ID]).toBe(expectedText);
  });

  it('is not removed once the user has edited it', () => {
    device.engine.drafts.setText(ADDRESS, 'First of all');

    device.engine.drafts.removeDeliveredText(ADDRESS, ['key-1']);

    expect(device.getState().drafts[CONVERSATION_ID]).toBe('First of all');
  });
});
