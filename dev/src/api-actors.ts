import {
  type ApiClient,
  type ApiConnection,
  type Attachment,
  attachmentEndpoints,
  attachmentSchema,
  buildHttpRequest,
  type CountryCode,
  createApiClient,
  type Endpoint,
  type Member,
  parseErrorResponse,
  type Role,
} from '@paraph/api-schema';

/** A running server whose outgoing e-mail can be read. */
export interface ServerHandle {
  baseUrl: string;
  getSignInCode(email: string): string;
}

/** A signed-in user who acts through the public API, in tests and in the demo seed. */
export interface UserActor {
  email: string;
  connection: ApiConnection;
  api: ApiClient;
}

export type MemberActor = UserActor & Member;

export interface MemberOptions {
  email?: string;
  displayName?: string;
  role?: Role;
}

export interface WorkspaceOptions extends Omit<MemberOptions, 'role'> {
  name?: string;
  country?: CountryCode;
}

export function generateEmail(): string {
  return `user-${crypto.randomUUID().slice(0, 8)}@paraph.example`;
}

export async function signInUser(
  server: ServerHandle,
  email = generateEmail(),
  deviceName?: string,
): Promise<UserActor> {
  const anonymousApi = createApiClient({ baseUrl: server.baseUrl });
  await anonymousApi.requestSignInCode({ email });
  const { token } = await anonymousApi.verifySignInCode({ email, code: server.getSignInCode(email), deviceName });
  const connection = { baseUrl: server.baseUrl, token };
  return { email, connection, api: createApiClient(connection) };
}

/** Creates a workspace and returns its admin. */
export async function createWorkspace(server: ServerHandle, options: WorkspaceOptions = {}): Promise<MemberActor> {
  const { email, displayName = 'Ada Admin', name = 'Fjord Trading', country = 'NO' } = options;
  const user = await signInUser(server, email);
  const workspace = await user.api.createWorkspace({ name, country, displayName });
  return enterWorkspace(user, workspace.id);
}

/** Invites a person to the workspace of `admin`, and leaves the invitation open. */
export async function inviteMember(admin: MemberActor, options: MemberOptions = {}): Promise<Member> {
  const { email = generateEmail(), role = 'employee' } = options;
  const { members } = await admin.api.inviteMembers({ emails: [email], role });
  if (!members[0]) throw new Error(`email ${email} is already in workspace ${admin.workspaceId}`);
  return members[0];
}

/** Invites a person to the workspace of `admin`, signs them in and accepts the invitation. */
export async function addMember(
  server: ServerHandle,
  admin: MemberActor,
  options: MemberOptions = {},
): Promise<MemberActor> {
  const invitee = await inviteMember(admin, options);
  const user = await signInUser(server, invitee.email);
  await user.api.acceptInvitation({ memberId: invitee.id, displayName: options.displayName ?? invitee.displayName });
  return enterWorkspace(user, admin.workspaceId);
}

export async function enterWorkspace(user: UserActor, workspaceId: string): Promise<MemberActor> {
  const { memberships } = await user.api.getAccount({});
  const membership = memberships.find(({ workspace }) => workspace.id === workspaceId);
  if (!membership) throw new Error(`email ${user.email} has no membership in workspace ${workspaceId}`);
  const connection = { ...user.connection, workspaceId };
  return { ...membership.member, connection, api: createApiClient(connection) };
}

/** Calls an endpoint that does not respond with JSON, such as a download. */
export function fetchEndpoint(
  actor: UserActor,
  endpoint: Endpoint,
  input: object,
  headers: Record<string, string> = {},
): Promise<Response> {
  const { url, ...options } = buildHttpRequest(actor.connection, endpoint, input);
  return fetch(url, { ...options, headers: { ...options.headers, ...headers } });
}

export async function uploadFile(actor: MemberActor, fileName: string, content: Uint8Array): Promise<Attachment> {
  const { url, ...options } = buildHttpRequest(actor.connection, attachmentEndpoints.uploadAttachment);
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(content)]), fileName);
  const response = await fetch(url, { ...options, body });
  if (!response.ok) throw parseErrorResponse(response.status, await response.text());
  return attachmentSchema.parse(await response.json());
}
