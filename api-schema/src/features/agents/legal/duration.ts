import { z } from 'zod';

export const MAX_DURATION_COUNT = 9999;
const COUNT_MESSAGE = 'Enter a whole number up to 9,999.';

export const durationSchema = z.object({
  count: z.int(COUNT_MESSAGE).min(0, COUNT_MESSAGE).max(MAX_DURATION_COUNT, COUNT_MESSAGE),
  unit: z.enum(['day', 'working_day', 'week', 'month', 'year'], 'Choose a unit.'),
});
export type Duration = z.infer<typeof durationSchema>;

/** "1 month", "10 working days" */
export function formatPeriod({ count, unit }: Duration): string {
  return `${count} ${unit.replace('_', ' ')}${count === 1 ? '' : 's'}`;
}
