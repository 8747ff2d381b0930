import type { ReadEvent, ReadInput } from '@paraph/api-schema';

import { ignoreError } from '@/lib/errors';

import { type ChatAddress, getAddressKey } from './chat-address';
import { type ChatContext, setStateEntry } from './chat-context';
import { isPermanentRejection } from './outbox-delivery';
import { throttleCalls } from './scheduling';

const FORMAT_VERSION = 1;
const CACHE_KEY = 'read-positions';
const MAX_CACHED_POSITIONS = 200;
const REPORT_INTERVAL_MS = 500;

interface LocalPosition extends ChatAddress, Pick<ReadInput, 'sequenceNumber'> {
  isReported: boolean;
}

interface StoredPositions {
  version: number;
  positions: LocalPosition[];
}

/** Read positions only advance. What was read offline is reported at the next connection. */
export class ReadPositions {
  private readonly context: ChatContext;
  private readonly scheduleReport: () => void;
  /** What was read on this device, by address key, least recent first. */
  private readonly localPositions = new Map<string, LocalPosition>();

  constructor(context: ChatContext) {
    this.context = context;
    this.scheduleReport = throttleCalls(context.clock, REPORT_INTERVAL_MS, () => void this.reportPositions());
    this.restorePositions().catch(ignoreError);
  }

  markRead({ conversationId, parentId }: ChatAddress, sequenceNumber: number): void {
    this.addLocalPosition({ conversationId, parentId, sequenceNumber, isReported: false });
  }

  receiveEvent({ memberId, sequenceNumber, ...address }: ReadEvent): void {
    const field = memberId === this.context.memberId ? 'ownReadPositions' : 'othersReadPositions';
    const addressKey = getAddressKey(address);
    const knownPosition = this.context.store.getState()[field][addressKey] ?? 0;
    setStateEntry(this.context.store, field, addressKey, Math.max(knownPosition, sequenceNumber));
  }

  /** Never rejects. */
  async reportPositions(): Promise<void> {
    const positions = [...this.localPositions.values()].filter(({ isReported }) => !isReported);
    if (positions.length === 0 || this.context.stopSignal.aborted) return;
    this.cachePositions();
    await Promise.all(positions.map((position) => this.reportPosition(position)));
    this.cachePositions();
  }

  private addLocalPosition(position: LocalPosition): void {
    const addressKey = getAddressKey(position);
    if (position.sequenceNumber <= (this.localPositions.get(addressKey)?.sequenceNumber ?? 0)) return;
    this.localPositions.delete(addressKey);
    this.localPositions.set(addressKey, position);
    this.receiveEvent({ ...position, memberId: this.context.memberId });
    if (!position.isReported) this.scheduleReport();
  }

  private async reportPosition(position: LocalPosition): Promise<void> {
    const { conversationId, parentId, sequenceNumber } = position;
    try {
      await this.context.transport.markRead({ conversationId, parentId, sequenceNumber });
      position.isReported = true;
      this.context.invalidateQueries('readPosition');
    } catch (error) {
      if (isPermanentRejection(error)) position.isReported = true;
    }
  }

  private cachePositions(): void {
    if (this.context.stopSignal.aborted) return;
    const positions = [...this.localPositions.values()].slice(-MAX_CACHED_POSITIONS);
    this.context.cache.writeValue(CACHE_KEY, { version: FORMAT_VERSION, positions }).catch(ignoreError);
  }

  private async restorePositions(): Promise<void> {
    const stored = await this.context.cache.readValue<StoredPositions>(CACHE_KEY);
    if (stored?.version !== FORMAT_VERSION) return;
    for (const position of stored.positions) this.addLocalPosition(position);
  }
}
