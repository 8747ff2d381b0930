import { notificationListEndpoints } from './notification';
import { notificationSettingEndpoints } from './settings';

export * from './notification';
export * from './settings';

export const notificationEndpoints = { ...notificationListEndpoints, ...notificationSettingEndpoints };
