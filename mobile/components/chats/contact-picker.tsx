import type { Member } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/ui/avatar';
import { CheckRow } from '@/components/ui/check-row';
import { ScreenFooter } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { describeContact } from '@/lib/chats/contacts';
import { getFirstName } from '@/lib/format/text';

import { ContactList } from './contact-list';

interface ContactPickerProps {
  searchText: string;
  excludedIds?: string[];
  selection: Member[];
  onChange: (selection: Member[]) => void;
  /** The action on the selection, shown in the footer. */
  children: ReactNode;
}

export function ContactPicker({ selection, onChange, children, ...listProps }: ContactPickerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const selectedNames = selection.map(({ displayName }) => getFirstName(displayName)).join(', ');

  function renderContact(member: Member): ReactNode {
    const isSelected = selection.some(({ id }) => id === member.id);
    return (
      <CheckRow
        role="checkbox"
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={describeContact(member)}
        subtitleLineCount={1}
        isChecked={isSelected}
        onPress={() => onChange(isSelected ? selection.filter(({ id }) => id !== member.id) : [...selection, member])}
      />
    );
  }

  return (
    <>
      <ContactList {...listProps} renderContact={renderContact} />
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          <Text aria-live="polite" variant="secondary" color="muted" numberOfLines={2} className="text-center">
            {selection.length > 0 ? `${selection.length} selected: ${selectedNames}` : 'Choose at least one person'}
          </Text>
          {children}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
