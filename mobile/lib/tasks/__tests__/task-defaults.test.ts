import { describe, expect, it } from 'vitest';

import {
  buildTaskDefaults,
  newTaskParamsSchema,
  suggestAssigneeId,
  suggestDueDate,
  suggestTaskTitle,
} from '../task-defaults';

const FRIDAY_NOON = new Date(2027, 0, 8, 12).getTime();
const COLLEAGUE_IDS = ['author', 'mentioned', 'peer'];

describe('buildTaskDefaults', () => {
  it('gives a task to the current member, without a due date', () => {
    const params = newTaskParamsSchema.parse({});

    expect(buildTaskDefaults(params, 'viewer', FRIDAY_NOON, 'NO')).toMatchObject({
      assigneeId: 'viewer',
      dueDate: null,
    });
  });

  it.each([
    ['NO', '2027-01-11'],
    ['SA', '2027-01-10'],
    ['IN', '2027-01-09'],
  ] as const)('makes an assignment due on the next weekday in %s', (country, expectedDate) => {
    const params = newTaskParamsSchema.parse({ kind: 'assignment' });

    expect(buildTaskDefaults(params, 'viewer', FRIDAY_NOON, country).dueDate).toBe(expectedDate);
  });

  it('ignores a route parameter that is not valid', () => {
    const params = newTaskParamsSchema.parse({ title: 'Call back', dueDate: 'tomorrow' });

    expect(buildTaskDefaults(params, 'viewer', FRIDAY_NOON, 'NO')).toMatchObject({ title: 'Call back', dueDate: null });
  });
});

describe('suggestTaskTitle', () => {
  it.each([
    ['Call the broker\nabout the policy', null, 'Call the broker'],
    ['', 10, 'Voice message'],
  ])('names the message %j', (text, voiceDurationSec, expectedTitle) => {
    expect(suggestTaskTitle({ text, voiceDurationSec, attachments: [] })).toBe(expectedTitle);
  });
});

describe('suggestDueDate', () => {
  const createdAt = new Date(FRIDAY_NOON).toISOString();

  it.each([
    ['Order six pallets by Tuesday.', '2027-01-12'],
    ['By Friday please', '2027-01-08'],
    ['The report is due tomorrow', '2027-01-09'],
    ['by Monday 10:00', '2027-01-11'],
    ['by Monday 5 pm', '2027-01-11'],
    ['by Friday next week', undefined],
    ['by Friday of next week', undefined],
    ['by Friday in two weeks', undefined],
    ['by Friday 22 Jan', undefined],
    ['by Friday, January 22', undefined],
    ['by Friday (22 Jan)', undefined],
    ['by Friday 2027-01-22', undefined],
    ['We met on Monday', undefined],
  ])('reads %j', (text, expectedDate) => {
    expect(suggestDueDate({ text, createdAt }, '2027-01-08')).toBe(expectedDate);
  });

  it('suggests no day that has passed', () => {
    expect(suggestDueDate({ text: 'by Monday', createdAt }, '2027-01-12')).toBeUndefined();
  });
});

describe('suggestAssigneeId', () => {
  it.each([
    ['task', ['partner', 'mentioned'], 'author', 'mentioned'],
    ['task', [], 'author', undefined],
    ['assignment', [], 'author', 'author'],
    ['assignment', [], 'viewer', 'peer'],
  ] as const)('for a %s with mentions %j by %s is %s', (kind, targetIds, authorId, expectedId) => {
    const mentions = targetIds.map((targetId) => ({ targetId, start: 0, end: 0 }));

    expect(suggestAssigneeId(kind, { mentions, authorId }, 'peer', COLLEAGUE_IDS)).toBe(expectedId);
  });
});
