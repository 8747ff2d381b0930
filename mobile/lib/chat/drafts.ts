import { ignoreError } from '@/lib/errors';

import { type ChatAddress, getAddressKey } from './chat-address';
import { type ChatContext, setStateEntry } from './chat-context';
import type { OutboxEntry } from './outbox-entry';
import { coalesceCalls } from './scheduling';
import { readStoredRows } from './stored-rows';
import type { Submission } from './submission';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'draft/';

export interface SubmittedText {
  idempotencyKey: string;
  text: string;
}

interface StoredDraft {
  version: number;
  text: string;
  /** In sending order. */
  submittedTexts?: SubmittedText[];
}

/** The unsent text of each composer. It survives a restart. */
export class Drafts {
  /** Resolves once the stored drafts are open and no longer hold the text of an outbox entry. */
  readonly restoration: Promise<void>;
  private readonly context: ChatContext;
  private readonly persistDraft = coalesceCalls((addressKey) => this.writeDraft(addressKey));
  /** Both maps are keyed by `getAddressKey`. */
  private readonly submittedTexts = new Map<string, SubmittedText[]>();
  private readonly returnedTexts = new Map<string, SubmittedText>();

  constructor(context: ChatContext, storedEntries: Promise<OutboxEntry[]>) {
    this.context = context;
    this.restoration = storedEntries.then((entries) => this.restoreDrafts(entries)).catch(ignoreError);
  }

  /** Without surrounding white space, as it would be sent. */
  getTrimmedText(address: ChatAddress): string {
    return this.context.store.getState().drafts[getAddressKey(address)]?.trim() ?? '';
  }

  setText(address: ChatAddress, text: string): void {
    this.updateText(getAddressKey(address), text).catch(ignoreError);
  }

  /** Empties the composer at once, so that a second tap on Send finds nothing to send. */
  submitText(address: ChatAddress, idempotencyKey: string): Submission<string> {
    const addressKey = getAddressKey(address);
    const submittedText = { idempotencyKey, text: this.getTrimmedText(address) };
    this.submittedTexts.set(addressKey, [...this.getSubmittedTexts(addressKey), submittedText]);
    const write = this.updateText(addressKey, '');
    // `prepare` reports a failure, but may be called only after an earlier message is stored.
    write.catch(ignoreError);

    return {
      prepare: () => write.then(() => submittedText.text),
      commit: () => {
        this.endSubmission(addressKey, submittedText);
        return this.persistDraft(addressKey).catch(ignoreError);
      },
      rollBack: () => {
        this.endSubmission(addressKey, submittedText);
        this.returnText(addressKey, submittedText);
      },
    };
  }

  /** The submitted text that a failure or a restart has put back, until the user edits the draft. */
  findReturnedText(address: ChatAddress): SubmittedText | undefined {
    return this.returnedTexts.get(getAddressKey(address));
  }

  /** Removes the returned text when the server turns out to have stored it under one of `idempotencyKeys`. */
  removeDeliveredText(address: ChatAddress, idempotencyKeys: string[]): void {
    const returnedText = this.findReturnedText(address);
    if (!returnedText || !idempotencyKeys.includes(returnedText.idempotencyKey)) return;
    this.setText(address, this.getTrimmedText(address).slice(returnedText.text.length).trimStart());
  }

  private updateText(addressKey: string, text: string): Promise<void> {
    this.returnedTexts.delete(addressKey);
    setStateEntry(this.context.store, 'drafts', addressKey, text || undefined);
    return this.persistDraft(addressKey);
  }

  private getSubmittedTexts(addressKey: string): SubmittedText[] {
    return this.submittedTexts.get(addressKey) ?? [];
  }

  private endSubmission(addressKey: string, submittedText: SubmittedText): void {
    const otherTexts = this.getSubmittedTexts(addressKey).filter((candidate) => candidate !== submittedText);
    this.submittedTexts.set(addressKey, otherTexts);
  }

  /** Puts the text in front of whatever was typed since. The stored row already holds both, with the key. */
  private returnText(addressKey: string, submittedText: SubmittedText): void {
    const { store } = this.context;
    const text = [submittedText.text, store.getState().drafts[addressKey]].filter(Boolean).join('\n');
    this.returnedTexts.set(addressKey, submittedText);
    setStateEntry(store, 'drafts', addressKey, text || undefined);
  }

  private async writeDraft(addressKey: string): Promise<void> {
    const { stopSignal, storage, store } = this.context;
    if (stopSignal.aborted) return;
    const text = store.getState().drafts[addressKey] ?? '';
    const submittedTexts = this.getSubmittedTexts(addressKey);
    const draft: StoredDraft = { version: FORMAT_VERSION, text, submittedTexts };
    if (text || submittedTexts.length > 0) await storage.writeValue(KEY_PREFIX + addressKey, draft);
    else await storage.deleteValue(KEY_PREFIX + addressKey);
  }

  private async restoreDrafts(entries: OutboxEntry[]): Promise<void> {
    const { storage, store } = this.context;
    const queuedKeys = entries.map(({ idempotencyKey }) => idempotencyKey);
    for (const [addressKey, draft] of await readStoredRows<StoredDraft>(storage, KEY_PREFIX, FORMAT_VERSION)) {
      const { text, submittedTexts = [] } = draft;
      const unqueuedTexts = submittedTexts.filter(({ idempotencyKey }) => !queuedKeys.includes(idempotencyKey));

      if (text) store.setState(({ drafts }) => ({ drafts: { [addressKey]: text, ...drafts } }));
      for (const submittedText of [...unqueuedTexts].reverse()) this.returnText(addressKey, submittedText);
      if (unqueuedTexts.length < submittedTexts.length) await this.persistDraft(addressKey).catch(ignoreError);
    }
  }
}
