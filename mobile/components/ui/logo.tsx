import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

export function Logo(): ReactNode {
  const colors = useColors();
  return (
    <Svg width={64} height={64} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={colors['primary-fill']} />
      <Path
        d="M21 50 29 17c14-5 21 3 16 11-4 6-14 8-29 8m13 11c5-5 6-4 7-1s5 1 13-2"
        fill="none"
        stroke={colors['on-fill']}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
