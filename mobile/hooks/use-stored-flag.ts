import { useQuery } from '@tanstack/react-query';

import { useWorkspaceRuntime } from './use-workspace';

interface StoredFlag {
  /** Undefined until it has been read. */
  isSet: boolean | undefined;
  setFlag: () => Promise<void>;
}

/** A flag on this phone, scoped to the current membership. */
export function useStoredFlag(key: string): StoredFlag {
  const { storage } = useWorkspaceRuntime();
  const { data: isSet, refetch } = useQuery({
    queryKey: ['storedFlag', key],
    queryFn: async () => (await storage.readValue<boolean>(key)) ?? false,
    meta: { isPersisted: false },
  });

  async function setFlag(): Promise<void> {
    await storage.writeValue(key, true);
    await refetch();
  }
  return { isSet, setFlag };
}
