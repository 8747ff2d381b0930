import { describe, expect, it, vi } from 'vitest';

import { createFakeVoiceRecorder } from '../../../../dev/device-fakes/fake-audio';
import { RecordingController } from '../recording-controller';

function createController() {
  const voiceRecorder = createFakeVoiceRecorder();
  const clipStorage = { saveClip: vi.fn(async () => {}), deleteClip: vi.fn(async () => {}), takeRestoredClip: vi.fn() };
  const controller = new RecordingController(voiceRecorder, clipStorage);
  return { voiceRecorder, clipStorage, controller, getState: controller.store.getState };
}

async function recordUntil(durationMs: number) {
  const testContext = createController();
  await testContext.controller.startRecording();
  testContext.voiceRecorder.handlers?.onSample({ durationMs, level: 0.5 });
  return testContext;
}

describe('releasing the button', () => {
  it('returns a clip with the duration that the timer showed', async () => {
    const { controller } = await recordUntil(10_900);

    expect(await controller.releaseButton()).toMatchObject({ durationSec: 10 });
  });

  it('locks the recording after a tap', async () => {
    const { controller, getState } = await recordUntil(100);

    await controller.releaseButton();

    expect(getState()).toMatchObject({ phase: 'recording', isLocked: true });
  });

  it('locks a recording that is still starting', async () => {
    const { controller, getState } = createController();

    await Promise.all([controller.startRecording(), controller.releaseButton()]);

    expect(getState()).toMatchObject({ phase: 'recording', isLocked: true });
  });

  it('returns no clip while the recording is locked', async () => {
    const { controller } = await recordUntil(3000);
    controller.lockRecording();

    expect(await controller.releaseButton()).toBeNull();
  });

  it('returns no clip right after an interruption', async () => {
    const { controller, voiceRecorder } = await recordUntil(3000);
    voiceRecorder.handlers?.onInterrupt();

    expect(await controller.releaseButton()).toBeNull();
  });
});

describe('keeping a clip', () => {
  it('keeps the clip when a call interrupts the recording at 0:40', async () => {
    const { voiceRecorder, getState } = await recordUntil(40_000);

    voiceRecorder.handlers?.onInterrupt();

    await expect.poll(getState).toMatchObject({ phase: 'review', reason: 'interrupted', clip: { durationSec: 40 } });
  });

  it('stops at 5:00 and keeps the clip', async () => {
    const { getState } = await recordUntil(301_200);

    await expect.poll(getState).toMatchObject({ phase: 'review', reason: 'limitReached', clip: { durationSec: 300 } });
  });

  it('returns a kept clip once when Send is tapped twice', async () => {
    const { controller } = await recordUntil(3000);
    await controller.stopRecording('stopped');

    const clips = await Promise.all([controller.takeClip(), controller.takeClip()]);

    expect(clips).toMatchObject([{ durationSec: 3 }, null]);
  });
});

describe('discarding', () => {
  it('frees the microphone', async () => {
    const { controller, voiceRecorder } = await recordUntil(3000);

    await controller.discardRecording();

    expect(voiceRecorder.handlers).toBeNull();
  });

  it('frees the microphone when the recording is still starting', async () => {
    const { controller, voiceRecorder, getState } = createController();

    await Promise.all([controller.startRecording(), controller.discardRecording()]);

    expect(voiceRecorder.handlers).toBeNull();
    expect(getState()).toEqual({ phase: 'idle' });
  });
});

describe('failures', () => {
  it('reports a denied permission', async () => {
    const { controller, voiceRecorder, getState } = createController();
    voiceRecorder.permissionStatus = 'denied';

    await controller.startRecording();

    expect(getState()).toEqual({ phase: 'idle', failure: 'permissionDenied' });
  });

  it('reports a microphone that another app holds', async () => {
    const { controller, voiceRecorder, getState } = createController();
    vi.spyOn(voiceRecorder, 'startRecording').mockRejectedValue(new Error('Session activation failed'));

    await controller.startRecording();

    expect(getState()).toEqual({ phase: 'idle', failure: 'microphoneUnavailable' });
  });

  it('rejects a clip below half a second', async () => {
    const { controller, getState } = await recordUntil(400);

    await controller.takeClip();

    expect(getState()).toEqual({ phase: 'idle', failure: 'tooShort' });
  });
});

describe('a kept clip', () => {
  it('is saved', async () => {
    const { controller, clipStorage } = await recordUntil(40_000);

    await controller.stopRecording('interrupted');

    expect(clipStorage.saveClip.mock.calls).toMatchObject([[{ durationSec: 40 }]]);
  });

  it('is deleted when it is discarded', async () => {
    const { controller, clipStorage } = await recordUntil(40_000);
    await controller.stopRecording('interrupted');

    await controller.discardRecording();

    expect(clipStorage.deleteClip.mock.calls).toMatchObject([[{ durationSec: 40 }]]);
  });

  it('is offered again after a restart', async () => {
    const { controller, clipStorage, getState } = createController();
    clipStorage.takeRestoredClip.mockResolvedValue({ durationSec: 40 });

    await controller.restoreClip();

    expect(getState()).toEqual({ phase: 'review', clip: { durationSec: 40 }, reason: 'restored' });
  });
});
