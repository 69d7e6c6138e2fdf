import type { FilePicker, ImagePicker, PickedFile, PickResult } from '../../src/platform/pickers';
import { storePickedFile } from './serverApi';

/** Some desktop systems have no MIME type for HEIC. */
const PHOTO_TYPES = ['image/*', '.heic', '.heif'];

function openFileInput(acceptedTypes: readonly string[], allowMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes.join(',');
  input.multiple = allowMultiple;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function pickFiles(
  acceptedTypes: readonly string[],
  maxCount: number,
): Promise<PickedFile[]> {
  const files = (await openFileInput(acceptedTypes, maxCount > 1)).slice(0, maxCount);
  return Promise.all(
    files.map(async (file) => ({ uri: await storePickedFile(file), name: file.name })),
  );
}

async function pickPhotos(maxCount: number): Promise<PickResult> {
  const files = await pickFiles(PHOTO_TYPES, maxCount);
  return files.length > 0 ? { status: 'picked', files } : { status: 'cancelled' };
}

export const inputFilePicker: FilePicker = {
  pickFiles: ({ mimeTypes, allowMultiple }) => pickFiles(mimeTypes, allowMultiple ? Infinity : 1),
};

export const inputImagePicker: ImagePicker = {
  pickPhotos,
  takePhoto: () => pickPhotos(1),
  getPendingPhotos: async () => [],
};
