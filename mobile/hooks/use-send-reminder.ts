import { showToast } from '@/stores/toast-store';

import { useApiMutation } from './use-api';

export function useSendReminder(): (itemId: string) => Promise<void> {
  const sendReminder = useApiMutation('sendReminder');
  return async (itemId) => {
    const { recipientNames } = await sendReminder({ itemId });
    showToast(`Reminder sent to ${recipientNames.join(', ')}`);
  };
}
