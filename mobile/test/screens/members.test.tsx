import { addMember, createWorkspace, inviteMember } from '@paraph/dev/api-actors';
import { createTask, createWorkTeam } from '@paraph/dev/work-actors';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

it('invites a pasted list of addresses', async () => {
  await renderApp(await createWorkspace(server), '/settings/members');
  await pressControl('Invite');

  await fillField('E-mail addresses', 'Ana Berg <ana@fjord.example>; ben@fjord.example');
  await pressControl('Send invitations');

  expect(await screen.findAllByText(/@fjord\.example/)).toHaveLength(2);
});

it('lists an invitee under the name that was pasted with the address', async () => {
  await renderApp(await createWorkspace(server), '/settings/members');
  await pressControl('Invite');

  await fillField('E-mail addresses', 'Ana Berg <ab@fjord.example>');
  await pressControl('Send invitations');

  expect(await screen.findByText('Ana Berg')).toBeOnTheScreen();
});

it('names an entry that is not an address', async () => {
  await renderApp(await createWorkspace(server), '/settings/members/invite');

  await fillField('E-mail addresses', 'ana@fjord.example, Carl');
  await pressControl('Send invitations');

  expect(await screen.findByText('“Carl” is not an e-mail address.')).toBeOnTheScreen();
});

it('changes a role', async () => {
  const admin = await createWorkspace(server);
  await renderApp(admin, `/settings/members/${(await addMember(server, admin)).id}`);

  await pressControl(/^Role/);
  await pressControl(/^Admin/, 'radio');

  expect(await screen.findByRole('button', { name: 'Admin' })).toBeOnTheScreen();
});

it('removes a member', async () => {
  const admin = await createWorkspace(server);
  const member = await addMember(server, admin, { displayName: 'Ben Ito' });
  await renderApp(admin, `/settings/members/${member.id}`);

  await pressControl('Remove from workspace');
  await pressControl('Remove');

  expect(await screen.findByText('Ben Ito was removed')).toBeOnTheScreen();
});

it('asks for no successor when the member has no work', async () => {
  const admin = await createWorkspace(server);
  await renderApp(admin, `/settings/members/${(await addMember(server, admin)).id}`);

  await pressControl('Remove from workspace');
  await screen.findByText(/They lose access at once/);

  await waitFor(() => expect(screen.queryByText('Who takes over their work?')).not.toBeOnTheScreen());
});

it('asks for a successor when the member has an open task', async () => {
  const admin = await createWorkspace(server);
  const member = await addMember(server, admin);
  await createTask(member);
  await renderApp(admin, `/settings/members/${member.id}`);

  await pressControl('Remove from workspace');

  expect(await screen.findByText('To hand over: 1 open task')).toBeOnTheScreen();
});

it('asks for a successor when the member got a task while the sheet was open', async () => {
  const admin = await createWorkspace(server);
  const member = await addMember(server, admin);
  await renderApp(admin, `/settings/members/${member.id}`);
  await pressControl('Remove from workspace');
  await screen.findByText(/They lose access at once/);
  await waitFor(() => expect(screen.queryByText('Who takes over their work?')).not.toBeOnTheScreen());
  await createTask(member);

  await pressControl('Remove');

  expect(await screen.findByText(`Choose who takes over from ${member.displayName}.`)).toBeOnTheScreen();
});

it('suggests the manager as the successor', async () => {
  const { admin, employee } = await createWorkTeam(server);
  await createTask(employee);
  await renderApp(admin, `/settings/members/${employee.id}`);

  await pressControl('Remove from workspace');

  expect(await screen.findByLabelText('Who takes over their work?: Priya Nair')).toBeOnTheScreen();
});

it('revokes an invitation', async () => {
  const admin = await createWorkspace(server);
  await renderApp(admin, `/settings/members/${(await inviteMember(admin)).id}`);

  await pressControl('Revoke invitation');
  await pressControl('Revoke');

  expect(await screen.findByText('Invitation revoked')).toBeOnTheScreen();
});

it('rejects an employee', async () => {
  await renderApp(await addMember(server, await createWorkspace(server)), '/settings/members');

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

it('tells a member who is removed why the workspace has closed', async () => {
  const admin = await createWorkspace(server, { name: 'Tindra Marine' });
  const member = await addMember(server, admin);
  await renderApp(member);
  await screen.findByLabelText('Pending approvals: 0');

  await admin.api.removeMember({ memberId: member.id });

  expect(await screen.findByText('You’re no longer a member of Tindra Marine.')).toBeOnTheScreen();
});

it('suggests the member’s name for a second workspace', async () => {
  await renderApp(await createWorkspace(server), '/workspaces/new');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Ada Admin');
});
