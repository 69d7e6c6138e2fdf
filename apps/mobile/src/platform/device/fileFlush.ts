import { requireNativeModule } from 'expo';

interface FileFlushModule {
  /** Calls fsync, which expo-file-system lacks. */
  flushFile(uri: string): Promise<void>;
}

/** The native code is in modules/file-flush. */
export const fileFlush = requireNativeModule<FileFlushModule>('FileFlush');
