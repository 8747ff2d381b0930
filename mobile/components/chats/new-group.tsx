import type { Member } from '@paraph/api-schema';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useApiMutation } from '@/hooks/use-api';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useCurrentMember } from '@/hooks/use-workspace';
import { suggestGroupTitle } from '@/lib/chats/conversation-title';
import { formatCount } from '@/lib/format/text';

import { ContactPicker } from './contact-picker';
import { GroupTitleForm } from './group-title-form';

export function NewGroup({ searchText }: { searchText: string }): ReactNode {
  const currentMember = useCurrentMember();
  const createGroup = useApiMutation('createGroup');
  const idempotencyKey = useIdempotencyKey();
  const [selection, setSelection] = useState<Member[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function createAndOpenGroup({ title }: { title: string }): Promise<void> {
    const group = await createGroup({ title, memberIds: selection.map(({ id }) => id), idempotencyKey });
    router.replace(`/chats/${group.id}`);
  }

  return (
    <>
      <ContactPicker searchText={searchText} selection={selection} onChange={setSelection}>
        <Button label="Next" isDisabled={selection.length === 0} onPress={() => setIsSheetOpen(true)} />
      </ContactPicker>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="New group"
        description={`You and ${formatCount(selection.length, 'other person', 'other people')}`}
      >
        {selection.some(({ role }) => role === 'partner') && (
          <Notice tone="warning" message="A partner from outside your company will see this group’s messages." />
        )}
        <GroupTitleForm
          defaultTitle={suggestGroupTitle([currentMember, ...selection].map(({ displayName }) => displayName))}
          submitLabel="Create group"
          onSubmit={createAndOpenGroup}
        />
      </Sheet>
    </>
  );
}
