import type { OpenDatabase } from './database';
import type { EngineTransport } from './engineTransport';
import type { FileExporter } from './fileExporter';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { ImageConverter } from './imageConverter';
import type { Lifecycle } from './lifecycle';
import type { Network } from './network';
import type { FilePicker, ImagePicker } from './pickers';

/** Every device capability that the app uses. An entry point constructs it. */
export interface Platform {
  engineTransport: EngineTransport;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageConverter: ImageConverter;
  imagePicker: ImagePicker;
  lifecycle: Lifecycle;
  network: Network;
  openDatabase: OpenDatabase;
  generateUuid: () => string;
  /** Returns the BCP 47 tag of the phone's locale and the ISO 3166 code of its region. */
  getLocale: () => { languageTag: string; regionCode: string | null };
  openSystemSettings: () => Promise<void>;
}
