import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConnectionHint } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useMessageActions } from '@/hooks/use-message-actions';
import { MORE_REACTIONS, QUICK_REACTIONS } from '@/lib/chat/reactions';

import { ReactionList, ReaderList } from './member-lists';
import type { MenuPage, MessageMenuProps } from './menu-props';
import { MessageActions } from './message-actions';
import { ReactionPicker } from './reaction-picker';
import { WorkflowActions } from './workflow-actions';

/** The content of the long-press sheet. Its pages replace each other within the one sheet. */
export function MessageMenu(props: MessageMenuProps): ReactNode {
  const { message, onClose } = props;
  const { deleteMessage } = useMessageActions(message);
  const [page, setPage] = useState<MenuPage>('actions');

  switch (page) {
    case 'actions':
      return (
        <>
          <ReactionPicker
            message={message}
            emojis={QUICK_REACTIONS}
            onPicked={onClose}
            onShowMore={() => setPage('emojis')}
          />
          <WorkflowActions {...props} />
          <MessageActions {...props} onOpenPage={setPage} />
          <ConnectionHint />
        </>
      );
    case 'emojis':
      return (
        <Page title="Add a reaction" closeLabel="Cancel" onClose={onClose}>
          <ReactionPicker message={message} emojis={[...QUICK_REACTIONS, ...MORE_REACTIONS]} onPicked={onClose} />
        </Page>
      );
    case 'reactions':
      return (
        <Page title="Who reacted" closeLabel="Done" onClose={onClose}>
          <ReactionList message={message} />
        </Page>
      );
    case 'readers':
      return (
        <Page title="Read by" closeLabel="Done" onClose={onClose}>
          <ReaderList message={message} />
        </Page>
      );
    case 'deletion':
      return (
        <Page title="Delete this message?" closeLabel="Cancel" onClose={onClose}>
          <Text color="muted">It is removed for everyone in this chat. This can’t be undone.</Text>
          <Button label="Delete message" variant="danger" onPress={() => deleteMessage().then(onClose)} />
        </Page>
      );
  }
}

interface PageProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

function Page({ title, closeLabel, onClose, children }: PageProps): ReactNode {
  return (
    <>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
      <Button label={closeLabel} variant="secondary" onPress={onClose} />
    </>
  );
}
