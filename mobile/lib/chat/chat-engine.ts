import type { Message, ReadEvent } from '@paraph/api-schema';

import { ignoreError } from '@/lib/errors';
import type { VoiceClip } from '@/lib/voice/voice-clip';

import type { ChatAddress } from './chat-address';
import type { ChatContext, ChatDependencies, ChatStore } from './chat-context';
import { Drafts } from './drafts';
import { Outbox } from './outbox';
import { readOutboxEntries } from './outbox-entry';
import { ReadPositions } from './read-positions';
import { createAbortableClock, throttleCalls } from './scheduling';
import { StagedFiles } from './staged-files';
import { combineSubmissions } from './submission';
import { TimelineSync } from './timeline-sync';
import { TypingTracker } from './typing';
import { VoiceDrafts } from './voice-drafts';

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
  readonly voiceDrafts: VoiceDrafts;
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
    const storedEntries = readOutboxEntries(dependencies.storage).catch(() => []);
    this.drafts = new Drafts(this.context, storedEntries);
    this.stagedFiles = new StagedFiles(this.context, storedEntries);
    this.voiceDrafts = new VoiceDrafts(this.context, storedEntries);
    // A delivery deletes its entry, so it waits until no stored draft repeats that entry's content.
    const restorations = [this.drafts, this.stagedFiles, this.voiceDrafts].map(({ restoration }) => restoration);
    const sendableEntries = Promise.all(restorations).then(() => storedEntries);
    this.outbox = new Outbox(this.context, sendableEntries, (message) => this.receiveMessage(message));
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

  hasDraft(address: ChatAddress): boolean {
    return this.drafts.getTrimmedText(address) !== '' || this.stagedFiles.getFiles(address).length > 0;
  }

  /** Moves the composer's text and files to the outbox. When it rejects, they are back in the composer. */
  sendDraft(address: ChatAddress): Promise<void> {
    const idempotencyKey = this.context.generateId();
    const text = this.drafts.submitText(address, idempotencyKey);
    const files = this.stagedFiles.submitFiles(address);
    return this.outbox.enqueueMessage(
      combineSubmissions([text, files], async () => ({
        ...address,
        idempotencyKey,
        text: await text.prepare(),
        files: await files.prepare(),
      })),
    );
  }

  sendVoiceClip(address: ChatAddress, clip: VoiceClip): Promise<void> {
    const { durationSec, waveform } = clip;
    const file = this.voiceDrafts.submitClip(address, clip);
    return this.outbox.enqueueMessage(
      combineSubmissions([file], async () => ({
        ...address,
        idempotencyKey: this.context.generateId(),
        text: '',
        files: [await file.prepare()],
        voice: { durationSec, waveform },
      })),
    );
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
