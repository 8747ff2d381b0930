import { Profiler } from 'react';

import * as messageBubble from '@/components/conversation/message-bubble';

const { MessageBubble } = messageBubble;

/** Returns a set that collects the message text of each row in which any component renders. */
export function profileMessageRows() {
  const renderedTexts = new Set<string>();
  jest.spyOn(messageBubble, 'MessageBubble').mockImplementation(({ row }) => (
    <Profiler id={row.message.text} onRender={(text) => renderedTexts.add(text)}>
      <MessageBubble row={row} />
    </Profiler>
  ));
  return renderedTexts;
}
