import type { ReactNode } from 'react';

import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { Row, type RowProps } from './row';

interface CheckRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'subtitleLineCount' | 'icon' | 'leading' | 'isDisabled'
> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => unknown;
}

export function CheckRow({ isChecked, onPress, ...rowProps }: CheckRowProps): ReactNode {
  function handlePress(): unknown {
    playSelectionHaptic();
    return onPress();
  }

  return (
    <Row
      {...rowProps}
      aria-checked={isChecked}
      onPress={handlePress}
      trailing={
        <Icon
          name={isChecked ? 'check-circle' : 'radio-button-unchecked'}
          size={24}
          color={isChecked ? 'primary' : 'muted'}
        />
      }
    />
  );
}
