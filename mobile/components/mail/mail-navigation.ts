import { router } from 'expo-router';

export function openMailboxForm(): void {
  router.push('/settings/mailbox/connect');
}
