import { zlibSync } from 'fflate';

/** For dictionaries and paths, the default level gains little and takes much longer. */
export function deflateQuickly(bytes: Uint8Array): Uint8Array {
  // By default, fflate allocates a hash table of up to 2 MB for each call.
  return zlibSync(bytes, { level: 2, mem: 2 });
}
