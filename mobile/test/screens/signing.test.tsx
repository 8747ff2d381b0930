import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { createApprovedDocument } from '@paraph/dev/document-actors';
import { createCounterparty, requestSignatures, signInApp } from '@paraph/dev/signing-actors';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useConnectionStore } from '@/stores/connection-store';

import { fireGesture } from '../support/gestures';
import { showKeyboardInSheet } from '../support/keyboard';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

async function createContract() {
  const owner = await createWorkspace(server);
  return { owner, document: await createApprovedDocument(owner, owner) };
}

async function createPartnerRequest() {
  const { owner, document } = await createContract();
  const partner = await addMember(server, owner, { role: 'partner' });
  await requestSignatures(owner, document, [partner]);
  return { owner, partner, documentPath: `/documents/${document.id}` };
}

async function renderPartnerDocument() {
  const { partner, documentPath } = await createPartnerRequest();
  await renderApp(partner, documentPath);
}

function drawSignature() {
  return fireGesture(
    'signature-pad',
    [100, 200, 300, 400].map((x) => ({ x, y: 100 })),
  );
}

describe('To sign', () => {
  it('shows the empty state with native styles', async () => {
    await renderApp(await addMember(server, await createWorkspace(server), { role: 'partner' }), '/to-sign');

    expect(await screen.findByText('Nothing to sign')).toHaveStyle({ fontSize: 20, color: '#11181c' });
  });

  it('opens the document of a waiting request', async () => {
    const { partner } = await createPartnerRequest();
    await renderApp(partner, '/to-sign');

    await pressControl(/Supply agreement/);

    expect(await screen.findByText('Your turn')).toBeOnTheScreen();
  });
});

describe('Sign', () => {
  it('signs with a drawn signature', async () => {
    await renderPartnerDocument();
    await pressControl('Sign');
    await pressControl(/^I agree/, 'checkbox');

    await drawSignature();
    await pressControl('Sign document');

    expect(await screen.findByText('You signed version 1')).toBeOnTheScreen();
  });

  it('keeps the drawing when the sheet is closed and opened again', async () => {
    await renderPartnerDocument();
    await pressControl('Sign');
    await drawSignature();

    fireEvent(screen.getByText('Sign version 1'), 'accessibilityEscape');
    await pressControl('Sign');

    expect(await screen.findByRole('button', { name: 'Clear' })).toBeOnTheScreen();
  });

  it('rejects an empty pad', async () => {
    await renderPartnerDocument();
    await pressControl('Sign');

    await pressControl('Sign document');

    expect(await screen.findByText('Draw your signature.')).toBeOnTheScreen();
  });

  it('rejects a typed signature without consent', async () => {
    await renderPartnerDocument();
    await pressControl('Sign');

    await pressControl('Type', 'tab');
    await pressControl('Sign document');

    expect(await screen.findByText('Tick the box to agree to sign electronically.')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderPartnerDocument();
    await screen.findByRole('button', { name: 'Sign', disabled: false });

    act(() => useConnectionStore.setState({ isOnline: false }));

    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  it('keeps the reason for declining above the keyboard', async () => {
    await renderPartnerDocument();
    await pressControl('Decline');

    const scrollToEnd = showKeyboardInSheet(await screen.findByLabelText('Reason (optional)'));

    expect(scrollToEnd).toHaveBeenCalled();
  });

  it('declines with a reason', async () => {
    await renderPartnerDocument();
    await pressControl('Decline');

    await fillField('Reason (optional)', 'The price is wrong.');
    await pressControl('Decline to sign');

    expect(await screen.findByText('The price is wrong.')).toBeOnTheScreen();
  });
});

describe('Request a signature', () => {
  it('needs a signer', async () => {
    const { owner, document } = await createContract();
    await renderApp(owner, `/signatures/request?documentId=${document.id}`);

    await pressControl('Send for signing');

    expect(await screen.findByText('Add at least one signer.')).toHaveStyle({ color: '#b42318' });
  });

  it('keeps the fields after a rejection', async () => {
    const { owner, document } = await createContract();
    await requestSignatures(owner, document, [owner]);
    await renderApp(owner, `/documents/${document.id}`);
    await pressControl('Request another signature');

    await pressControl('Add a colleague or partner');
    await pressControl(/Ada Admin/, 'radio');
    await pressControl('Send for signing');

    expect(await screen.findByText('Ada Admin has already been asked to sign.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove Ada Admin')).toBeOnTheScreen();
  });
});

describe('the owner’s signature actions', () => {
  it('resends a request', async () => {
    const { owner, document } = await createContract();
    await requestSignatures(owner, document, [createCounterparty({ email: 'jonas@brandt.example' })]);
    await renderApp(owner, `/documents/${document.id}`);

    await pressControl(/Jonas Brandt/);
    await pressControl('Resend');

    expect(await screen.findByText('Sending again to jonas@brandt.example')).toBeOnTheScreen();
  });

  it('cancels the open requests', async () => {
    const { owner, documentPath } = await createPartnerRequest();
    await renderApp(owner, documentPath);

    await pressControl('Cancel signing');
    await pressControl('Cancel the requests');

    expect(await screen.findByText(/Cancelled by the sender/)).toBeOnTheScreen();
  });

  it('sends the sealed copy', async () => {
    const { owner, document } = await createContract();
    const [signature] = await requestSignatures(owner, document, [owner]);
    await signInApp(owner, signature);
    await renderApp(owner, `/signatures/send-copy?documentId=${document.id}`);

    await fillField('Full name', 'Jonas Brandt');
    await fillField('E-mail address', 'jonas@brandt.example');
    await pressControl('Send');

    expect(await screen.findByText('Sending the sealed copy')).toBeOnTheScreen();
  });
});
