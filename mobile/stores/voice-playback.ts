import { PlaybackController } from '@/lib/voice/playback-controller';

export const playbackController = new PlaybackController();
