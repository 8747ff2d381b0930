import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';

import { BottomBar } from './bottom-bar';
import { Icon, type IconName } from './icon';

/** The space that a list leaves under its last item for the button. */
export const FLOATING_BUTTON_CLEARANCE = 56;

interface FloatingButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BottomBar className="absolute bottom-0 right-4" style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        className="h-14 w-14 items-center justify-center rounded-full bg-primary-fill active:opacity-70"
      >
        <Icon name={icon} size={28} color="on-fill" />
      </Pressable>
    </BottomBar>
  );
}
