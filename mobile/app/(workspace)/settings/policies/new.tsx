import type { ReactNode } from 'react';

import { AccessGuard } from '@/components/navigation/access-guard';
import { PolicyForm } from '@/components/policies/policy-form';

export default function NewPolicyScreen(): ReactNode {
  return (
    <AccessGuard accessLevel="admin">
      <PolicyForm />
    </AccessGuard>
  );
}
