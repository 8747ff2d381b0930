import { createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { getMailAccount } from '@paraph/dev/mail/mail-account';
import { type MailDraft, startMailProvider } from '@paraph/dev/mail/mail-provider';
import { startTestServer, type TestServerOptions } from '@paraph/dev/testing/test-server';
import { afterAll } from 'vitest';

/** A test server and the fake mail provider. Submitted replies arrive in `server.mailbox`. */
export async function startMailTestServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const provider = await startMailProvider(server.network, (email) => server.mailbox.addEmail(email));
  afterAll(() => provider.close());

  /** Creates a member whose inbox holds `drafts`, connected and synced. `mailItemId` is the newest mail. */
  async function createMailOwner(...drafts: MailDraft[]) {
    const owner = await createWorkspace(server);
    await provider.addAccount(
      owner.email,
      drafts.map((draft) => ({ from: 'Jonas Brandt <jonas@brandt.example>', text: 'Hello', ...draft })),
    );
    await owner.api.connectMailbox(getMailAccount(owner.email));
    await server.runJobs();
    const { items } = await owner.api.listMailItems({});
    return { owner, imapAccount: provider.control.account(owner.email), mailItemId: items[0]?.id ?? '' };
  }

  return { server, provider, createMailOwner };
}

export async function listSubjects(owner: MemberActor, input: Parameters<MemberActor['api']['listMailItems']>[0] = {}) {
  const { items } = await owner.api.listMailItems(input);
  return items.map(({ subject }) => subject);
}
