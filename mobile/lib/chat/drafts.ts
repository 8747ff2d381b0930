import type { LocalFile } from '@/device/local-file';

import { type ChatAddress, getAddressKey } from './chat-address';
import { type ChatContext, setStateEntry } from './chat-context';
import { coalesceCalls, ignoreError } from './scheduling';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'draft/';

interface StoredDraft {
  version: number;
  text: string;
}

/** The unsent content of each composer. Text survives a restart; a staged file's URI does not. */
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

  setFiles(address: ChatAddress, files: LocalFile[]): void {
    setStateEntry(this.context.store, 'stagedFiles', getAddressKey(address), files);
  }

  /** Empties the draft, so that a second tap on Send finds nothing to send. */
  takeContent(address: ChatAddress): { text: string; files: LocalFile[] } {
    const { drafts, stagedFiles } = this.context.store.getState();
    const addressKey = getAddressKey(address);
    this.setText(address, '');
    this.setFiles(address, []);
    return { text: drafts[addressKey]?.trim() ?? '', files: stagedFiles[addressKey] ?? [] };
  }

  /** Puts back the content of a message that could not be queued, in front of whatever was typed since. */
  prependContent(address: ChatAddress, text: string, files: LocalFile[]): void {
    const laterContent = this.takeContent(address);
    this.setText(address, [text, laterContent.text].filter(Boolean).join('\n'));
    this.setFiles(address, [...files, ...laterContent.files]);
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
