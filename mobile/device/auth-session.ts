/** Single sign-on in the system's browser sheet. */
export interface AuthSession {
  /** The address at which the server ends the flow. */
  redirectUrl: string;
  /** Resolves with `redirectUrl` and its query, or with `null` when the user closed the sheet. */
  openUrl(authorizationUrl: string): Promise<string | null>;
}
