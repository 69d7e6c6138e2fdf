import { addDraftImages } from '../../src/library/images/addDraftImages';
import { withStagedFiles } from '../../src/library/images/stagedFiles';

/** Adds the files at `absolutePaths` to the draft of a test library, as picked photos. */
export async function addPhotos({ library, device }, absolutePaths, options = {}) {
  const pickedFiles = await device.createPickedFiles(absolutePaths);
  return withStagedFiles(library, pickedFiles, (files) => addDraftImages(library, files, options));
}
