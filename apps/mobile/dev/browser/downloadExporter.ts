import type { ExportedFile, FileExporter } from '../../src/platform/fileExporter';
import { fetchOrThrow, getFileUrl } from './serverApi';

const OBJECT_URL_LIFETIME_MS = 60_000;

async function downloadFiles(files: readonly ExportedFile[]): Promise<'saved'> {
  for (const { path, fileName } of files) {
    // The caller may delete `path` after this call, so the download reads from a copy in memory.
    const response = await fetchOrThrow(getFileUrl(path));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  }
  return 'saved';
}

export const downloadExporter: FileExporter = {
  async shareFiles(files) {
    await downloadFiles(files);
  },
  async deleteShareCopies() {},
  saveToDevice: (file) => downloadFiles([file]),
  async printFile(file) {
    await downloadFiles([file]);
  },
  saveToPhotos: downloadFiles,
};
