import { MAX_GROUP_TITLE_LENGTH } from '@paraph/api-schema';

import { getFirstName } from '@/lib/format/text';

const MAX_SUGGESTED_NAMES = 3;

/** "Ada, Ben, Cleo +2" */
export function suggestGroupTitle(displayNames: string[]): string {
  const listedNames = displayNames.slice(0, MAX_SUGGESTED_NAMES).map(getFirstName).join(', ');
  const remainingCount = displayNames.length - MAX_SUGGESTED_NAMES;
  return (remainingCount > 0 ? `${listedNames} +${remainingCount}` : listedNames).slice(0, MAX_GROUP_TITLE_LENGTH);
}
