import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen cannot follow imports, so the result types are declared here.
type NativeRecognizedLine = {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
};

type NativePendingShare = {
  id: string;
  text: string;
  receivedAtMs: number;
};

export interface Spec extends TurboModule {
  /** Oldest first. */
  listPendingShares(): Promise<NativePendingShare[]>;
  /** Resolves for an unknown `shareId` too. */
  deletePendingShare(shareId: string): Promise<void>;
  /** The region of the device's locale, or an empty string. */
  getRegionCode(): string;
  /** iOS only: runs Vision on the `ph://` asset at `uri`. */
  recognizeText(uri: string): Promise<NativeRecognizedLine[]>;
  /** iOS only: the pasteboard's URL item, or an empty string. */
  readClipboardUrl(): Promise<string>;
  /** Does nothing on Android, whose manifest turns backups off. */
  excludeDatabaseFromBackup(directoryName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WinnowDevice');
