import type { StoredFile } from '@/device/file-store';
import type { LocalFile } from '@/device/local-file';
import { ignoreError } from '@/lib/errors';

import { type ChatAddress, getAddressKey } from './chat-address';
import { type ChatContext, setStateEntry, type StagedFile } from './chat-context';
import { isQueuedFile, type OutboxEntry } from './outbox-entry';
import { coalesceCalls } from './scheduling';
import { readStoredRows } from './stored-rows';
import type { Submission } from './submission';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'staged-files/';

interface StoredRow {
  version: number;
  files: StoredFile[];
}

/**
 * The files that are attached in each composer. Each has a copy in the file store, which survives a restart and the
 * eviction of the picker's file, and which the outbox takes over.
 */
export class StagedFiles {
  /** Resolves once the stored rows are open and no longer list a file of an outbox entry. */
  readonly restoration: Promise<void>;
  private readonly context: ChatContext;
  private readonly persistRow = coalesceCalls((addressKey) => this.writeRow(addressKey));

  constructor(context: ChatContext, storedEntries: Promise<OutboxEntry[]>) {
    this.context = context;
    this.restoration = storedEntries.then((entries) => this.restoreRows(entries)).catch(ignoreError);
  }

  /**
   * Attaches the files before their copies are finished, so that a tap on Send during a long copy includes them.
   * Rejects when a file could not be copied, and detaches that file.
   */
  async addFiles(address: ChatAddress, localFiles: LocalFile[]): Promise<void> {
    const { fileStore, scopeId } = this.context;
    await this.restoration;
    const newFiles = localFiles.map((localFile) => ({ localFile, copy: fileStore.saveFile(scopeId, localFile) }));
    void this.setFiles(address, [...this.getAllFiles(address), ...newFiles]);
    await Promise.all(newFiles.map((file) => this.recordCopy(address, file)));
  }

  removeFile(address: ChatAddress, localFile: LocalFile): void {
    const removedFiles = this.getFiles(address).filter((file) => file.localFile === localFile);
    void this.detachFiles(address, removedFiles);
    for (const { copy } of removedFiles) copy.then(this.context.fileStore.deleteFile).catch(ignoreError);
  }

  /** Empties the composer at once, so that a second tap on Send finds no file. */
  submitFiles(address: ChatAddress): Submission<StoredFile[]> {
    const files = this.getFiles(address);
    this.updateFiles(address, files, { isSubmitted: true });
    return {
      prepare: () => Promise.all(files.map(({ copy }) => copy)),
      commit: () => this.detachFiles(address, files),
      rollBack: () => this.updateFiles(address, files, { isSubmitted: false }),
    };
  }

  getFiles(address: ChatAddress): StagedFile[] {
    return omitSubmittedFiles(this.getAllFiles(address));
  }

  private getAllFiles(address: ChatAddress): StagedFile[] {
    return this.context.store.getState().stagedFiles[getAddressKey(address)] ?? [];
  }

  private async recordCopy(address: ChatAddress, file: StagedFile): Promise<void> {
    try {
      this.updateFiles(address, [file], { storedFile: await file.copy });
    } catch (error) {
      void this.detachFiles(address, [file]);
      throw error;
    }
  }

  private updateFiles(address: ChatAddress, files: StagedFile[], changes: Partial<StagedFile>): void {
    if (files.length === 0) return;
    const updatedFiles = this.getAllFiles(address).map((file) =>
      includesFile(files, file) ? { ...file, ...changes } : file,
    );
    void this.setFiles(address, updatedFiles);
  }

  private async detachFiles(address: ChatAddress, files: StagedFile[]): Promise<void> {
    if (files.length === 0) return;
    const otherFiles = this.getAllFiles(address).filter((file) => !includesFile(files, file));
    await this.setFiles(address, otherFiles);
  }

  private setFiles(address: ChatAddress, files: StagedFile[]): Promise<void> {
    const addressKey = getAddressKey(address);
    setStateEntry(this.context.store, 'stagedFiles', addressKey, files);
    return this.persistRow(addressKey).catch(ignoreError);
  }

  private async writeRow(addressKey: string): Promise<void> {
    const { stopSignal, storage, store } = this.context;
    if (stopSignal.aborted) return;
    const files = (store.getState().stagedFiles[addressKey] ?? []).flatMap(({ storedFile }) => storedFile ?? []);
    if (files.length > 0) await storage.writeValue(KEY_PREFIX + addressKey, { version: FORMAT_VERSION, files });
    else await storage.deleteValue(KEY_PREFIX + addressKey);
  }

  private async restoreRows(entries: OutboxEntry[]): Promise<void> {
    const { fileStore, storage, store } = this.context;
    for (const [addressKey, row] of await readStoredRows<StoredRow>(storage, KEY_PREFIX, FORMAT_VERSION)) {
      const files: StagedFile[] = [];
      for (const storedFile of row.files.filter((file) => !isQueuedFile(entries, file))) {
        const localFile = await fileStore.resolveFile(storedFile);
        if (localFile) files.push({ localFile, storedFile, copy: Promise.resolve(storedFile) });
      }
      setStateEntry(store, 'stagedFiles', addressKey, files);
      if (files.length < row.files.length) await this.persistRow(addressKey).catch(ignoreError);
    }
  }
}

export function omitSubmittedFiles(files: StagedFile[]): StagedFile[] {
  return files.filter(({ isSubmitted }) => !isSubmitted);
}

/** An update replaces a `StagedFile`, but keeps its `copy`. */
function includesFile(files: StagedFile[], { copy }: StagedFile): boolean {
  return files.some((file) => file.copy === copy);
}
