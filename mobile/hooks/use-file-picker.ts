import type { FilePicker } from '@/device/file-picker';

import { useAppServices } from './use-app-services';
import { useWorkspaceRuntime } from './use-workspace';

/** The picker of the open membership. */
export function useFilePicker(): FilePicker {
  const { scopeId } = useWorkspaceRuntime();
  return useAppServices().createFilePicker(scopeId);
}
