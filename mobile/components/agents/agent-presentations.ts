import type { AgentKind } from '@paraph/api-schema';

import type { IconName } from '@/components/ui/icon';

export const AGENT_PRESENTATIONS: Record<AgentKind, { icon: IconName; description: string }> = {
  legal: { icon: 'gavel', description: 'Checks contracts against policies' },
  hr: { icon: 'beach-access', description: 'Prepares leave requests' },
  finance: { icon: 'receipt-long', description: 'Reads and checks invoices' },
  records: { icon: 'inventory-2', description: 'Finds an owner for incoming files' },
};
