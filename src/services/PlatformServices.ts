import type { SqlConnection } from '../types/sql';
import type { AppLifecycle } from './AppLifecycle';
import type { ClipboardService } from './ClipboardService';
import type { Clock } from './Clock';
import type { ConfirmationDialog } from './ConfirmationDialog';
import type { ExternalActions } from './ExternalActions';
import type { Haptics } from './Haptics';
import type { PhotoLibrary } from './PhotoLibrary';
import type { ShareInbox } from './ShareInbox';
import type { SystemAppearance } from './SystemAppearance';
import type { TextRecognizer } from './TextRecognizer';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface PlatformServices {
  openDatabase(): Promise<SqlConnection>;
  /** The device's ISO 3166-1 alpha-2 region, for national phone numbers. */
  getRegionCode(): string | undefined;
  appearance: SystemAppearance;
  clipboard: ClipboardService;
  clock: Clock;
  confirmationDialog: ConfirmationDialog;
  externalActions: ExternalActions;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  photoLibrary: PhotoLibrary;
  shareInbox: ShareInbox;
  textRecognizer: TextRecognizer;
}
