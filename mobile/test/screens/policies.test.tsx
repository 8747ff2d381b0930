import type { Attachment } from '@paraph/api-schema';
import { askAgent } from '@paraph/dev/agent-actors';
import { uploadFile } from '@paraph/dev/api-actors';
import { createDocumentInApproval } from '@paraph/dev/document-actors';
import {
  createLegalTeam,
  createPolicy,
  createPolicyPdf,
  type LegalTeam,
  sendContract,
} from '@paraph/dev/policy-actors';
import { act, screen } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../../dev/device-fakes/fake-device-services';
import { createAttachment, createLocalFile } from '../../../dev/device-fakes/fake-files';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

let team: LegalTeam;

beforeEach(async () => {
  team = await createLegalTeam(server);
});

describe('Policies', () => {
  it('shows the derived rules after an upload', async () => {
    const fileName = 'Contracting policy.pdf';
    const deviceServices = createFakeDeviceServices();
    deviceServices.filePicker.results.push({ status: 'picked', files: [createLocalFile({ fileName })] });
    const attachment = await uploadFile(team.admin, fileName, createPolicyPdf());
    jest.spyOn(deviceServices.fileTransfer, 'uploadFile').mockResolvedValue(attachment);
    await renderApp(team.admin, '/settings/policies', { deviceServices });

    await pressControl('Upload a policy');
    await pressControl('PDF: Choose a file');
    await screen.findByLabelText(`Remove ${fileName}`);
    await pressControl('Add policy');

    expect(await screen.findByText('At least 30 days')).toHaveStyle({ fontSize: 15 });
  });

  it('keeps a title that was typed during the upload', async () => {
    const { deviceServices } = await renderApp(team.admin, '/settings/policies/new');
    deviceServices.filePicker.results.push({ status: 'picked', files: [createLocalFile()] });
    let finishUpload = () => {};
    const upload = new Promise<Attachment>((resolve) => (finishUpload = () => resolve(createAttachment())));
    jest.spyOn(deviceServices.fileTransfer, 'uploadFile').mockReturnValue(upload);
    await pressControl('PDF: Choose a file');
    await screen.findByLabelText('Cancel upload');

    await fillField('Title', 'Travel policy');
    await act(async () => finishUpload());

    await screen.findByLabelText('Remove Contract.pdf');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Travel policy');
  });

  it('rejects a file that is not a PDF', async () => {
    const { deviceServices } = await renderApp(team.admin, '/settings/policies/new');
    const file = createLocalFile({ fileName: 'Policy.png', mimeType: 'image/png' });
    deviceServices.filePicker.results.push({ status: 'picked', files: [file] });

    await pressControl('PDF: Choose a file');

    expect(await screen.findByText('“Policy.png” wasn’t added. Only PDF files can be used here.')).toBeOnTheScreen();
  });

  it('reports a failure of the document picker', async () => {
    const { deviceServices } = await renderApp(team.admin, '/settings/policies/new');
    jest.spyOn(deviceServices.filePicker, 'pickFiles').mockRejectedValue(new Error('ERR_FAILED_TO_READ_DOCUMENT'));

    await pressControl('PDF: Choose a file');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  it('shows a corrected rule', async () => {
    await renderApp(team.admin, `/settings/policies/${(await createPolicy(team.admin)).id}`);

    await pressControl(/Payment terms/);
    await fillField('Period', '45');
    await pressControl('Save rule');

    expect(await screen.findByText('At least 45 days')).toBeOnTheScreen();
  });

  it('keeps the edits of a rule whose deletion failed', async () => {
    const policy = await createPolicy(team.admin);
    await renderApp(team.admin, `/settings/policies/${policy.id}`);
    await pressControl(/Payment terms/);
    await fillField('Period', '45');
    await team.admin.api.deletePolicy({ policyId: policy.id });

    await pressControl(/Delete rule/);
    await pressControl('Delete');

    await screen.findByTestId('toast');
    expect(screen.getByLabelText('Period', { includeHiddenElements: true })).toHaveDisplayValue('45');
  });

  it('shows an employee the unchecked passages without "Add rule"', async () => {
    await renderApp(team.employee, `/settings/policies/${(await createPolicy(team.admin)).id}`);

    await pressControl('Not checked · 1', 'tab');

    expect(await screen.findByText('Suppliers must not use our name in their marketing.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add rule')).toBeNull();
  });
});

describe('Findings', () => {
  it('lead from the badge of an approval card to the policy passage', async () => {
    const { admin, employee, chat } = team;
    await createPolicy(admin);
    const contract = await sendContract(employee, chat);
    await createDocumentInApproval(employee, [admin], { attachmentId: contract.attachments[0]?.id });
    await askAgent(employee, contract, '@legal review this');
    await renderApp(admin, '/approvals');

    await screen.findByText('1 high risk');
    await pressControl(/Supply agreement/);
    await pressControl(/Legal findings/);

    expect(await screen.findByText(/We never accept unlimited liability/)).toHaveStyle({ fontSize: 12 });
  });
});
