import { expect, it } from 'vitest';

import { describeStepStatus } from '../step-status';

const CURRENT_TIME = new Date(2027, 0, 8, 12, 0).getTime();
const THIS_MORNING = new Date(2027, 0, 8, 9, 5).toISOString();
const YESTERDAY = new Date(2027, 0, 7, 16, 40).toISOString();

it.each([
  ['Approved yesterday, 16:40', { status: 'approved', decidedAt: YESTERDAY }, undefined],
  ['Waiting since 9:05', { status: 'pending', pendingSince: THIS_MORNING }, undefined],
  ['Waiting for 1 day', { status: 'pending', pendingSince: YESTERDAY }, 'approved'],
  ['Next', { status: 'queued' }, 'pending'],
  ['Later', { status: 'queued' }, 'queued'],
  ['Skipped', { status: 'skipped', pendingSince: YESTERDAY }, 'approved'],
] as const)('describes a step as "%s"', (expectedText, step, previousStatus) => {
  expect(describeStepStatus({ decidedAt: null, pendingSince: null, ...step }, previousStatus, CURRENT_TIME)).toBe(
    expectedText,
  );
});
