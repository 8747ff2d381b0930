import type { Message, ReadEvent } from '@paraph/api-schema';

import { ignoreError } from '@/lib/errors';

import type { ChatContext, ChatDependencies, ChatStore } from './chat-context';
import { Drafts } from './drafts';
import { Outbox } from './outbox';
import { ReadPositions } from './read-positions';
import { createAbortableClock, throttleCalls } from './scheduling';
import { StagedFiles } from './staged-files';
import { TimelineSync } from './timeline-sync';
import { TypingTracker } from './typing';

export const REFRESH_INTERVAL_MS = 60_000;
const INVALIDATION_INTERVAL_MS = 1000;
/** This many of the most recent conversations are synced without being opened, so that they can be read offline. */
const BACKGROUND_SYNC_COUNT = 20;

/** The chat state of one workspace. It runs from its construction until `stop`. */
export class ChatEngine {
  readonly store: ChatStore;
  readonly timelines: TimelineSync;
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly stagedFiles: StagedFiles;
  readonly typing: TypingTracker;
  readonly readPositions: ReadPositions;
  readonly stopSignal: AbortSignal;
  private readonly context: ChatContext;
  private readonly abortController = new AbortController();

  constructor(dependencies: ChatDependencies) {
    const stopSignal = this.abortController.signal;
    const clock = createAbortableClock(dependencies.clock, stopSignal);
    const invalidateQueries = throttleCalls(clock, INVALIDATION_INTERVAL_MS, dependencies.invalidateQueries);
    this.context = { ...dependencies, clock, invalidateQueries, stopSignal };

    this.stopSignal = stopSignal;
    this.store = dependencies.store;
    this.timelines = new TimelineSync(this.context);
    this.outbox = new Outbox(this.context, (message) => this.receiveMessage(message));
    this.drafts = new Drafts(this.context);
    this.stagedFiles = new StagedFiles(this.context);
    this.typing = new TypingTracker(this.context);
    this.readPositions = new ReadPositions(this.context);
    this.scheduleRefresh();
  }

  stop(): void {
    this.abortController.abort();
  }

  /** Recovers whatever was missed or left unsent. Call it on every connection and on return to the foreground. */
  refreshState(): void {
    this.outbox.flushEntries();
    void this.readPositions.reportPositions();
    this.timelines.refreshOpenTimelines();
    this.syncRecentConversations().catch(ignoreError);
  }

  receiveNewMessage(message: Message): void {
    if (message.authorId) this.typing.removeMember(message, message.authorId);
    this.receiveMessage(message);
  }

  receiveMessage(message: Message): void {
    this.timelines.receiveMessage(message);
    if (message.authorId === this.context.memberId && message.idempotencyKey) {
      this.outbox.removeEntry(message.idempotencyKey);
    }
    this.context.invalidateQueries('messages');
  }

  receiveReadEvent(event: ReadEvent): void {
    this.readPositions.receiveEvent(event);
    if (event.memberId === this.context.memberId) this.context.invalidateQueries('readPosition');
  }

  private async syncRecentConversations(): Promise<void> {
    const { memberId, transport } = this.context;
    const { items } = await transport.listConversations({});
    for (const { id: conversationId, lastReadSequenceNumber: sequenceNumber } of items) {
      this.readPositions.receiveEvent({ conversationId, parentId: null, memberId, sequenceNumber });
    }
    for (const { id, revision } of items.slice(0, BACKGROUND_SYNC_COUNT)) {
      await this.timelines.syncToRevision(id, revision);
    }
  }

  private scheduleRefresh(): void {
    this.context.clock.startTimer(() => {
      this.context.invalidateQueries('messages');
      this.refreshState();
      this.scheduleRefresh();
    }, REFRESH_INTERVAL_MS);
  }
}
