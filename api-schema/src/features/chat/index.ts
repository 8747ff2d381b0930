import { conversationEndpoints } from './conversations';
import { messageEndpoints } from './message-endpoints';
import { readPositionEndpoints } from './read-position';
import { threadEndpoints } from './threads';
import { timelineEndpoints } from './timeline';

export * from './conversations';
export * from './events';
export * from './mentions';
export * from './message';
export * from './message-path';
export * from './read-position';
export * from './threads';
export * from './timeline';

export const chatEndpoints = {
  ...conversationEndpoints,
  ...timelineEndpoints,
  ...messageEndpoints,
  ...threadEndpoints,
  ...readPositionEndpoints,
};
