import { router } from 'expo-router';

import { useApiMutation } from './use-api';

/** Returns a function that shows the direct chat with a member, and creates it if there is none. */
export function useOpenDirectChat(navigationMethod: 'push' | 'replace' = 'push'): (memberId: string) => Promise<void> {
  const openDirectConversation = useApiMutation('openDirectConversation');
  return async (memberId) => {
    const conversation = await openDirectConversation({ memberId });
    router[navigationMethod](`/chats/${conversation.id}`);
  };
}
