/** Hand-offs to other apps. */
export interface ExternalActions {
  canCall(): Promise<boolean>;
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  /** Resolves whether the user shares or cancels. */
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
