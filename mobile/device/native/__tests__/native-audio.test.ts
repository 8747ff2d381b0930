import { AudioModule, createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { endRecordingSession } from '../audio-session';
import { nativeAudioPlayer } from '../native-audio-player';
import { nativeVoiceRecorder } from '../native-voice-recorder';

jest.unmock('expo-file-system');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));
// expo-audio patches its native classes on import, and jest-expo has none.
jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn() },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const RECORDING_URI = 'file:///mock/cache/recording.m4a';

function mockRecorder() {
  const recorder = {
    uri: RECORDING_URI,
    isRecording: true,
    prepareToRecordAsync: jest.fn(),
    record: () => new File(RECORDING_URI).write('audio'),
    getStatus: () => ({ durationMillis: 40_000, metering: -25 }),
    addListener: () => ({ remove: jest.fn() }),
    stop: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(AudioModule.AudioRecorder).mockReturnValue(recorder as never);
  return recorder;
}

async function startRecording(recorder = mockRecorder()) {
  const handlers = { onSample: jest.fn(), onInterrupt: jest.fn() };
  return { recorder, handlers, recording: await nativeVoiceRecorder.startRecording(handlers) };
}

async function createPlayback() {
  const player = {
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    playing: true,
    seekTo: jest.fn().mockResolvedValue(undefined),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  const handlers = { onStatus: jest.fn(), onEnd: jest.fn(), onInterrupt: jest.fn(), onError: jest.fn() };
  const playback = await nativeAudioPlayer.createPlayback(RECORDING_URI, handlers);
  return { player, playback, handlers, emitStatus: player.addListener.mock.calls[0][1] };
}

beforeEach(async () => {
  await endRecordingSession();
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('nativeVoiceRecorder', () => {
  it('records mono AAC in an m4a file', async () => {
    await startRecording();

    const expectedFormat = Platform.select({
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    });
    expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
      expect.objectContaining({ ...expectedFormat, extension: '.m4a', numberOfChannels: 1 }),
    );
  });

  it('reports the duration and level', async () => {
    const { handlers } = await startRecording();

    jest.advanceTimersByTime(100);

    expect(handlers.onSample).toHaveBeenCalledWith({ durationMs: 40_000, level: 0.5 });
  });

  it('keeps the screen on for a 5-minute recording', async () => {
    await startRecording();

    jest.advanceTimersByTime(300_000);

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  it('reports an interruption when a call pauses the recorder', async () => {
    const { recorder, handlers } = await startRecording();

    recorder.isRecording = false;
    jest.advanceTimersByTime(100);

    expect(handlers.onInterrupt).toHaveBeenCalledTimes(1);
  });

  it('reports an interruption when the app moves to the background', async () => {
    const { handlers } = await startRecording();

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

    expect(handlers.onInterrupt).toHaveBeenCalledTimes(1);
  });

  it('returns the file on stop', async () => {
    const { recording } = await startRecording();

    expect(await recording.stop()).toEqual({
      uri: RECORDING_URI,
      fileName: 'Voice message.m4a',
      mimeType: 'audio/mp4',
      sizeBytes: 5,
    });
  });

  it('deactivates the audio session after a recording on iOS only', async () => {
    const { recording } = await startRecording();

    await recording.stop();

    expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual(Platform.select({ ios: [[false]], android: [] }));
  });

  it('deletes the file on cancel', async () => {
    const { recording } = await startRecording();

    await recording.cancel();

    expect(new File(RECORDING_URI).exists).toBe(false);
  });

  it('restores the screen timeout and the audio mode when the microphone is unavailable', async () => {
    const recorder = mockRecorder();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to configure audio session'));

    await expect(startRecording(recorder)).rejects.toThrow('Failed to configure audio session');

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
  });
});

describe('nativeAudioPlayer', () => {
  it('plays while the silent switch is on', async () => {
    await createPlayback();

    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  });

  it('seeks in seconds without tolerance', async () => {
    const { player, playback } = await createPlayback();

    playback.seekTo(2500);

    expect(player.seekTo).toHaveBeenCalledWith(2.5, 0, 0);
  });

  it('pauses before the release on Android only', async () => {
    const { player, playback } = await createPlayback();

    playback.release();

    expect(player.pause).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('deactivates the audio session of a playing clip on iOS only', async () => {
    const { playback } = await createPlayback();

    playback.release();

    expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual(Platform.select({ ios: [[false]], android: [] }));
  });

  it('leaves the audio session to a running recording', async () => {
    await startRecording();
    const { playback } = await createPlayback();

    playback.release();

    expect(jest.mocked(setAudioModeAsync).mock.calls).toMatchObject([[{ allowsRecording: true }]]);
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  it('reports an interruption when the app moves to the background', async () => {
    const { handlers } = await createPlayback();

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

    expect(handlers.onInterrupt).toHaveBeenCalledTimes(1);
  });

  it('keeps the screen on until the clip pauses', async () => {
    const { emitStatus } = await createPlayback();

    for (const playing of [true, true, false]) emitStatus({ playing });

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('restores the screen timeout on release', async () => {
    const { playback, emitStatus } = await createPlayback();
    emitStatus({ playing: true });

    playback.release();

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('reports the status in milliseconds', async () => {
    const { handlers, emitStatus } = await createPlayback();

    emitStatus({ isLoaded: true, playing: true, currentTime: 2.5, duration: 10 });

    expect(handlers.onStatus).toHaveBeenCalledWith({ isPlaying: true, positionMs: 2500, durationMs: 10_000 });
  });

  it.each([
    ['onEnd', { didJustFinish: true }],
    ['onError', { error: 'Source error' }],
  ] as const)('calls %s for the status %j', async (handlerName, status) => {
    const { handlers, emitStatus } = await createPlayback();

    emitStatus(status);

    expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
  });
});
