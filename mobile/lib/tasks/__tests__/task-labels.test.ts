import { expect, it } from 'vitest';

import { getDueSectionTitle } from '../task-labels';

it.each([
  ['2027-03-11', 'Overdue'],
  ['2027-03-12', 'Today'],
  ['2027-03-13', 'Tomorrow'],
  ['2027-03-14', 'Later'],
  [null, 'Later'],
])('lists the due date %s under %s on 12 March', (dueDate, expectedTitle) => {
  expect(getDueSectionTitle(dueDate, '2027-03-12')).toBe(expectedTitle);
});
