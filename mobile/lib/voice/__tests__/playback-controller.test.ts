import { NetworkError } from '@paraph/api-schema';
import { expect, it, vi } from 'vitest';

import { createFakeAudioPlayer } from '../../../../dev/device-fakes/fake-audio';
import { type PlayableClip, PlaybackController } from '../playback-controller';

function createController() {
  const { playbacks, createPlayback } = createFakeAudioPlayer();
  function createClip(id: string): PlayableClip {
    return { id, createPlayback: (handlers) => createPlayback(id, handlers), onError: vi.fn() };
  }
  return { controller: new PlaybackController(), playbacks, createClip };
}

it('releases the playing clip when another one starts', async () => {
  const { controller, playbacks, createClip } = createController();
  await controller.toggleClip(createClip('first'));

  await controller.toggleClip(createClip('second'));

  expect(playbacks.map(({ state }) => state)).toEqual(['released', 'playing']);
});

it('does not play a clip that finishes loading after another was started', async () => {
  const { controller, playbacks, createClip } = createController();

  await Promise.all([controller.toggleClip(createClip('first')), controller.toggleClip(createClip('second'))]);

  expect(playbacks.map(({ state }) => state)).toEqual(['released', 'playing']);
});

it('pauses the active clip', async () => {
  const { controller, playbacks, createClip } = createController();
  await controller.toggleClip(createClip('first'));

  await controller.toggleClip(createClip('first'));

  expect(playbacks).toMatchObject([{ state: 'paused' }]);
});

it('starts an inactive clip at the position of a seek', async () => {
  const { controller, playbacks, createClip } = createController();

  await controller.seekClip(createClip('first'), 4000);

  expect(playbacks).toMatchObject([{ state: 'playing', positionMs: 4000 }]);
});

it('carries the rate over to the next clip', async () => {
  const { controller, playbacks, createClip } = createController();
  await controller.toggleClip(createClip('first'));
  controller.cycleRate();

  await controller.toggleClip(createClip('second'));

  expect(playbacks.map(({ rate }) => rate)).toEqual([1.5, 1.5]);
});

it('has no active clip after the end', async () => {
  const { controller, playbacks, createClip } = createController();
  await controller.toggleClip(createClip('first'));

  playbacks[0]?.handlers.onEnd();

  expect(controller.store.getState().activeClip).toBeNull();
});

it('releases an interrupted clip and resumes it at its position', async () => {
  const { controller, playbacks, createClip } = createController();
  await controller.seekClip(createClip('first'), 4000);
  playbacks[0]?.handlers.onInterrupt();

  await controller.toggleClip(createClip('first'));

  expect(playbacks).toMatchObject([{ state: 'released' }, { state: 'playing', positionMs: 4000 }]);
});

it('starts no clip while it is suspended for a recording', async () => {
  const { controller, playbacks, createClip } = createController();
  controller.suspendPlayback();

  await controller.toggleClip(createClip('first'));

  expect(playbacks).toEqual([]);
});

it('reports a failed download', async () => {
  const { controller, createClip } = createController();
  const clip = { ...createClip('first'), createPlayback: () => Promise.reject(new NetworkError()) };

  await controller.toggleClip(clip);

  expect(clip.onError).toHaveBeenCalledWith(expect.any(NetworkError));
});
