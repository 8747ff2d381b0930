import { type Message, type MessagePage, NetworkError } from '@paraph/api-schema';
import { vi } from 'vitest';

import type { LocalFile } from '@/device/local-file';
import { createScopes } from '@/lib/storage/scopes';
import { createChatStore } from '@/stores/chat-store';

import { createFakeFileStore } from '../../../../dev/device-fakes/fake-files';
import type { ChatAddress } from '../chat-address';
import type { ChatState, ChatTransport } from '../chat-context';
import { ChatEngine } from '../chat-engine';
import { findTimeline, type TimelineKey } from '../timeline';
import { AndroidStorage } from './android-storage';
import { CONVERSATION_ID, MEMBER_ID } from './fixtures';
import { ManualClock } from './manual-clock';

type RequestName = Exclude<keyof ChatTransport, 'sendTyping'>;
type ResponseOf<TName extends RequestName> = Awaited<ReturnType<ChatTransport[TName]>>;

/** Both methods resolve after the engine has reacted. */
export interface PendingRequest<TName extends RequestName = RequestName> {
  name: TName;
  parameters: Parameters<ChatTransport[TName]>;
  resolve(response: ResponseOf<TName>): Promise<void>;
  reject(error?: Error): Promise<void>;
}

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A phone whose requests stay pending until the test answers them, in any order. */
export class TestDevice {
  readonly clock = new ManualClock();
  readonly fileStore = createFakeFileStore();
  readonly deviceStorage = new AndroidStorage();
  readonly invalidateQueries = vi.fn();
  readonly sendTyping = vi.fn();
  readonly memberId: string;
  readonly address: ChatAddress;
  requests: PendingRequest[] = [];
  engine: ChatEngine;

  constructor(memberId = MEMBER_ID, conversationId = CONVERSATION_ID) {
    this.memberId = memberId;
    this.address = { conversationId, parentId: null };
    this.engine = this.createEngine('workspace-1');
  }

  /** Keeps the storage and the files, and loses everything in memory. */
  async restartApp(scopeId = 'workspace-1'): Promise<void> {
    await flushPromises();
    this.engine.stop();
    this.requests = [];
    this.engine = this.createEngine(scopeId);
    await flushPromises();
  }

  getState(): ChatState {
    return this.engine.store.getState();
  }

  getMessages(key: Partial<TimelineKey> = {}): Message[] | undefined {
    const conversation = this.getState().conversations[this.address.conversationId];
    return findTimeline(conversation, { parentId: null, anchorId: null, ...key })?.messages;
  }

  getTexts(key?: Partial<TimelineKey>): string[] | undefined {
    return this.getMessages(key)?.map(({ text }) => text);
  }

  async openTimeline(key: Partial<TimelineKey> = {}): Promise<void> {
    const address = { ...this.address, anchorId: null, ...key };
    this.engine.timelines.retainTimeline(address);
    this.engine.timelines.loadTimeline(address).catch(() => undefined);
    await flushPromises();
  }

  /** Opens a timeline, answers with `page`, and answers the catch-up that follows with no changes. */
  async loadPage(page: MessagePage, key?: Partial<TimelineKey>): Promise<void> {
    await this.openTimeline(key);
    await this.takeRequest('listMessages').resolve(page);
    await this.resolveChanges([], page.revision);
  }

  resolveChanges(messages: Message[], throughRevision: number, hasMore = false): Promise<void> {
    return this.takeRequest('listChanges').resolve({ messages, throughRevision, hasMore });
  }

  async enqueueMessage(text: string, files: LocalFile[] = [], address: Partial<ChatAddress> = {}): Promise<void> {
    const composerAddress = { ...this.address, ...address };
    await this.engine.stagedFiles.addFiles(composerAddress, files);
    this.engine.drafts.setText(composerAddress, text);
    await this.engine.sendDraft(composerAddress);
    await flushPromises();
  }

  async receiveMessage(message: Message): Promise<void> {
    this.engine.receiveMessage(message);
    await flushPromises();
  }

  /** Removes and returns the oldest pending request named `name`. */
  takeRequest<TName extends RequestName>(name: TName): PendingRequest<TName> {
    const request = this.requests.find((candidate) => candidate.name === name);
    if (!request) throw new Error(`No ${name} request among [${this.requests.map((other) => other.name).join()}]`);
    this.requests = this.requests.filter((candidate) => candidate !== request);
    return request as PendingRequest<TName>;
  }

  private createEngine(scopeId: string): ChatEngine {
    return new ChatEngine({
      ...createScopes(this.deviceStorage, this.fileStore).openScope(scopeId),
      memberId: this.memberId,
      store: createChatStore(),
      fileStore: this.fileStore,
      clock: this.clock,
      generateId: () => crypto.randomUUID(),
      invalidateQueries: this.invalidateQueries,
      transport: {
        listConversations: this.createMethod('listConversations'),
        listMessages: this.createMethod('listMessages'),
        listChanges: this.createMethod('listChanges'),
        sendMessage: this.createMethod('sendMessage'),
        markRead: this.createMethod('markRead'),
        uploadFile: this.createMethod('uploadFile'),
        sendTyping: this.sendTyping,
      },
    });
  }

  private createMethod<TName extends RequestName>(name: TName) {
    return (...parameters: Parameters<ChatTransport[TName]>) =>
      new Promise<ResponseOf<TName>>((resolve, reject) => {
        const request: PendingRequest<TName> = {
          name,
          parameters,
          resolve(response) {
            resolve(response);
            return flushPromises();
          },
          reject(error = new NetworkError()) {
            reject(error);
            return flushPromises();
          },
        };
        this.requests.push(request);
      });
  }
}
