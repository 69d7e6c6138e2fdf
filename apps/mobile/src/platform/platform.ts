import type { Archiver } from './archiver';
import type { CrashReporter } from './crashReporter';
import type { OpenDatabase } from './database';
import type { EngineTransport } from './engineTransport';
import type { FileExporter } from './fileExporter';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { ImageConverter } from './imageConverter';
import type { Inbox } from './inbox';
import type { Lifecycle } from './lifecycle';
import type { Network } from './network';
import type { FilePicker, ImagePicker } from './pickers';

/** Every device capability that the app uses. An entry point constructs it. */
export interface Platform {
  archiver: Archiver;
  crashReporter: CrashReporter;
  engineTransport: EngineTransport;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageConverter: ImageConverter;
  imagePicker: ImagePicker;
  inbox: Inbox;
  lifecycle: Lifecycle;
  network: Network;
  openDatabase: OpenDatabase;
  copyToClipboard: (text: string) => Promise<void>;
  generateUuid: () => string;
  /** Returns the BCP 47 tag of the phone's locale and the ISO 3166 code of its region. */
  getLocale: () => { languageTag: string; regionCode: string | null };
  /** Hides the app's content in the app switcher until the returned function is called. */
  hideInAppSwitcher: () => () => void;
  openSystemSettings: () => Promise<void>;
  /** Opens `url` in another app. `unsupported` means that no installed app accepts it. */
  openUrl: (url: string) => Promise<'opened' | 'unsupported'>;
}
