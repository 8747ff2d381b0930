import type { FileStorage } from './file-storage';

export function createDiskFileStorage(_directory: string): FileStorage {
  return {};
}
