import { hasAccess, type Member } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { PickerSheet } from '@/components/ui/picker-sheet';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiMutation } from '@/hooks/use-api';
import { useMember } from '@/hooks/use-members';
import { ROLE_LABELS } from '@/lib/members/member-directory';

import { ROLE_OPTIONS, useMemberOptions } from './member-options';

const STAFF_ROLE_OPTIONS = ROLE_OPTIONS.filter(({ value }) => hasAccess(value, 'staff'));
const NO_MANAGER_OPTION = { value: '', label: 'No manager' };

/** The member's role and manager. A choice is saved at once. */
export function MemberPosition({ member }: { member: Member }): ReactNode {
  const updateMember = useApiMutation('updateMember');
  const manager = useMember(member.managerId);
  const managerOptions = useMemberOptions(
    ({ id, role, status }) => id !== member.id && status !== 'removed' && hasAccess(role, 'manager'),
  );
  const [openPicker, setOpenPicker] = useState<'role' | 'manager'>();
  const closePicker = (): void => setOpenPicker(undefined);

  if (member.role === 'partner') {
    return (
      <RowGroup footnote="A partner sees only the chats they are added to and the documents they are asked to sign.">
        <Row title="Role" value={ROLE_LABELS.partner} />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup footnote="Managers see the documents of everyone who reports to them.">
        <Row title="Role" value={ROLE_LABELS[member.role]} onPress={() => setOpenPicker('role')} />
        <Row title="Manager" value={manager?.displayName ?? 'None'} onPress={() => setOpenPicker('manager')} />
      </RowGroup>
      <PickerSheet
        title="Role"
        options={STAFF_ROLE_OPTIONS}
        value={member.role}
        onChange={(role) => updateMember({ memberId: member.id, role })}
        isOpen={openPicker === 'role'}
        onClose={closePicker}
      />
      <PickerSheet
        title="Manager"
        options={[...managerOptions, NO_MANAGER_OPTION]}
        value={member.managerId ?? NO_MANAGER_OPTION.value}
        onChange={(managerId) => updateMember({ memberId: member.id, managerId: managerId || null })}
        isOpen={openPicker === 'manager'}
        onClose={closePicker}
      />
    </>
  );
}
