import type { Message } from '@paraph/api-schema';

export type MenuPage = 'actions' | 'emojis' | 'reactions' | 'readers' | 'deletion';

export interface MessageMenuProps {
  message: Message;
  isThread: boolean;
  onEdit: (message: Message) => void;
  onClose: () => void;
}
