import type { ApprovalStep } from '@paraph/api-schema';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text, type TextColor } from '@/components/ui/text';

const MARKERS: Record<ApprovalStep['status'], { className: string; color: TextColor; icon?: IconName }> = {
  queued: { className: 'bg-control', color: 'muted' },
  pending: { className: 'bg-primary-fill', color: 'on-fill' },
  skipped: { className: 'bg-control', color: 'muted', icon: 'remove' },
  approved: { className: 'bg-success-tint', color: 'success', icon: 'check' },
  returned: { className: 'bg-warning-tint', color: 'warning', icon: 'undo' },
  rejected: { className: 'bg-danger-tint', color: 'danger', icon: 'close' },
};

/** The `separatorInset` of rows that start with a `StepMarker`. */
export const STEP_ROW_INSET = 60;

/** Has the size of a `StepMarker`, so that the row that adds a step aligns with the steps above it. */
export function AddStepMarker(): ReactNode {
  return (
    <View className="h-8 w-8 items-center justify-center rounded-full bg-primary-tint">
      <Icon name="add" size={20} color="primary" />
    </View>
  );
}

export function StepMarker({ order, status }: Pick<ApprovalStep, 'order' | 'status'>): ReactNode {
  const { className, color, icon } = MARKERS[status];
  return (
    <View className={clsx('h-8 w-8 items-center justify-center rounded-full', className)}>
      {icon ? (
        <Icon name={icon} size={18} color={color} />
      ) : (
        <Text variant="caption" weight="bold" color={color} allowFontScaling={false}>
          {order}
        </Text>
      )}
    </View>
  );
}
