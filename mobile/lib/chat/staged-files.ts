import type { StoredFile } from '@/device/file-store';
import type { LocalFile } from '@/device/local-file';
import { ignoreError } from '@/lib/errors';

import { type ChatAddress, getAddressKey } from './chat-address';
import { type ChatContext, setStateEntry, type StagedFile } from './chat-context';
import { coalesceCalls } from './scheduling';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'staged-files/';

interface StoredRow {
  version: number;
  files: StoredFile[];
}

/** The files that are attached in each composer. Each has a copy in the file store, which survives a restart. */
export class StagedFiles {
  private readonly context: ChatContext;
  private readonly restoration: Promise<void>;
  private readonly persistRow = coalesceCalls((addressKey) => this.writeRow(addressKey));

  constructor(context: ChatContext) {
    this.context = context;
    this.restoration = this.restoreRows().catch(ignoreError);
  }

  /**
   * Attaches the files before it copies them, so that a tap on Send during a long copy includes them. Rejects when a
   * file could not be copied, and detaches that file.
   */
  async addFiles(address: ChatAddress, localFiles: LocalFile[]): Promise<void> {
    await this.restoration;
    const newFiles = localFiles.map((localFile) => ({ localFile }));
    this.setFiles(address, [...this.getFiles(address), ...newFiles]);
    await Promise.all(newFiles.map((file) => this.copyFile(address, file)));
  }

  removeFile(address: ChatAddress, localFile: LocalFile): void {
    const files = this.getFiles(address);
    const removedFiles = files.filter((file) => file.localFile === localFile);
    this.setFiles(
      address,
      files.filter((file) => !removedFiles.includes(file)),
    );
    this.deleteCopies(removedFiles);
  }

  /**
   * Empties the composer at once, so that a second tap on Send finds no file. When `queueFiles` rejects, the files
   * return to it.
   */
  async sendFiles(address: ChatAddress, queueFiles: (localFiles: LocalFile[]) => Promise<void>): Promise<void> {
    const files = this.getFiles(address);
    if (files.length > 0) this.setFiles(address, []);
    try {
      await queueFiles(files.map(({ localFile }) => localFile));
    } catch (error) {
      this.setFiles(address, [...files, ...this.getFiles(address)]);
      throw error;
    }
    this.deleteCopies(files);
  }

  getFiles(address: ChatAddress): StagedFile[] {
    return this.context.store.getState().stagedFiles[getAddressKey(address)] ?? [];
  }

  private async copyFile(address: ChatAddress, file: StagedFile): Promise<void> {
    const { fileStore, scopeId } = this.context;
    const storedFile = await fileStore.saveFile(scopeId, file.localFile).catch((error: unknown) => {
      this.removeFile(address, file.localFile);
      throw error;
    });
    const copiedFile = { ...file, storedFile };
    const files = this.getFiles(address).map((candidate) => (candidate === file ? copiedFile : candidate));
    // The file may have been sent or removed during the copy.
    if (files.includes(copiedFile)) this.setFiles(address, files);
    else this.deleteCopies([copiedFile]);
  }

  private setFiles(address: ChatAddress, files: StagedFile[]): void {
    const addressKey = getAddressKey(address);
    setStateEntry(this.context.store, 'stagedFiles', addressKey, files);
    this.persistRow(addressKey).catch(ignoreError);
  }

  private deleteCopies(files: StagedFile[]): void {
    for (const storedFile of getCopies(files)) this.context.fileStore.deleteFile(storedFile).catch(ignoreError);
  }

  private async writeRow(addressKey: string): Promise<void> {
    const { stopSignal, storage, store } = this.context;
    if (stopSignal.aborted) return;
    const files = getCopies(store.getState().stagedFiles[addressKey] ?? []);
    if (files.length > 0) await storage.writeValue(KEY_PREFIX + addressKey, { version: FORMAT_VERSION, files });
    else await storage.deleteValue(KEY_PREFIX + addressKey);
  }

  private async restoreRows(): Promise<void> {
    const { fileStore, storage, store } = this.context;
    for (const key of await storage.listKeys(KEY_PREFIX)) {
      const row = await storage.readValue<StoredRow>(key);
      if (row?.version !== FORMAT_VERSION) continue;
      const files: StagedFile[] = [];
      for (const storedFile of row.files) {
        const localFile = await fileStore.resolveFile(storedFile);
        if (localFile) files.push({ localFile, storedFile });
      }
      setStateEntry(store, 'stagedFiles', key.slice(KEY_PREFIX.length), files);
    }
  }
}

function getCopies(files: StagedFile[]): StoredFile[] {
  return files.flatMap(({ storedFile }) => storedFile ?? []);
}
