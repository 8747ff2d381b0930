import { type MemberActor, uploadFile } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';
import {
  addVersion,
  type ApprovalTeam,
  createApprovalTeam,
  createDocumentInApproval,
  createDraft,
  returnPendingStep,
} from '@paraph/dev/document-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';

import { createFakeDeviceServices } from '../../../dev/device-fakes/fake-device-services';
import { createLocalFile } from '../../../dev/device-fakes/fake-files';
import { fireGesture } from '../support/gestures';
import { showKeyboardInSheet } from '../support/keyboard';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

let team: ApprovalTeam;

beforeEach(async () => {
  team = await createApprovalTeam(server);
});
afterEach(() => jest.restoreAllMocks());

/** Opens a form and fills its File field with a file that the server holds. */
async function renderFormWithFile(actor: MemberActor, location: string, fileName: string) {
  const deviceServices = createFakeDeviceServices();
  deviceServices.filePicker.results.push({ status: 'picked', files: [createLocalFile({ fileName })] });
  jest
    .spyOn(deviceServices.fileTransfer, 'uploadFile')
    .mockResolvedValue(await uploadFile(actor, fileName, createDocx()));
  await renderApp(actor, location, { deviceServices });
  await pressControl('File: Choose a file');
  await pressControl(/A file of up to/);
  await screen.findByLabelText(`Remove ${fileName}`);
}

describe('Approvals', () => {
  it('shows "Nothing to approve" after the last approval', async () => {
    await createDocumentInApproval(team.owner, [team.firstApprover]);
    await renderApp(team.firstApprover, '/approvals');

    await pressControl('Approve');

    expect(await screen.findByText('Nothing to approve')).toHaveStyle({ fontSize: 20 });
  });

  it('ignores the second tap of a double tap, which lands on the next card', async () => {
    await createDocumentInApproval(team.owner, [team.firstApprover]);
    await createDocumentInApproval(team.owner, [team.firstApprover]);
    await renderApp(team.firstApprover, '/approvals');
    const approveButtons = await screen.findAllByLabelText('Approve');

    const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
    for (const button of approveButtons) fireEvent.press(button);
    clockSpy.mockRestore();

    await screen.findByText('Your approval is recorded');
    expect((await team.firstApprover.api.listDocuments({ scope: 'waiting' })).items).toHaveLength(1);
  });

  it('rejects a return, and keeps its comment, when a new version arrived while the sheet was open', async () => {
    const document = await createDocumentInApproval(team.owner, [team.firstApprover]);
    await renderApp(team.firstApprover, '/approvals');
    await pressControl('Return');
    await fillField('Comment', 'Cap the liability.');
    await addVersion(team.owner, document);

    await pressControl('Return to owner');

    expect(await screen.findByText('This step is no longer waiting for a decision.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Cap the liability.');
  });
});

describe('swipe on an approval', () => {
  beforeEach(async () => {
    await createDocumentInApproval(team.owner, [team.firstApprover]);
    await renderApp(team.firstApprover, '/approvals');
  });

  it('approves after 128 points', async () => {
    await fireGesture('decision-swipe', [{ state: State.END, translationX: 128 }]);

    expect(await screen.findByText('Your approval is recorded')).toBeOnTheScreen();
  });

  it.each([
    { swipeName: 'a short fling', event: { state: State.END, translationX: 40, velocityX: 4000 } },
    { swipeName: 'a cancelled swipe', event: { state: State.CANCELLED, translationX: 200 } },
  ])('does not approve on $swipeName', async ({ event }) => {
    await fireGesture('decision-swipe', [event]);

    // The server rejects this return if an approval has preceded it.
    await fireGesture('decision-swipe', [{ state: State.END, translationX: -60 }]);
    await fillField('Comment', 'Cap the liability.');
    await pressControl('Return to owner');

    await screen.findByText('Nothing to approve');
    const { items } = await team.firstApprover.api.listDocuments({ scope: 'decided' });
    expect(items).toMatchObject([{ viewerDecision: { status: 'returned' } }]);
  });
});

describe('Return sheet', () => {
  beforeEach(async () => {
    await createDocumentInApproval(team.owner, [team.firstApprover]);
    await renderApp(team.firstApprover, '/approvals');
    await pressControl('Return');
    await screen.findByLabelText('Comment');
  });

  it('closes when a link opens another screen', async () => {
    act(() => router.push('/notifications'));

    await screen.findByRole('button', { name: 'Back' });
    expect(screen.queryByLabelText('Comment')).toBeNull();
  });

  it('keeps the comment above the keyboard', () => {
    expect(showKeyboardInSheet(screen.getByLabelText('Comment'))).toHaveBeenCalled();
  });
});

describe('Document', () => {
  it('tells a screen reader where Back leads', async () => {
    await createDocumentInApproval(team.owner, [team.firstApprover]);
    await renderApp(team.firstApprover, '/approvals');

    await pressControl(/Supply agreement/);

    expect(await screen.findByRole('button', { name: 'Back' })).toHaveTextContent(/Approvals/);
    expect(screen.getByHintText('Returns to Approvals')).toHaveAccessibleName('Back');
  });

  it('is rejected from the menu', async () => {
    const document = await createDocumentInApproval(team.owner, [team.firstApprover]);
    await renderApp(team.firstApprover, `/documents/${document.id}`);

    await pressControl('More actions');
    await pressControl('Reject');
    await fillField('Reason', 'We chose another supplier.');
    await pressControl('Reject document');

    expect(await screen.findByText('Archived')).toBeOnTheScreen();
  });

  it('shows a comment in the history', async () => {
    const submittedDocument = await createDocumentInApproval(team.owner, [team.firstApprover]);
    const document = await returnPendingStep(team.firstApprover, submittedDocument, 'Cap the liability.');
    await renderApp(team.owner, `/documents/${document.id}`);

    await pressControl('History', 'tab');

    expect(await screen.findByText('Tomas Reyes returned version 1')).toBeOnTheScreen();
    expect(screen.getByText('Cap the liability.')).toBeOnTheScreen();
  });

  it('shares the current version', async () => {
    const document = await addVersion(team.owner, await createDraft(team.owner), { fileName: 'Second.docx' });
    const { deviceServices } = await renderApp(team.owner, `/documents/${document.id}`);

    await pressControl('Share');

    await waitFor(() => expect(deviceServices.sharedFiles).toMatchObject([{ fileName: 'Second.docx' }]));
  });

  it('strikes out the words that a version removed', async () => {
    const draft = await createDraft(team.owner, { fileName: 'Terms.docx', content: createDocx(['Pay in ten days.']) });
    await addVersion(team.owner, draft, { fileName: 'Terms.docx', content: createDocx(['Pay in thirty days.']) });

    await renderApp(team.owner, `/documents/${draft.id}/changes?versionNumber=2`);

    expect(await screen.findByText('ten')).toHaveStyle({ textDecorationLine: 'line-through' });
  });
});

describe('Documents', () => {
  it('are filtered by kind', async () => {
    await createDraft(team.owner, { kind: 'contract' });
    await renderApp(team.owner, '/documents');
    await screen.findByText('Supply agreement');

    await pressControl('Any kind');
    await pressControl('Invoice', 'radio');

    expect(await screen.findByText('No documents match')).toBeOnTheScreen();
  });
});

describe('document forms', () => {
  it('make a document from a message with one tap', async () => {
    const group = await createGroup(team.owner, [team.admin]);
    const message = await sendMessage(team.admin, group, 'Request for a new laptop');
    await renderApp(team.owner, `/documents/new?messageId=${message.id}`);

    await pressControl('Create document');

    expect(await screen.findByText('Request · Version 1 · Mira Kovač')).toBeOnTheScreen();
  });

  it('register an upload as an incoming document', async () => {
    await renderFormWithFile(team.owner, '/documents/new', 'Customs letter.docx');

    fireEvent(screen.getByLabelText('Incoming document'), 'valueChange', true);
    await pressControl('Register document');

    expect(await screen.findByText(/^IN-\d{4}-0001$/)).toBeOnTheScreen();
  });

  it('ask which amount 1,250 stands for', async () => {
    const draft = await createDraft(team.owner, { amount: { minorUnits: 100, currency: 'EUR' } });
    await renderApp(team.owner, `/documents/${draft.id}/edit`);
    await fillField('Amount (optional)', '1,250');
    await pressControl('Save');
    await screen.findByText('Choose which amount you mean.');

    await pressControl('€1,250.00');

    expect(await screen.findByDisplayValue('1250.00')).toBeOnTheScreen();
  });

  it('submit to the template’s approver and then the added one', async () => {
    await team.admin.api.saveApprovalTemplate({
      kind: 'contract',
      steps: [{ approverId: team.admin.id, aboveAmount: null }],
    });
    const { id: documentId } = await createDraft(team.owner);
    await renderApp(team.owner, `/documents/${documentId}/submit`);

    await pressControl('Add approver');
    await pressControl(/Priya Nair/, 'radio');
    await pressControl('Start approval');

    await screen.findByText('Submitted for approval');
    const { steps } = await team.owner.api.getDocument({ documentId });
    expect(steps.map(({ approverId }) => approverId)).toEqual([team.admin.id, team.secondApprover.id]);
  });

  it('upload a new version with the approvers in a new order', async () => {
    const { id: documentId } = await createDocumentInApproval(team.owner, [team.firstApprover, team.secondApprover]);
    await renderFormWithFile(team.owner, `/documents/${documentId}/new-version`, 'Second.docx');

    await pressControl('Move Priya Nair up');
    await pressControl('Upload version');

    await screen.findByText('Version 2 uploaded');
    expect((await team.owner.api.getDocument({ documentId })).pendingStep?.approverId).toBe(team.secondApprover.id);
  });
});

describe('approval settings', () => {
  it('save a template step', async () => {
    await renderApp(team.admin, '/settings/approval-templates');
    await pressControl(/^Invoice/);

    await pressControl('Add step');
    await pressControl('Approver: Choose');
    await pressControl(/Priya Nair/, 'radio');
    await fillField('Only for amounts above (optional)', '5000');
    await pressControl('Save template');

    expect(await screen.findByText('Priya Nair above NOK 5,000.00')).toBeOnTheScreen();
  });

  it('save a delegation period', async () => {
    await renderApp(team.owner, '/settings/delegation');

    await pressControl('Delegate: Choose');
    await pressControl(/Priya Nair/, 'radio');
    await pressControl('Last day: Choose a date');
    fireEvent(await screen.findByTestId('date-picker'), 'change', '2099-03-12');
    await pressControl('Save delegation');

    await screen.findByText('Delegation saved');
    const { delegation } = await team.owner.api.getDelegation({});
    expect(delegation).toMatchObject({ delegateId: team.secondApprover.id, lastDay: '2099-03-12' });
  });
});
