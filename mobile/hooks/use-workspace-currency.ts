import { type CurrencyCode, getCountryCurrency } from '@paraph/api-schema';

import { useCurrentWorkspace } from './use-workspace';

export function useWorkspaceCurrency(): CurrencyCode {
  return getCountryCurrency(useCurrentWorkspace().country);
}
