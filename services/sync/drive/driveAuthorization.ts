export type AccessTokenResult =
  | { state: 'available'; accessToken: string }
  | { state: 'signedOut' }
  | { state: 'consentRequired' };

/** Issues OAuth access tokens for the `drive.appdata` scope. */
export interface DriveAuthorization {
  /** Shows Google's consent screen only when `isInteractive` is true. */
  getAccessToken: (isInteractive: boolean) => Promise<AccessTokenResult>;
  /** Removes a token that Drive rejected from the device's cache. */
  clearToken: (accessToken: string) => Promise<void>;
}
