import type { Role } from '@paraph/api-schema';
import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { createGroup } from '@paraph/dev/chat-actors';
import { fireEvent, screen } from '@testing-library/react-native';

import { server } from './server';

/** A group of two, "Supply deal". */
export async function createChat(colleagueRole: Role = 'employee') {
  const user = await createWorkspace(server);
  const colleague = await addMember(server, user, { displayName: 'Mira Kovač', role: colleagueRole });
  const group = await createGroup(user, [colleague]);
  return { user, colleague, group, chatPath: `/chats/${group.id}` };
}

export async function openMessageMenu(text: string) {
  fireEvent(await screen.findByText(text), 'longPress');
}
