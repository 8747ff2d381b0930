import { expect, it } from 'vitest';

import { describeLongestWait } from '../inbox-labels';

it.each([
  [undefined, 'Nothing to approve'],
  ['2027-01-08T00:30', 'New today'],
  ['2027-01-07T23:30', 'Oldest has waited 1 day'],
  ['2027-01-02T09:00', 'Oldest has waited 6 days'],
])('describes pendingSince %s as "%s"', (pendingSince, expectedText) => {
  expect(describeLongestWait(pendingSince, Date.parse('2027-01-08T09:41'))).toBe(expectedText);
});
