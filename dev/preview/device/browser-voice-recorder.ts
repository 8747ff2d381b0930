import type { Recording, RecordingHandlers, VoiceRecorder } from '@/device/voice-recorder';
import { convertDecibelsToLevel } from '@/lib/voice/waveform';

import { convertBlob } from './blob-files';

const SAMPLE_INTERVAL_MS = 100;

export const browserVoiceRecorder: VoiceRecorder = {
  async getPermissionStatus() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  async requestPermission() {
    try {
      closeStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
      return 'granted';
    } catch {
      return 'denied';
    }
  },
  startRecording,
};

async function startRecording(handlers: RecordingHandlers): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
  const recordedBlob = new Promise<Blob>((resolve) => {
    recorder.addEventListener('dataavailable', ({ data }) => resolve(new Blob([data], { type: 'audio/webm' })));
  });
  recorder.start();

  const startSeconds = audioContext.currentTime;
  const timer = setInterval(() => {
    if (recorder.state !== 'recording' || document.hidden) return handlers.onInterrupt();
    handlers.onSample({ durationMs: (audioContext.currentTime - startSeconds) * 1000, level: measureLevel(analyser) });
  }, SAMPLE_INTERVAL_MS);

  async function stopRecorder(): Promise<void> {
    clearInterval(timer);
    recorder.stop();
    closeStream(stream);
    await audioContext.close();
  }

  return {
    async stop() {
      await stopRecorder();
      return convertBlob(await recordedBlob, 'Voice message.webm');
    },
    cancel: stopRecorder,
  };
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return convertDecibelsToLevel(10 * Math.log10(meanSquare));
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
