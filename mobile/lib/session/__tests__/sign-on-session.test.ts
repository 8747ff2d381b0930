import type { Account, Membership } from '@paraph/api-schema';
import { expect, it } from 'vitest';

import { AndroidStorage } from '@/lib/chat/__tests__/android-storage';
import { createKeyValueStore } from '@/lib/storage/key-value-store';
import { createScopes } from '@/lib/storage/scopes';

import { Session } from '../session';

function createAccount(workspaceIds: string[], signOnWorkspaceId: string | null): Account {
  const memberships = workspaceIds.map((id) => ({ workspace: { id }, member: { id: `member-${id}` } }) as Membership);
  return { userId: 'ada', email: '', memberships, invitations: [], canCreateWorkspace: false, signOnWorkspaceId };
}

/** Signs in to the workspaces `a` and `b`, and then again as `nextAccount`. */
async function signInTwice(nextAccount: Account) {
  const deviceStorage = new AndroidStorage();
  const erasedScopeIds: string[] = [];
  const session = new Session({
    createApi: (token) => ({
      getAccount: async () => (token === 'first' ? createAccount(['a', 'b'], null) : nextAccount),
      signOut: async () => ({}),
      deleteAccount: async () => ({}),
    }),
    fileStore: { deleteCachedFiles: async () => {} },
    scopes: createScopes(deviceStorage, { deleteScope: async (scopeId) => void erasedScopeIds.push(scopeId) }),
    storage: createKeyValueStore(deviceStorage, 'session'),
    tokenStorage: { getToken: async () => null, setToken: async () => {}, deleteToken: async () => {} },
  });
  await session.signIn('first');
  await session.signIn('second');
  return { session, erasedScopeIds };
}

it('erases the data of a membership that has ended', async () => {
  const { erasedScopeIds } = await signInTwice(createAccount(['a'], null));

  expect(erasedScopeIds).toEqual(['member-b']);
});

it('keeps the data of a workspace that a sign-on session cannot list', async () => {
  const { erasedScopeIds } = await signInTwice(createAccount(['a'], 'a'));

  expect(erasedScopeIds).toEqual([]);
});

it('erases that data too on sign-out', async () => {
  const { session, erasedScopeIds } = await signInTwice(createAccount(['a'], 'a'));

  await session.signOut();

  expect(erasedScopeIds).toEqual(['member-a', 'member-b']);
});
