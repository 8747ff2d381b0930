import type { HistoryEvent } from '@paraph/api-schema';
import { expect, it } from 'vitest';

import { buildHistoryLabel } from '../history-text';

const EVENT = {
  action: 'approved',
  actorName: 'Priya Nair',
  versionNumber: 1,
  at: new Date(2020, 2, 12, 9, 5).toISOString(),
  fromState: 'in_approval',
  toState: 'approved',
} as HistoryEvent;

it('reads a change of state in words', () => {
  expect(buildHistoryLabel(EVENT, '')).toBe(
    'Priya Nair approved version 1. 12 Mar 2020, 9:05. Changed from In approval to Approved',
  );
});

it('omits a state that has not changed', () => {
  expect(buildHistoryLabel({ ...EVENT, toState: 'in_approval' }, '')).toBe(
    'Priya Nair approved version 1. 12 Mar 2020, 9:05',
  );
});
