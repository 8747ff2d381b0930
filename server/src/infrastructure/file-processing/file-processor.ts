export interface FileProcessor {
  close(): Promise<void>;
}

export function createFileProcessor(_workerUrl: URL): FileProcessor {
  return { close: () => Promise.resolve() };
}
