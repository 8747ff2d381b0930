import { createGroup, createVoiceMessage, sendFile, sendMessage } from '@paraph/dev/chat-actors';
import type { DemoCompany } from '@paraph/dev/demo/company';
import type { Locator, Page } from '@playwright/test';

import { holdElement } from '../support/gestures';
import { captureScreen, expect, test } from '../support/screenshot-fixtures';

/** Returns the path of the chat. */
async function createVoiceChat({ members: { sofia, omar } }: DemoCompany): Promise<string> {
  const group = await createGroup(sofia, [omar], 'New warehouse');
  await sendMessage(sofia, group, 'How did the visit go?');
  await sendFile(omar, group, createVoiceMessage(14));
  await sendFile(sofia, group, createVoiceMessage(42));
  return `/chats/${group.id}`;
}

function getRecordButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Record voice message' });
}

test('player', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.sofia, await createVoiceChat(demo));
  await expect(page.getByText('0:42', { exact: true })).toBeVisible();
  await captureScreen(page, 'voice', 'received');

  await page.getByRole('slider').first().tap();
  await page.getByRole('button', { name: 'Pause' }).tap();
  await page.getByRole('button', { name: 'Speed 1×' }).tap();
  await captureScreen(page, 'voice', 'paused');
});

test('recording', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.sofia, await createVoiceChat(demo));

  const touch = await holdElement(getRecordButton(page));
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await captureScreen(page, 'voice', 'holding');

  await touch.moveBy(0, -100);
  await touch.release();
  await expect(page.getByRole('button', { name: 'Stop recording' })).toBeVisible();
  await captureScreen(page, 'voice', 'locked');

  // The preview's recorder treats a hidden page as an interruption.
  await page.evaluate(() => void Object.defineProperty(document, 'hidden', { value: true }));
  await expect(page.getByText(/The recording was interrupted/)).toBeVisible();
  await captureScreen(page, 'voice', 'interrupted');

  await page.reload();
  await expect(page.getByText(/This voice message hasn’t been sent/)).toBeVisible();
  await captureScreen(page, 'voice', 'restored');
});

test('duration limit', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.sofia, await createVoiceChat(demo));
  await getRecordButton(page).tap();
  await expect(page.getByRole('button', { name: 'Send voice message' })).toBeEnabled();

  // The preview's recorder measures the duration with the audio clock, which counts seconds.
  await page.evaluate(() => {
    Object.defineProperty(AudioContext.prototype, 'currentTime', {
      get(this: AudioContext) {
        return Reflect.get(BaseAudioContext.prototype, 'currentTime', this) + 300;
      },
    });
  });
  await expect(page.getByText(/can be up to 5 minutes/)).toBeVisible();
  await captureScreen(page, 'voice', 'limit');
});

test('unavailable and denied microphone', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.sofia, await createVoiceChat(demo));
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });

  await getRecordButton(page).tap();
  await expect(page.getByText(/The microphone isn’t available/)).toBeVisible();
  await captureScreen(page, 'voice', 'unavailable');

  // With a fake microphone, Chromium always reports the permission as granted.
  await page.evaluate(() => {
    navigator.permissions.query = () => Promise.resolve({ state: 'denied' } as PermissionStatus);
  });
  await getRecordButton(page).tap();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'voice', 'denied');
});
