import type { File, FileHandle, FileMode } from 'expo-file-system';

const COPY_CHUNK_BYTES = 2 ** 22;

export async function withHandle<Result>(
  file: File,
  mode: FileMode,
  action: (handle: FileHandle) => Result | Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await action(handle);
  } finally {
    handle.close();
  }
}

/** Writes `length` bytes of `input`, starting at `offset`, at the current offset of `output`. */
export function copyRange(
  input: FileHandle,
  output: FileHandle,
  { offset, length }: { offset: number; length: number },
): void {
  input.offset = offset;
  let remainingLength = length;
  while (remainingLength > 0) {
    const chunk = input.readBytes(Math.min(remainingLength, COPY_CHUNK_BYTES));
    if (chunk.length === 0) throw new RangeError(`input ends before offset ${offset + length}`);
    output.writeBytes(chunk);
    remainingLength -= chunk.length;
  }
}
