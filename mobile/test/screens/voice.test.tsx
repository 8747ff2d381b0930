import { uploadFile } from '@paraph/dev/api-actors';
import { createVoiceMessage, sendFile } from '@paraph/dev/chat-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChat } from '../support/conversation';
import { pressControl, renderApp } from '../support/render-app';

let chat: Awaited<ReturnType<typeof createChat>>;

beforeEach(async () => {
  chat = await createChat();
});

async function openChat() {
  const { deviceServices } = await renderApp(chat.user, chat.chatPath);
  return deviceServices;
}

async function fireTouchEvent(eventName: string, { pageX = 0, pageY = 0 } = {}) {
  const button = await screen.findByRole('button', { name: 'Record voice message' });
  await act(async () => fireEvent(button, eventName, { nativeEvent: { pageX, pageY } }));
}

async function holdRecordButton(durationMs: number) {
  const deviceServices = await openChat();
  await fireTouchEvent('responderGrant');
  await act(async () => deviceServices.voiceRecorder.handlers?.onSample({ durationMs, level: 0.5 }));
  return deviceServices;
}

describe('recording', () => {
  it('shows the timer while the button is held', async () => {
    await holdRecordButton(7000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:07');
  });

  it('sends the clip on release', async () => {
    const { fileTransfer } = await holdRecordButton(10_000);
    jest.spyOn(fileTransfer, 'uploadFile').mockImplementation(() => uploadFile(chat.user, 'Voice.wav', createWav()));

    await fireTouchEvent('responderRelease');

    await waitFor(async () => {
      expect(await chat.colleague.api.listMessages({ conversationId: chat.group.id })).toMatchObject({
        messages: [{ voiceDurationSec: 10 }],
      });
    });
  });

  it('discards the clip after a slide to the left', async () => {
    const { voiceRecorder, fileStore } = await holdRecordButton(7000);

    await fireTouchEvent('responderMove', { pageX: -120 });
    await fireTouchEvent('responderRelease');

    expect(voiceRecorder.handlers).toBeNull();
    expect(fileStore.files).toEqual([]);
  });

  it('locks the recording after a slide up', async () => {
    await holdRecordButton(7000);

    await fireTouchEvent('responderMove', { pageY: -80 });

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  it('offers Send and Discard when a call interrupts at 0:40', async () => {
    const { voiceRecorder } = await holdRecordButton(40_000);

    await act(async () => voiceRecorder.handlers?.onInterrupt());

    expect(screen.getByText('0:40')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send voice message' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Discard voice message' })).toBeEnabled();
  });

  it('keeps the clip and explains the limit at 5:00', async () => {
    await holdRecordButton(300_000);

    expect(screen.getByText(/Voice messages can be up to 5 minutes/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send voice message' })).toBeEnabled();
  });

  it('links to the system settings when the microphone permission is denied', async () => {
    const deviceServices = await openChat();
    deviceServices.voiceRecorder.permissionStatus = 'denied';

    await fireTouchEvent('responderGrant');
    await pressControl('Open Settings');

    await waitFor(() => expect(deviceServices.systemSettingsOpenCount).toBe(1));
  });
});

describe('player', () => {
  beforeEach(() => sendFile(chat.colleague, chat.group, createVoiceMessage(10)));

  it('shows 0:10 before the download', async () => {
    const { fileTransfer } = await openChat();

    expect(await screen.findByText('0:10')).toBeOnTheScreen();
    expect(fileTransfer.downloads).toEqual([]);
  });

  it('plays at the chosen speed', async () => {
    const { audioPlayer } = await openChat();

    await pressControl('Play');
    await pressControl('Speed 1×');

    await waitFor(() => expect(audioPlayer.playbacks).toMatchObject([{ state: 'playing', rate: 1.5 }]));
  });

  it('seeks by a tenth with the increment action of a screen reader', async () => {
    const { audioPlayer } = await openChat();

    fireEvent(await screen.findByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    await waitFor(() => expect(audioPlayer.playbacks).toMatchObject([{ positionMs: 1000 }]));
  });
});
