import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useHasAccess } from '@/hooks/use-workspace';

/** Renders nothing unless the user is an admin. */
export function InviteButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  if (!useHasAccess('admin')) return null;
  return (
    <Button label="Invite people" variant={variant} isCompact onPress={() => router.push('/settings/members/invite')} />
  );
}
