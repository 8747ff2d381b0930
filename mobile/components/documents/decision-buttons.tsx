import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConnectionHint } from '@/components/ui/notice';
import { useIsOnline } from '@/stores/connection-store';

export interface DecisionHandlers {
  onApprove: () => Promise<void>;
  onReturn: () => void;
}

export function DecisionButtons({
  onApprove,
  onReturn,
  isCompact,
}: DecisionHandlers & { isCompact?: boolean }): ReactNode {
  const buttonProps = { isCompact, isDisabled: !useIsOnline(), className: 'flex-1' };
  return (
    <>
      <View className="flex-row gap-2">
        <Button label="Return" variant="secondary" onPress={onReturn} {...buttonProps} />
        <Button label="Approve" onPress={onApprove} {...buttonProps} />
      </View>
      <ConnectionHint />
    </>
  );
}
