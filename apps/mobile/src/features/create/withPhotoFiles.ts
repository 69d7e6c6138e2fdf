import { storeCameraShot, withCameraShots } from '../../library/images/cameraShots';
import { withStagedFiles, type DetectedFile } from '../../library/images/stagedFiles';
import type { Library } from '../../library/library';
import type { PickedFile } from '../../platform/pickers';
import type { PhotoSource } from './usePickPhotos';

/** Moves `photos` into private storage, runs `action` on them, and then deletes them. */
export async function withPhotoFiles<Result>(
  library: Library,
  source: PhotoSource,
  photos: readonly PickedFile[],
  action: (files: DetectedFile[]) => Promise<Result>,
): Promise<Result> {
  if (source === 'photos') return withStagedFiles(library, photos, action);
  const shots = await Promise.all(photos.map((photo) => storeCameraShot(library, photo)));
  return withCameraShots(library, shots, action);
}
