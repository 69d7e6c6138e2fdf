import { addDraftImages } from '../../../src/library/images/addDraftImages';
import {
  recoverCameraShots,
  storeCameraShot,
  withCameraShots,
} from '../../../src/library/images/cameraShots';
import { createDocumentFromDraft } from '../../../src/library/images/createFromDraft';
import {
  discardImageDraft,
  editImageDraft,
  readImageDraft,
} from '../../../src/library/images/imageDraft';
import { scanDraftImages } from '../../../src/library/images/scanDraftImages';
import { createDocumentFromPhotos } from '../../../src/library/pages/photoPages';
import { addDraftPhoto, PHOTO_BYTES, throwIfRejected, withPickedPhoto } from '../libraryActions';
import type { Scenario } from '../scenario';

function addCameraShots(library, shots) {
  return withCameraShots(library, shots, (files) => addDraftImages(library, files));
}

export const photoScenarios: Scenario[] = [
  { name: 'add a photo', run: addDraftPhoto },
  {
    name: 'add a camera shot',
    async run(app) {
      const shot = await storeCameraShot(app.library, app.createPickedFile('Photo', PHOTO_BYTES));
      throwIfRejected(await addCameraShots(app.library, [shot]));
    },
    resume: async ({ library }) => addCameraShots(library, await recoverCameraShots(library)),
  },
  {
    name: 'apply a scan filter',
    run({ library }) {
      const imagePath = readImageDraft(library).images[0].path;
      const scan = { corners: null, filter: 'grayscale' };
      return scanDraftImages(library, { imagePath, scan, otherImages: 'none' });
    },
  },
  { name: 'remove a photo', run: ({ library }) => editImageDraft(library, () => ({ images: [] })) },
  { name: 'discard the photos', run: ({ library }) => discardImageDraft(library) },
  { name: 'create from photos', run: ({ library }) => createDocumentFromDraft(library) },
  {
    name: 'import photos',
    run: (app) => withPickedPhoto(app, (files) => createDocumentFromPhotos(app.library, files)),
  },
];
