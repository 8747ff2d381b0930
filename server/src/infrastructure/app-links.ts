import type { Configuration } from '#configuration';

/** Returns the web address, for use in an e-mail, that opens `screenPath` (such as `/documents/<id>`) in the app. */
export function buildAppLink(configuration: Configuration, workspaceId: string, screenPath = '/'): string {
  return `${configuration.PUBLIC_URL}/open/${workspaceId}?path=${encodeURIComponent(screenPath)}`;
}
