import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AccessGuard } from '@/components/navigation/access-guard';
import { ProcessCorrection } from '@/components/processes/process-correction';
import { ProcessStart } from '@/components/processes/process-start';
import { ProcessTypePicker } from '@/components/processes/process-type-picker';
import { processParamsSchema } from '@/lib/processes/process-params';

export default function NewProcessScreen(): ReactNode {
  const params = processParamsSchema.parse(useLocalSearchParams());

  function renderScreen(): ReactNode {
    if (params.documentId) return <ProcessCorrection documentId={params.documentId} />;
    if (params.type) return <ProcessStart type={params.type} params={params} />;
    return <ProcessTypePicker />;
  }

  return <AccessGuard accessLevel="staff">{renderScreen()}</AccessGuard>;
}
