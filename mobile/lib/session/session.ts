import { type Account, type ApiClient, ApiError, type Membership } from '@paraph/api-schema';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStore } from '@/device/file-store';
import type { TokenStorage } from '@/device/token-storage';
import { ignoreError } from '@/lib/errors';
import type { KeyValueStore } from '@/lib/storage/key-value-store';
import type { Scopes } from '@/lib/storage/scopes';

/** A screen to open, from an e-mail or a notification. */
export interface AppLink {
  workspaceId: string;
  path: string;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; hasExpired: boolean }
  | {
      status: 'signedIn';
      token: string;
      account: Account;
      workspaceId: string | null;
      /** Set when the membership of the open workspace has ended, until another workspace is opened. */
      endedWorkspaceName?: string;
    };

export interface SessionDependencies {
  createApi(token: string): Pick<ApiClient, 'getAccount' | 'signOut' | 'deleteAccount'>;
  fileStore: Pick<FileStore, 'deleteCachedFiles'>;
  scopes: Scopes;
  storage: KeyValueStore;
  tokenStorage: TokenStorage;
}

interface StoredSelection {
  userId: string;
  workspaceId: string | null;
}

/** A membership for which this phone may hold data. */
interface StoredScope {
  scopeId: string;
  workspaceId: string;
}

const SELECTION_KEY = 'selection';

export function getCurrentMembership(state: SessionState): Membership | undefined {
  return state.status === 'signedIn' ? findMembership(state.account, state.workspaceId) : undefined;
}

/** Tracks who is signed in and which workspace is open, and erases local data when either ends. */
export class Session {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({ status: 'restoring' }));
  /** Holds a link until its workspace is open, which can be after a sign-in. */
  readonly pendingLinkStore: StoreApi<AppLink | null> = createStore<AppLink | null>(() => null);
  private readonly dependencies: SessionDependencies;
  private latestRefreshId = 0;

  constructor(dependencies: SessionDependencies) {
    this.dependencies = dependencies;
  }

  /** Opens the stored session without a request, so that a cold start works offline. */
  async restoreSession(): Promise<void> {
    const { storage, tokenStorage } = this.dependencies;
    try {
      const [token, selection] = await Promise.all([
        tokenStorage.getToken(),
        storage.readValue<StoredSelection>(SELECTION_KEY),
      ]);
      const account = selection && (await storage.readValue<Account>(getAccountKey(selection.userId)));
      if (!token) this.setState({ status: 'signedOut', hasExpired: false });
      else if (account) this.setState({ status: 'signedIn', token, account, workspaceId: selection.workspaceId });
      // The iOS keychain keeps the token when the app is reinstalled.
      else await this.signIn(token);
    } catch {
      this.setState({ status: 'signedOut', hasExpired: false });
    }
  }

  async signIn(token: string): Promise<void> {
    const account = await this.dependencies.createApi(token).getAccount({});
    await this.dependencies.tokenStorage.setToken(token);
    const hasOneChoice = account.memberships.length + account.invitations.length === 1;
    await this.applyAccount(token, account, hasOneChoice ? account.memberships[0]?.workspace.id : null);
  }

  /** Reloads the memberships, then opens `workspaceId` or else stays in the current workspace. */
  async refreshAccount(workspaceId?: string): Promise<void> {
    const initialState = this.store.getState();
    if (initialState.status !== 'signedIn') return;
    const refreshId = ++this.latestRefreshId;
    const account = await this.fetchAccount(initialState.token);

    const state = this.store.getState();
    const isSuperseded = refreshId !== this.latestRefreshId && !workspaceId;
    if (isSuperseded || state.status !== 'signedIn' || state.token !== initialState.token) return;
    if (account) await this.applyAccount(state.token, account, workspaceId ?? state.workspaceId);
    else await this.expireSession(state.account);
  }

  /** For callers with nowhere to show a failure. The next connection refreshes again. */
  refreshAccountInBackground(): void {
    this.refreshAccount().catch(ignoreError);
  }

  async selectWorkspace(workspaceId: string): Promise<void> {
    const state = this.store.getState();
    if (state.status === 'signedIn') await this.applyAccount(state.token, state.account, workspaceId);
  }

  async signOut(): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'signedIn') return;
    // Offline the server cannot revoke the token, but the phone no longer has it.
    this.dependencies.createApi(state.token).signOut({}).catch(ignoreError);
    await this.eraseUserData(state.account.userId);
  }

  /** `email` is the user's confirmation. Nothing is erased when the server rejects the request. */
  async deleteAccount(email: string): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'signedIn') return;
    await this.dependencies.createApi(state.token).deleteAccount({ email });
    await this.eraseUserData(state.account.userId);
  }

  private async eraseUserData(userId: string): Promise<void> {
    const { fileStore, scopes, storage, tokenStorage } = this.dependencies;
    await tokenStorage.deleteToken();
    this.setState({ status: 'signedOut', hasExpired: false });
    await Promise.all((await this.readStoredScopes(userId)).map(({ scopeId }) => scopes.eraseScope(scopeId)));
    await Promise.all(
      [getAccountKey(userId), getScopesKey(userId), SELECTION_KEY].map((key) => storage.deleteValue(key)),
    );
    await fileStore.deleteCachedFiles();
  }

  /** Keeps the outbox, the drafts and their files until the same user signs in again. */
  private async expireSession(account: Account): Promise<void> {
    this.setState({ status: 'signedOut', hasExpired: true });
    await this.dependencies.tokenStorage.deleteToken();
    await Promise.all(getScopes(account).map(({ scopeId }) => this.dependencies.scopes.eraseCache(scopeId)));
    await this.dependencies.fileStore.deleteCachedFiles();
  }

  /** Returns null when `token` is no longer valid. */
  private async fetchAccount(token: string): Promise<Account | null> {
    try {
      return await this.dependencies.createApi(token).getAccount({});
    } catch (error) {
      if (error instanceof ApiError && error.code === 'unauthenticated') return null;
      throw error;
    }
  }

  private async applyAccount(token: string, account: Account, requestedWorkspaceId?: string | null): Promise<void> {
    const { storage } = this.dependencies;
    const workspaceId = findMembership(account, requestedWorkspaceId)?.workspace.id ?? null;
    const endedWorkspaceName = workspaceId ? undefined : findEndedWorkspaceName(this.store.getState(), account);
    this.setState({ status: 'signedIn', token, account, workspaceId, endedWorkspaceName });

    await this.eraseEndedScopes(account);
    await storage.writeValue(getAccountKey(account.userId), account);
    await storage.writeValue(SELECTION_KEY, { userId: account.userId, workspaceId } satisfies StoredSelection);
  }

  /** A sign-on session lists one workspace, so the user's others have not ended and keep their outbox. */
  private async eraseEndedScopes(account: Account): Promise<void> {
    const { fileStore, scopes, storage } = this.dependencies;
    const { userId, signOnWorkspaceId } = account;
    const previousScopes = await this.readStoredScopes(userId);
    const unlistedScopes = previousScopes.filter(
      ({ workspaceId }) => signOnWorkspaceId && workspaceId !== signOnWorkspaceId,
    );
    const retainedScopes = [...getScopes(account), ...unlistedScopes];
    const endedScopes = previousScopes.filter(
      ({ scopeId }) => !retainedScopes.some((scope) => scope.scopeId === scopeId),
    );
    await Promise.all(endedScopes.map(({ scopeId }) => scopes.eraseScope(scopeId)));
    if (endedScopes.length > 0) await fileStore.deleteCachedFiles();
    await storage.writeValue(getScopesKey(userId), retainedScopes);
  }

  private async readStoredScopes(userId: string): Promise<StoredScope[]> {
    return (await this.dependencies.storage.readValue<StoredScope[]>(getScopesKey(userId))) ?? [];
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true);
  }
}

export function findMembership(account: Account, workspaceId?: string | null): Membership | undefined {
  return account.memberships.find(({ workspace }) => workspace.id === workspaceId);
}

function findEndedWorkspaceName(previousState: SessionState, account: Account): string | undefined {
  if (previousState.status !== 'signedIn') return undefined;
  const workspace = getCurrentMembership(previousState)?.workspace;
  return workspace && !findMembership(account, workspace.id) ? workspace.name : previousState.endedWorkspaceName;
}

function getAccountKey(userId: string): string {
  return `account:${userId}`;
}

function getScopesKey(userId: string): string {
  return `scopes:${userId}`;
}

function getScopes(account: Account): StoredScope[] {
  return account.memberships.map(({ member, workspace }) => ({ scopeId: member.id, workspaceId: workspace.id }));
}
