import type { Page } from '@playwright/test';

/** Stops the audio clock, which times a recording, `durationSec` after its first reading. A late release then adds nothing. */
export async function limitRecordingDuration(page: Page, durationSec: number): Promise<void> {
  await page.evaluate((maxElapsedSeconds) => {
    let startSeconds: number | undefined;
    Object.defineProperty(AudioContext.prototype, 'currentTime', {
      get(this: AudioContext) {
        const currentSeconds = Reflect.get(BaseAudioContext.prototype, 'currentTime', this);
        startSeconds ??= currentSeconds;
        return Math.min(currentSeconds - startSeconds, maxElapsedSeconds);
      },
    });
  }, durationSec);
}
