/** `undetermined`: the system has not asked the user yet. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
