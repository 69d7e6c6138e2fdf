import { allocateStruct } from './memory';
import type { Pdfium } from './pdfium';

/** By the m_Param of their FPDF_FILEACCESS. */
const fileContents = new Map<number, Uint8Array>();
let nextFileId = 1;

/** Registering a callback compiles a WebAssembly module, so all files share one. */
const blockReaders = new WeakMap<Pdfium, number>();

function addBlockReader({ pdfium: runtime }: Pdfium): number {
  return runtime.addFunction((fileId: number, offset: number, pointer: number, length: number) => {
    const content = fileContents.get(fileId);
    if (content === undefined) return 0;
    runtime.HEAPU8.set(content.subarray(offset, offset + length), pointer);
    return 1;
  }, 'iiiii');
}

/** Creates the FPDF_FILEACCESS through which PDFium reads `content` on demand. */
export function createFileAccess(
  pdfium: Pdfium,
  content: Uint8Array,
): { pointer: number; release: () => void } {
  const blockReader = blockReaders.get(pdfium) ?? addBlockReader(pdfium);
  blockReaders.set(pdfium, blockReader);
  const fileId = nextFileId++;
  // m_FileLen, m_GetBlock, m_Param.
  const pointer = allocateStruct(pdfium, [content.length, blockReader, fileId]);
  fileContents.set(fileId, content);
  return {
    pointer,
    release() {
      fileContents.delete(fileId);
      pdfium.pdfium.wasmExports.free(pointer);
    },
  };
}
