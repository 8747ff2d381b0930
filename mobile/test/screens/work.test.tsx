import { sendMessage } from '@paraph/dev/chat-actors';
import { createDraft, returnPendingStep, uploadDocumentFile } from '@paraph/dev/document-actors';
import {
  createAssignment,
  createTask,
  createWorkTeam,
  getProcessDocument,
  startInvoice,
  startLeave,
  startSupport,
} from '@paraph/dev/work-actors';
import { screen } from '@testing-library/react-native';

import { addCalendarDays, formatCalendarDate, getCalendarDate } from '@/lib/format/calendar-dates';

import { openMessageMenu } from '../support/conversation';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

afterEach(() => jest.restoreAllMocks());

describe('tasks', () => {
  it('shows an overdue date in the danger colour', async () => {
    const { manager, employee } = await createWorkTeam(server);
    await createAssignment(manager, employee, { dueDate: '2020-03-12' });

    await renderApp(employee, '/tasks');

    expect(await screen.findByText('Thu 12 Mar 2020')).toHaveStyle({ color: '#b42318' });
  });

  it('omits a due date that its section title states', async () => {
    const { employee } = await createWorkTeam(server);
    await createTask(employee, { dueDate: addCalendarDays(getCalendarDate(new Date()), 1) });

    await renderApp(employee, '/tasks');

    await screen.findByText('Renew cargo insurance');
    expect(screen.getAllByText('Tomorrow')).toHaveLength(1);
  });

  it('undoes a completion from its toast', async () => {
    const { employee } = await createWorkTeam(server);
    await createTask(employee);
    await renderApp(employee, '/tasks');

    await pressControl('Renew cargo insurance', 'checkbox');
    await screen.findByText('No open tasks');
    await pressControl('Undo');

    expect(await screen.findByText('Renew cargo insurance')).toBeOnTheScreen();
  });

  it('takes the due date from the message', async () => {
    const { employee, chat } = await createWorkTeam(server);
    const message = await sendMessage(employee, chat, 'Order six pallets by tomorrow');

    await renderApp(employee, `/tasks/new?messageId=${message.id}`);

    const tomorrow = addCalendarDays(getCalendarDate(new Date(message.createdAt)), 1);
    expect(await screen.findByLabelText(`Due date (optional): ${formatCalendarDate(tomorrow)}`)).toBeOnTheScreen();
  });

  it('creates a task from its route parameters', async () => {
    const { employee, colleague } = await createWorkTeam(server);
    await renderApp(employee, `/tasks/new?title=Call%20back&assigneeId=${colleague.id}&dueDate=2030-03-12`);

    await pressControl('Create task');
    await screen.findByText('Task created');

    expect((await colleague.api.listTasks({})).items).toMatchObject([{ title: 'Call back', dueDate: '2030-03-12' }]);
  });

  it('shows the edited title in the details', async () => {
    const { employee } = await createWorkTeam(server);
    await renderApp(employee, `/tasks/${(await createTask(employee)).id}`);

    await pressControl('Edit');
    await fillField('Title', 'Book the audit');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Book the audit' })).toBeOnTheScreen();
  });
});

describe('chips', () => {
  it('makes an assignment for the author of a message with the confirm button alone', async () => {
    const { manager, employee, chat } = await createWorkTeam(server);
    await sendMessage(employee, chat, 'I can call the broker');
    await renderApp(manager, `/chats/${chat.id}`);

    await openMessageMenu('I can call the broker');
    await pressControl('Make assignment');
    await pressControl('Create assignment');

    expect(await screen.findByText('Assignment · Mira Kovač')).toBeOnTheScreen();
  });
});

describe('processes', () => {
  it('counts the working days of a prefilled leave', async () => {
    const { employee } = await createWorkTeam(server);

    await renderApp(employee, '/processes/new?type=hr_leave&firstDay=2027-03-29&lastDay=2027-04-04');

    expect(await screen.findByText('4 working days, not counting Easter Monday')).toBeOnTheScreen();
  });

  it('submits an ambiguous invoice amount only after a choice', async () => {
    const { admin, manager, employee } = await createWorkTeam(server);
    await admin.api.saveApprovalTemplate({ kind: 'invoice', steps: [{ approverId: null, aboveAmount: null }] });
    const fields = `supplier=Brandt&invoiceNumber=7&amount=1,230&currency=EUR&dueDate=2030-03-12`;
    await renderApp(
      employee,
      `/processes/new?type=finance_invoice&${fields}&attachmentId=${await uploadDocumentFile(employee)}`,
    );

    await pressControl('Send for approval');
    await screen.findByText('Choose which amount you mean.');
    await pressControl('€1,230.00');
    await pressControl('Send for approval');
    await screen.findByText('Sent for approval');

    expect((await manager.api.listDocuments({})).items).toMatchObject([{ amount: { minorUnits: 123_000 } }]);
  });

  it.each([
    [/Support request/, 'Send request', 'Choose who does this.'],
    [/Get a decision/, 'Send for approval', 'Write what needs approval, or attach a file.'],
  ])('validates the empty form of %s', async (typeName, submitLabel, expectedError) => {
    const { employee } = await createWorkTeam(server);
    await renderApp(employee, '/processes/new');

    await pressControl(typeName);
    await pressControl(submitLabel);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('opens a returned invoice in its form', async () => {
    const { manager, employee } = await createWorkTeam(server);
    const document = await getProcessDocument(manager, await startInvoice(employee, { approverIds: [manager.id] }));
    await returnPendingStep(manager, document);

    await renderApp(employee, `/processes/new?documentId=${document.id}`);

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1234.50');
  });
});

describe('Work Tracker', () => {
  it('reminds the holder of an item', async () => {
    const { manager, employee, colleague } = await createWorkTeam(server);
    await startSupport(colleague, employee);
    await renderApp(manager, '/tracker');

    await pressControl(/Laptop replacement/);
    await pressControl('Remind');

    expect(await screen.findByText('Reminder sent to Mira Kovač')).toBeOnTheScreen();
  });

  it('says whose leave a row is', async () => {
    const { manager, employee } = await createWorkTeam(server);
    await startLeave(employee);

    await renderApp(manager, '/tracker');

    expect(await screen.findByText(/^Mira Kovač · With you/)).toBeOnTheScreen();
  });

  it('explains the 403 to an employee', async () => {
    const { employee } = await createWorkTeam(server);

    await renderApp(employee, '/tracker');

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});

it('adds the manager as the first approver with one tap', async () => {
  const { manager, employee } = await createWorkTeam(server);
  const { id: documentId } = await createDraft(employee);
  await renderApp(employee, `/documents/${documentId}/submit`);

  await pressControl(/^Add Priya Nair/);
  await pressControl('Start approval');

  await screen.findByText('Submitted for approval');
  expect((await employee.api.getDocument({ documentId })).pendingStep?.approverId).toBe(manager.id);
});
