import { expect, it, vi } from 'vitest';

import { ADDRESS, createMessage } from './fixtures';
import { flushPromises, TestDevice } from './test-device';
import { createAttachment, createLocalFile } from '../../../../dev/device-fakes/fake-files';

/** Each count is a point at which the app is killed. The last exceeds the writes of a whole delivery. */
const WRITE_COUNTS = Array.from({ length: 12 }, (_value, index) => index);
const CLIP = { file: createLocalFile({ fileName: 'Voice.m4a' }), durationSec: 10, waveform: [1, 2] };

/** Lets `writeCount` more writes reach the storage. Later ones never finish, as in a killed process. */
function killAfterWrites({ deviceStorage }: TestDevice, writeCount: number): void {
  vi.restoreAllMocks();
  const setItem = deviceStorage.setItem.bind(deviceStorage);
  const removeItem = deviceStorage.removeItem.bind(deviceStorage);
  let remainingCount = writeCount;
  const runWrite = (write: () => Promise<void>) =>
    remainingCount-- > 0 ? write() : new Promise<void>(() => undefined);
  vi.spyOn(deviceStorage, 'setItem').mockImplementation((key, value) => runWrite(() => setItem(key, value)));
  vi.spyOn(deviceStorage, 'removeItem').mockImplementation((key) => runWrite(() => removeItem(key)));
}

/** Answers every request like the server, which stores one message per idempotencyKey. */
async function deliverMessages(device: TestDevice, messages: Map<string, string>): Promise<void> {
  await flushPromises();
  if (!device.requests.some(({ name }) => name === 'uploadFile' || name === 'sendMessage')) return;
  if (device.requests.some(({ name }) => name === 'uploadFile')) {
    await device.takeRequest('uploadFile').resolve(createAttachment());
  } else {
    const request = device.takeRequest('sendMessage');
    const [{ idempotencyKey, text, attachmentIds }] = request.parameters;
    messages.set(idempotencyKey, describeContent(text, attachmentIds?.length));
    await request.resolve(createMessage(1));
  }
  await deliverMessages(device, messages);
}

function describeContent(text = '', fileCount = 0): string {
  return `text "${text}", fileCount ${fileCount}`;
}

/** Kills the app once during `send` and once during the next start. Returns the messages that the server has. */
async function interruptTwice(device: TestDevice, writeCounts: number[], send: () => Promise<void>): Promise<string[]> {
  const messages = new Map<string, string>();
  await flushPromises();
  for (const [index, writeCount] of [...writeCounts, Infinity].entries()) {
    killAfterWrites(device, writeCount);
    if (index === 0) void send();
    else await device.restartApp();
    await deliverMessages(device, messages);
  }
  return [...messages.values()];
}

const KILL_POINTS = WRITE_COUNTS.flatMap((sendCount) => [0, 1, 2, 3].map((startCount) => [sendCount, startCount]));

it.each(KILL_POINTS)(
  'keeps one copy of a draft after kills at write %i of Send and %i of the next start',
  async (...writeCounts) => {
    const device = new TestDevice();
    await device.engine.stagedFiles.addFiles(ADDRESS, [createLocalFile()]);
    device.engine.drafts.setText(ADDRESS, 'Signed');

    const messages = await interruptTwice(device, writeCounts, () => device.engine.sendDraft(ADDRESS));

    const { drafts, stagedFiles } = device.engine;
    const draft = describeContent(drafts.getTrimmedText(ADDRESS), stagedFiles.getFiles(ADDRESS).length);
    expect(device.engine.hasDraft(ADDRESS) ? [...messages, draft] : messages).toEqual(['text "Signed", fileCount 1']);
  },
);

it.each(KILL_POINTS)(
  'keeps one copy of a voice clip after kills at write %i of Send and %i of the next start',
  async (...writeCounts) => {
    const device = new TestDevice();
    await device.engine.voiceDrafts.saveClip(ADDRESS, CLIP);

    const messages = await interruptTwice(device, writeCounts, () => device.engine.sendVoiceClip(ADDRESS, CLIP));

    const restoredClip = await device.engine.voiceDrafts.takeRestoredClip(ADDRESS);
    expect([...messages, restoredClip].filter(Boolean)).toHaveLength(1);
  },
);
