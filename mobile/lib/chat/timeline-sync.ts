import { ApiError, MAX_PAGE_SIZE, MAX_UNREAD_COUNT, type Message } from '@paraph/api-schema';

import { ignoreError } from '@/lib/errors';

import { type ChatContext, setStateEntry } from './chat-context';
import { coalesceCalls, throttleCalls } from './scheduling';
import {
  applyChanges,
  applyEvent,
  applyPage,
  findTimeline,
  type PageBoundary,
  type SyncedConversation,
  type Timeline,
  type TimelineAddress,
} from './timeline';
import { readCachedConversation, trimConversation, writeCachedConversation } from './timeline-cache';

/** The first page reaches the new-messages marker whenever the badge shows an exact count. */
const PAGE_SIZE = MAX_UNREAD_COUNT;
const CACHE_WRITE_INTERVAL_MS = 1000;

/** Keeps `state.conversations` equal to the server's messages. */
export class TimelineSync {
  private readonly context: ChatContext;
  private readonly scheduleCacheWrite: (conversationId: string) => void;
  private readonly syncConversation = coalesceCalls((conversationId) => this.runSync(conversationId));
  private readonly openAddresses = new Set<TimelineAddress>();

  constructor(context: ChatContext) {
    this.context = context;
    this.scheduleCacheWrite = throttleCalls(context.clock, CACHE_WRITE_INTERVAL_MS, (conversationId: string) => {
      writeCachedConversation(context.cache, conversationId, this.getConversation(conversationId)).catch(ignoreError);
    });
  }

  /** Until the returned function is called, the timeline is refreshed and its conversation is not trimmed. */
  retainTimeline(address: TimelineAddress): () => void {
    const openAddress = { ...address };
    this.openAddresses.add(openAddress);
    return () => {
      this.openAddresses.delete(openAddress);
    };
  }

  /** Shows what is cached, then brings it up to date. */
  async loadTimeline(address: TimelineAddress): Promise<void> {
    await this.restoreConversation(address.conversationId);
    if (!this.getTimeline(address)) this.copyLatestTimeline(address);
    if (!this.getTimeline(address)) await this.loadPage(address);
    await this.syncConversation(address.conversationId);
  }

  async loadOlderMessages(address: TimelineAddress): Promise<void> {
    const timeline = this.getTimeline(address);
    if (!timeline?.hasOlder) return;
    await this.loadPage(address, { beforeSequenceNumber: timeline.messages[0]?.sequenceNumber });
  }

  async loadNewerMessages(address: TimelineAddress): Promise<void> {
    const timeline = this.getTimeline(address);
    if (!timeline?.hasNewer) return;
    await this.loadPage(address, { afterSequenceNumber: timeline.messages.at(-1)?.sequenceNumber });
  }

  /** Takes a message from an event, an acknowledgement or a REST response, in any order and any number of times. */
  receiveMessage(message: Message): void {
    const conversation = this.getConversation(message.conversationId);
    if (conversation) this.setConversation(message.conversationId, applyEvent(conversation, message));
    void this.syncToRevision(message.conversationId, message.revision);
  }

  /** Catches up when the cursor is behind `revision`. Never rejects. */
  async syncToRevision(conversationId: string, revision: number): Promise<void> {
    await this.restoreConversation(conversationId);
    const conversation = this.getConversation(conversationId);
    if (conversation && conversation.revision >= revision) return;
    await this.syncConversation(conversationId).catch(ignoreError);
  }

  /** Asks the server regardless of the cursor, which also detects lost access. */
  refreshConversation(conversationId: string): void {
    this.syncConversation(conversationId).catch(ignoreError);
  }

  refreshOpenTimelines(): void {
    for (const address of this.openAddresses) this.loadTimeline(address).catch(ignoreError);
  }

  private async runSync(conversationId: string): Promise<void> {
    const latestAddress = { conversationId, parentId: null, anchorId: null };
    try {
      await this.restoreConversation(conversationId);
      await this.catchUp(conversationId);
      if (!this.getTimeline(latestAddress)) await this.loadPage(latestAddress);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'not_found') this.setConversation(conversationId, undefined);
      throw error;
    }
  }

  private async catchUp(conversationId: string): Promise<void> {
    const afterRevision = this.getConversation(conversationId)?.revision;
    if (afterRevision === undefined || this.context.stopSignal.aborted) return;
    const changes = await this.context.transport.listChanges({ conversationId, afterRevision, limit: MAX_PAGE_SIZE });

    const conversation = this.getConversation(conversationId);
    // A server that is behind the cursor was restored from a backup, so the local copy is discarded.
    const isValid = conversation && changes.throughRevision >= afterRevision;
    this.setConversation(conversationId, isValid ? applyChanges(conversation, afterRevision, changes) : undefined);
    if (changes.hasMore) await this.catchUp(conversationId);
  }

  private async loadPage(address: TimelineAddress, boundary?: PageBoundary): Promise<void> {
    if (this.context.stopSignal.aborted) return;
    const { conversationId, parentId, anchorId } = address;
    const page = await this.context.transport.listMessages({
      conversationId,
      parentId: parentId ?? undefined,
      limit: PAGE_SIZE,
      ...(boundary ?? { aroundMessageId: anchorId ?? undefined }),
    });
    if (boundary && !this.getTimeline(address)) return;

    const conversation = this.getConversation(conversationId);
    this.setConversation(conversationId, applyPage(conversation, address, boundary ?? {}, page));
    if (conversation && conversation.revision !== page.revision) this.refreshConversation(conversationId);
  }

  /** Opens a linked message without a request when it is among the latest ones. */
  private copyLatestTimeline({ conversationId, parentId, anchorId }: TimelineAddress): void {
    const conversation = this.getConversation(conversationId);
    const latestTimeline = findTimeline(conversation, { parentId, anchorId: null });
    if (!conversation || !latestTimeline?.messages.some(({ id }) => id === anchorId)) return;
    const timelines = [...conversation.timelines, { ...latestTimeline, anchorId }];
    this.setConversation(conversationId, { ...conversation, timelines });
  }

  private async restoreConversation(conversationId: string): Promise<void> {
    if (this.getConversation(conversationId)) return;
    const cachedConversation = await readCachedConversation(this.context.cache, conversationId);
    const conversation = this.getConversation(conversationId) ?? cachedConversation;
    setStateEntry(this.context.store, 'conversations', conversationId, conversation);
  }

  private getConversation(conversationId: string): SyncedConversation | undefined {
    return this.context.store.getState().conversations[conversationId];
  }

  private getTimeline(address: TimelineAddress): Timeline | undefined {
    return findTimeline(this.getConversation(address.conversationId), address);
  }

  private setConversation(conversationId: string, conversation: SyncedConversation | undefined): void {
    if (this.context.stopSignal.aborted) return;
    const isOpen = [...this.openAddresses].some((address) => address.conversationId === conversationId);
    const retainedConversation = conversation && !isOpen ? trimConversation(conversation) : conversation;
    setStateEntry(this.context.store, 'conversations', conversationId, retainedConversation);
    this.scheduleCacheWrite(conversationId);
  }
}
