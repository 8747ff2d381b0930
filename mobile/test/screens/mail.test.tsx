import { createWorkspace } from '@paraph/dev/api-actors';
import { DEMO_PEOPLE } from '@paraph/dev/demo/people';
import { connectMailbox } from '@paraph/dev/mail-actors';
import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

/** A new member who has connected one of the fake provider's demo inboxes. */
async function createMailOwner() {
  const owner = await createWorkspace(server);
  const mailItems = await connectMailbox(owner, DEMO_PEOPLE.omar.email);
  const getMailPath = (subject: string) => `/mail/${mailItems.find((mail) => mail.subject?.includes(subject))?.id}`;
  return { owner, getMailPath };
}

describe('mailbox settings', () => {
  it('shows a rejected password beside its field', async () => {
    await renderApp(await createWorkspace(server), '/mail');
    await pressControl('Connect a mailbox');
    await fillField('E-mail address', DEMO_PEOPLE.omar.email);
    await fillField('Password', 'incorrect');

    await pressControl('Connect');

    expect(await screen.findByText('imap.kestrel.example refused the user name or password.')).toBeOnTheScreen();
  });

  it('disconnects after a confirmation', async () => {
    const { owner } = await createMailOwner();
    await renderApp(owner, '/settings/mailbox');

    await pressControl('Disconnect');
    await pressControl('Disconnect mailbox');

    expect(await screen.findByText('No mailbox connected')).toBeOnTheScreen();
  });
});

describe('the mail list', () => {
  it('shows the sender of an unread mail in bold', async () => {
    const { owner } = await createMailOwner();

    await renderApp(owner, '/mail');

    expect(await screen.findByText('Marijke Visser')).toHaveStyle({ fontWeight: '700' });
  });
});

describe('the mail reader', () => {
  it('shows the address of a link before opening it', async () => {
    const { owner, getMailPath } = await createMailOwner();
    await renderApp(owner, getMailPath('Your order'));

    await pressControl('Track this order', 'link');

    expect(await screen.findByText('https://shop.dekker-parts.example/orders/58213')).toBeOnTheScreen();
  });

  it('reads a table row as one element', async () => {
    const { owner, getMailPath } = await createMailOwner();

    await renderApp(owner, getMailPath('Your order'));

    const name = 'Row 3 of 5. Item: Belt drive, Quantity: 120, Amount: €5,040.00';
    expect(await screen.findByRole('row', { name })).toHaveProp('accessible', true);
  });

  it('shows quoted text on request', async () => {
    const { owner, getMailPath } = await createMailOwner();
    await renderApp(owner, getMailPath('Sample packs'));

    await pressControl('Show quoted text');

    expect(await screen.findByText(/climate chamber/)).toHaveStyle({ color: '#5f5f66' });
  });

  it('rejects an empty reply', async () => {
    const { owner, getMailPath } = await createMailOwner();
    await renderApp(owner, `${getMailPath('Sample packs')}/reply`);

    await pressControl('Send reply');

    expect(await screen.findByText('Write your reply.')).toBeOnTheScreen();
  });
});
