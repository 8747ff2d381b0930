import { expect, it } from 'vitest';

import { getMessagePermissions } from '../message-permissions';
import { createMessage, MEMBER_ID } from './fixtures';

const OWN_MESSAGE = createMessage(1, { authorId: MEMBER_ID, createdAt: '2027-01-08T09:00:00.000Z' });
const SAME_DAY = new Date('2027-01-08T10:00:00.000Z');

it.each([
  ['2027-01-09T09:00:00.000Z', true],
  ['2027-01-09T09:00:00.001Z', false],
])('at %s allows the author to edit and delete: %s', (time, expected) => {
  const permissions = getMessagePermissions(OWN_MESSAGE, MEMBER_ID, new Date(time));

  expect(permissions).toMatchObject({ canEdit: expected, canDelete: expected });
});

it('lets nobody change another author’s message', () => {
  expect(getMessagePermissions(createMessage(1), MEMBER_ID, SAME_DAY)).toMatchObject({
    canEdit: false,
    canDelete: false,
  });
});

it('offers Delete but not Edit for a voice message', () => {
  const permissions = getMessagePermissions({ ...OWN_MESSAGE, voiceDurationSec: 10 }, MEMBER_ID, SAME_DAY);

  expect(permissions).toMatchObject({ canEdit: false, canDelete: true });
});
