import type { CalendarEvent } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { openLink } from '@/components/ui/open-link';

type JoinButtonProps = { event: CalendarEvent } & Pick<ButtonProps, 'variant' | 'icon' | 'isCompact' | 'className'>;

/** Renders nothing for an event without a join link. */
export function JoinButton({ event: { joinUrl, title }, ...buttonProps }: JoinButtonProps): ReactNode {
  if (!joinUrl) return null;
  return (
    <Button label="Join" accessibilityLabel={`Join ${title}`} onPress={() => openLink(joinUrl)} {...buttonProps} />
  );
}
