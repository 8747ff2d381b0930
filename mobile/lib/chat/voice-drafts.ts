import type { StoredFile } from '@/device/file-store';
import { ignoreError } from '@/lib/errors';
import type { VoiceClip } from '@/lib/voice/voice-clip';

import { type ChatAddress, isSameAddress } from './chat-address';
import type { ChatContext } from './chat-context';
import { isQueuedFile, type OutboxEntry } from './outbox-entry';
import { readStoredRows } from './stored-rows';
import type { Submission } from './submission';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'voice-draft/';

interface StoredClip extends Omit<VoiceClip, 'file'> {
  version: number;
  address: ChatAddress;
  file: StoredFile;
}

/** The finished recordings that are not in the outbox yet. They survive a restart. */
export class VoiceDrafts {
  /** Resolves once the stored clips are open and none of them is in an outbox entry. */
  readonly restoration: Promise<void>;
  private readonly context: ChatContext;
  private readonly copies = new WeakMap<VoiceClip, Promise<StoredFile>>();
  private restoredClips: { address: ChatAddress; clip: VoiceClip }[] = [];

  constructor(context: ChatContext, storedEntries: Promise<OutboxEntry[]>) {
    this.context = context;
    this.restoration = storedEntries.then((entries) => this.restoreClips(entries)).catch(ignoreError);
  }

  /** Returns a clip that was stored before the restart, at most once. */
  async takeRestoredClip(address: ChatAddress): Promise<VoiceClip | undefined> {
    await this.restoration;
    const match = this.restoredClips.find((candidate) => isSameAddress(candidate.address, address));
    this.restoredClips = this.restoredClips.filter((candidate) => candidate !== match);
    return match?.clip;
  }

  /** Stores `clip` once; only a failed attempt is repeated. The caller may ignore the result. */
  saveClip(address: ChatAddress, clip: VoiceClip): Promise<StoredFile> {
    const copy = this.copies.get(clip) ?? this.writeClip(address, clip);
    this.copies.set(clip, copy);
    copy.catch(() => this.copies.delete(clip));
    return copy;
  }

  submitClip(address: ChatAddress, clip: VoiceClip): Submission<StoredFile> {
    const copy = this.saveClip(address, clip);
    return {
      prepare: () => copy,
      commit: () => copy.then((file) => this.context.storage.deleteValue(getRowKey(file))).catch(ignoreError),
      // The caller still holds `clip`.
      rollBack: () => undefined,
    };
  }

  /** Keeps the clip when the engine has stopped, because its composer then closes without the user's choice. */
  async deleteClip(clip: VoiceClip): Promise<void> {
    const { fileStore, stopSignal, storage } = this.context;
    const file = await this.copies.get(clip);
    if (!file || stopSignal.aborted) return;
    await storage.deleteValue(getRowKey(file));
    await fileStore.deleteFile(file);
  }

  private async writeClip(address: ChatAddress, clip: VoiceClip): Promise<StoredFile> {
    const { fileStore, scopeId, storage } = this.context;
    const file = await fileStore.saveFile(scopeId, clip.file);
    const row: StoredClip = { ...clip, version: FORMAT_VERSION, address, file };
    try {
      await storage.writeValue(getRowKey(file), row);
    } catch (error) {
      await fileStore.deleteFile(file);
      throw error;
    }
    return file;
  }

  private async restoreClips(entries: OutboxEntry[]): Promise<void> {
    const { fileStore, storage } = this.context;
    const rows = await readStoredRows<StoredClip>(storage, KEY_PREFIX, FORMAT_VERSION);
    for (const row of rows.values()) {
      const file = isQueuedFile(entries, row.file) ? null : await fileStore.resolveFile(row.file);
      if (!file) {
        await storage.deleteValue(getRowKey(row.file));
        continue;
      }
      const clip = { file, durationSec: row.durationSec, waveform: row.waveform };
      this.copies.set(clip, Promise.resolve(row.file));
      this.restoredClips.push({ address: row.address, clip });
    }
  }
}

function getRowKey({ fileId }: StoredFile): string {
  return KEY_PREFIX + fileId;
}
