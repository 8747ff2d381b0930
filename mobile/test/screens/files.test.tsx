import { NetworkError } from '@paraph/api-schema';
import { uploadFile } from '@paraph/dev/api-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../../dev/device-fakes/fake-device-services';
import { createLocalFile } from '../../../dev/device-fakes/fake-files';
import { createChat } from '../support/conversation';
import { pressControl, renderApp } from '../support/render-app';

const PDF_CONTENT = Buffer.from('%PDF-1.7');
const GIF_CONTENT = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64');

let chat: Awaited<ReturnType<typeof createChat>>;

beforeAll(async () => {
  chat = await createChat();
});

describe('viewer', () => {
  async function openViewer(fileName: string, content: Uint8Array, deviceServices = createFakeDeviceServices()) {
    const { id } = await uploadFile(chat.user, fileName, content);
    return renderApp(chat.user, `/files/${id}`, { deviceServices });
  }

  it('shows the current page of a PDF, with native styles', async () => {
    await openViewer('Lease.pdf', PDF_CONTENT);

    fireEvent(await screen.findByTestId('pdf-view'), 'pageChange', 3, 12);

    expect(screen.getByText('3 of 12')).toHaveStyle({ fontSize: 14, color: '#ffffff' });
  });

  it('offers another app for a PDF that needs a password', async () => {
    await openViewer('Payroll.pdf', PDF_CONTENT);

    fireEvent(await screen.findByTestId('pdf-view'), 'error', 'passwordRequired');

    expect(screen.getByText('Password required')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open in…' })).toBeOnTheScreen();
  });

  it('shows an image', async () => {
    await openViewer('Frame.gif', GIF_CONTENT);

    expect(await screen.findByRole('img', { name: 'Frame.gif' })).toBeOnTheScreen();
  });

  it('shows the text of an Office file without downloading the file', async () => {
    const { deviceServices } = await openViewer('Terms.docx', createDocx(['Net 30']));

    expect(await screen.findByText('Net 30')).toBeOnTheScreen();
    expect(deviceServices.fileTransfer.downloads).toEqual([]);
  });

  it('opens an Office file in another app', async () => {
    const { deviceServices } = await openViewer('Terms.docx', createDocx());

    await pressControl('Open in…');

    await waitFor(() => expect(deviceServices.openedFiles).toMatchObject([{ fileName: 'Terms.docx' }]));
  });

  it('shares the file under its name', async () => {
    const { deviceServices } = await openViewer('Lease.pdf', PDF_CONTENT);

    await pressControl('Share');

    await waitFor(() => expect(deviceServices.sharedFiles).toMatchObject([{ fileName: 'Lease.pdf' }]));
  });

  it('repeats a failed download on Retry', async () => {
    const deviceServices = createFakeDeviceServices();
    const downloadFile = jest.spyOn(deviceServices.fileTransfer, 'downloadFile');
    downloadFile.mockRejectedValue(new NetworkError(new Error('Connection reset')));
    await openViewer('Lease.pdf', PDF_CONTENT, deviceServices);
    await screen.findByText('No connection');

    downloadFile.mockRestore();
    await pressControl('Retry');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  it('explains a file that was not shared with the viewer', async () => {
    const { id } = await uploadFile(chat.user, 'Lease.pdf', PDF_CONTENT);

    await renderApp(chat.colleague, `/files/${id}`);

    expect(await screen.findByText('This file was deleted, or you don’t have access to it.')).toBeOnTheScreen();
  });
});

describe('attach sheet', () => {
  async function openAttachSheet() {
    const { deviceServices } = await renderApp(chat.user, chat.chatPath);
    await pressControl('Attach');
    return deviceServices;
  }

  it('adds a picked file to the composer', async () => {
    const { filePicker } = await openAttachSheet();
    filePicker.results.push({ status: 'picked', files: [createLocalFile({ fileName: 'Lease.pdf' })] });

    await pressControl(/^Document/);

    expect(await screen.findByRole('button', { name: 'Remove Lease.pdf' })).toBeOnTheScreen();
  });

  it('offers the photo that was taken when Android ended the app', async () => {
    const { appServices, deviceServices } = await renderApp(chat.user, chat.chatPath);
    await appServices.createFilePicker(chat.user.id).pickFiles('camera', { maxFileCount: 1 });
    deviceServices.filePicker.recoveredPhotos.push(createLocalFile({ fileName: 'Site.jpg', mimeType: 'image/jpeg' }));
    await pressControl('Attach');

    await pressControl(/^Recovered photo/);

    expect(await screen.findByRole('button', { name: 'Remove Site.jpg' })).toBeOnTheScreen();
  });

  it('rejects a file above 100 MB before the upload', async () => {
    const { filePicker } = await openAttachSheet();
    filePicker.results.push({
      status: 'picked',
      files: [createLocalFile({ fileName: 'Scan.pdf', sizeBytes: 104_857_601 })],
    });

    await pressControl(/^Document/);

    expect(await screen.findByText('“Scan.pdf” wasn’t added. Files can be up to 100 MB.')).toBeOnTheScreen();
  });

  it('links to the system settings when the camera permission is denied', async () => {
    const deviceServices = await openAttachSheet();
    deviceServices.filePicker.results.push({ status: 'denied' });

    await pressControl(/^Camera/);
    await pressControl('Open Settings');

    await waitFor(() => expect(deviceServices.systemSettingsOpenCount).toBe(1));
  });
});
