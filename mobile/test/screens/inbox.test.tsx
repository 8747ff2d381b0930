import { createWorkspace, inviteMember } from '@paraph/dev/api-actors';
import { createApprovalTeam, createDocumentInApproval } from '@paraph/dev/document-actors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

function waitForCachedQuery(queryHash: string) {
  return waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining(queryHash)),
  );
}

it('counts an approval that arrives while it is open', async () => {
  const { owner, firstApprover } = await createApprovalTeam(server);
  await renderApp(firstApprover);
  await screen.findByLabelText('Pending approvals: 0');

  await createDocumentInApproval(owner, [firstApprover]);

  expect(await screen.findByLabelText('Pending approvals: 1')).toBeOnTheScreen();
});

it('caches a document to approve before it is opened', async () => {
  const { owner, firstApprover } = await createApprovalTeam(server);
  const { id: documentId } = await createDocumentInApproval(owner, [firstApprover]);

  await renderApp(firstApprover);

  await waitForCachedQuery(`["getDocument",{"documentId":"${documentId}"}]`);
});

it('caches the open tasks before their list is opened', async () => {
  await renderApp(await createWorkspace(server));

  await waitForCachedQuery('["listTasks",{"scope":"assigned_to_me","status":"open"},"pages"]');
});

it('shows a new admin how many setup steps are done', async () => {
  const admin = await createWorkspace(server);
  await inviteMember(admin);

  await renderApp(admin);

  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
});

it.each([
  [/^Upload a policy/, 'Title'],
  [/^Connect your mail/, 'Password'],
])('opens the form of the setup step %s', async (stepName, fieldLabel) => {
  await renderApp(await createWorkspace(server));

  await pressControl(stepName);

  expect(await screen.findByLabelText(fieldLabel)).toBeOnTheScreen();
});

it('hides the setup steps on request', async () => {
  await renderApp(await createWorkspace(server));

  await pressControl('Hide these steps');

  await waitFor(() => expect(screen.queryAllByText('Get started').length).toBe(0));
});

it('opens the document form from a quick action', async () => {
  await renderApp(await createWorkspace(server));

  await pressControl('Add a document');

  expect(await screen.findByRole('heading', { name: 'New document' })).toBeOnTheScreen();
});
