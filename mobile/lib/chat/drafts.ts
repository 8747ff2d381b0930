import { ignoreError } from '@/lib/errors';

import { type ChatAddress, getAddressKey } from './chat-address';
import { type ChatContext, setStateEntry } from './chat-context';
import { coalesceCalls } from './scheduling';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'draft/';

interface StoredDraft {
  version: number;
  text: string;
}

/** The unsent text of each composer. It survives a restart. */
export class Drafts {
  private readonly context: ChatContext;
  private readonly persistDraft = coalesceCalls((addressKey) => this.writeDraft(addressKey));

  constructor(context: ChatContext) {
    this.context = context;
    this.restoreDrafts().catch(ignoreError);
  }

  setText(address: ChatAddress, text: string): void {
    const addressKey = getAddressKey(address);
    setStateEntry(this.context.store, 'drafts', addressKey, text || undefined);
    this.persistDraft(addressKey).catch(ignoreError);
  }

  /** Empties the draft, so that a second tap on Send finds nothing to send. */
  takeText(address: ChatAddress): string {
    const text = this.context.store.getState().drafts[getAddressKey(address)]?.trim() ?? '';
    this.setText(address, '');
    return text;
  }

  /** Puts back the text of a message that could not be queued, in front of whatever was typed since. */
  prependText(address: ChatAddress, text: string): void {
    this.setText(address, [text, this.takeText(address)].filter(Boolean).join('\n'));
  }

  private async writeDraft(addressKey: string): Promise<void> {
    const { stopSignal, storage, store } = this.context;
    if (stopSignal.aborted) return;
    const text = store.getState().drafts[addressKey];
    if (text) await storage.writeValue(KEY_PREFIX + addressKey, { version: FORMAT_VERSION, text });
    else await storage.deleteValue(KEY_PREFIX + addressKey);
  }

  private async restoreDrafts(): Promise<void> {
    const { storage, store } = this.context;
    for (const key of await storage.listKeys(KEY_PREFIX)) {
      const draft = await storage.readValue<StoredDraft>(key);
      if (draft?.version !== FORMAT_VERSION) continue;
      store.setState(({ drafts }) => ({ drafts: { [key.slice(KEY_PREFIX.length)]: draft.text, ...drafts } }));
    }
  }
}
