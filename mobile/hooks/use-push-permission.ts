import { useQuery } from '@tanstack/react-query';

import type { PermissionStatus } from '@/device/permission-status';

import { useDeviceServices } from './use-app-services';

/** Asks for the permission once. Like every query, it is read again when the app returns to the foreground. */
export function usePushPermission(): PermissionStatus | undefined {
  const { pushService } = useDeviceServices();
  return useQuery({
    queryKey: ['pushPermission'],
    queryFn: ({ client, queryKey }) =>
      client.getQueryData(queryKey) ? pushService.getPermissionStatus() : pushService.register(),
    meta: { isPersisted: false },
  }).data;
}
