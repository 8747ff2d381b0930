import { calendarConnectionEndpoints } from './connections';
import { calendarEventEndpoints } from './events';

export * from './connections';
export * from './events';

export const calendarEndpoints = { ...calendarConnectionEndpoints, ...calendarEventEndpoints };
