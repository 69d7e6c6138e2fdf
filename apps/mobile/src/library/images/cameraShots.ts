/**
 * A camera shot exists nowhere else. It waits in a directory that startup does not clean, until the
 * draft has a copy of it or the user has been told why not.
 */
import type { PickedFile } from '../../platform/pickers';
import { awaitWrite, discardFiles } from '../files';
import type { StagedFile } from '../importPdf';
import type { Library } from '../library';
import { readImageDraft } from './imageDraft';
import { detectFile, type DetectedFile } from './stagedFiles';

const SHOT_DIRECTORY = 'camera';

export async function storeCameraShot(
  { platform }: Library,
  { uri, name }: PickedFile,
): Promise<StagedFile> {
  const path = `${SHOT_DIRECTORY}/${platform.generateUuid()}.bin`;
  await awaitWrite(platform.fileSystem.importFile(uri, path));
  return { path, name };
}

/** Returns the shots that a terminated process did not add to the draft, and deletes the others. */
export async function recoverCameraShots(library: Library): Promise<StagedFile[]> {
  const fileNames = await library.platform.fileSystem.listDirectory(SHOT_DIRECTORY);
  const paths = fileNames.map((fileName) => `${SHOT_DIRECTORY}/${fileName}`);
  const addedPaths = new Set(readImageDraft(library)?.images.map(({ shotPath }) => shotPath));
  await discardFiles(
    library,
    paths.filter((path) => addedPaths.has(path)),
  );
  return paths.filter((path) => !addedPaths.has(path)).map((path) => ({ path, name: 'Photo' }));
}

/** Runs `action` on stored `shots`, and then deletes them. */
export async function withCameraShots<Result>(
  library: Library,
  shots: readonly StagedFile[],
  action: (files: DetectedFile[]) => Promise<Result>,
): Promise<Result> {
  try {
    const files = await Promise.all(shots.map((shot) => detectFile(library, shot)));
    return await action(files.map((file) => ({ ...file, isCameraShot: true })));
  } finally {
    await discardFiles(
      library,
      shots.map(({ path }) => path),
    );
  }
}
