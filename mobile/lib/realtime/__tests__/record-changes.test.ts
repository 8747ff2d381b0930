import { EventEmitter } from 'node:events';

import { expect, it, vi } from 'vitest';

import { ManualClock } from '@/lib/chat/__tests__/manual-clock';

import { RECORD_CHANGE_INTERVAL_MS, subscribeToRecordChanges } from '../record-changes';

function createSubscription() {
  const socket = new EventEmitter();
  const clock = new ManualClock();
  const onChange = vi.fn();
  const unsubscribe = subscribeToRecordChanges(socket, clock, onChange);
  const emitChange = (recordType) => socket.emit('record:changed', { recordType, recordId: 'record' });
  return { clock, onChange, unsubscribe, emitChange };
}

it('reports the first change of each type at once', () => {
  const { onChange, emitChange } = createSubscription();

  emitChange('task');
  emitChange('document');

  expect(onChange.mock.calls).toEqual([['task'], ['document']]);
});

it('reports 100 changes of one type twice, the second time after the last', () => {
  const { clock, onChange, emitChange } = createSubscription();

  for (let index = 0; index < 100; index++) emitChange('task');
  clock.advanceTime(RECORD_CHANGE_INTERVAL_MS);

  expect(onChange.mock.calls).toEqual([['task'], ['task']]);
});

it('drops a delayed change after unsubscribe', () => {
  const { clock, onChange, unsubscribe, emitChange } = createSubscription();
  emitChange('task');
  emitChange('task');

  unsubscribe();
  clock.advanceTime(RECORD_CHANGE_INTERVAL_MS);

  expect(onChange).toHaveBeenCalledOnce();
});
