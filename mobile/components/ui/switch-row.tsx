import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useColors } from '@/hooks/use-colors';

import { Row, type RowProps } from './row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled'> {
  isOn: boolean;
  /** While a returned promise is pending, the switch already shows the new value. */
  onChange: (isOn: boolean) => unknown;
  accessibilityLabel?: string;
}

export function SwitchRow({ isOn, onChange, accessibilityLabel, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const { runAction, isPending } = useAsyncAction(() => onChange(!isOn));
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={accessibilityLabel ?? rowProps.title}
          value={isPending ? !isOn : isOn}
          onValueChange={runAction}
          disabled={rowProps.isDisabled}
          trackColor={{ true: colors['primary-fill'], false: colors.border }}
          thumbColor={colors['on-fill']}
        />
      }
    />
  );
}
