export type PhotoAccess = 'full' | 'limited' | 'notAsked' | 'denied';

/** Android reports `notGranted`, as it cannot tell `notAsked` from `denied`. */
export type SystemPhotoAccess = PhotoAccess | 'notGranted';

export interface ScreenshotAsset {
  id: string;
  createdAtMs: number;
}

export interface PhotoLibrary {
  /** Never shows a prompt. */
  getAccess(): Promise<SystemPhotoAccess>;
  /** Shows the system prompt and resolves when it closes. */
  requestAccess(): Promise<void>;
  /** Shows the limited-access picker and resolves when it closes. */
  manageSelection(): Promise<void>;
  /** The newest `count` screenshots, newest first. Requires access. */
  listNewestScreenshots(count: number): Promise<ScreenshotAsset[]>;
  /** Every screenshot with `createdAtMs >= sinceMs`, newest first. Requires access. */
  listScreenshotsSince(sinceMs: number): Promise<ScreenshotAsset[]>;
  /** The URI for `Image` and `TextRecognizer`. Loading it fails once the photo is deleted. */
  getImageUri(assetId: string): string;
}
