/** A file that the user chose. Pass `uri` to `FileSystem.importFile`, once. */
export interface PickedFile {
  uri: string;
  name: string;
}

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' }
  | { status: 'permission_denied' };

export interface ImagePicker {
  /** Returns at most `maxCount` photos, in the order of selection. */
  pickPhotos(maxCount: number): Promise<PickResult>;
  /** `jpgQuality` is 1 to 100. */
  takePhoto(jpgQuality: number): Promise<PickResult>;
  /** Returns the photos that arrived after Android terminated the app with the picker open. */
  getPendingPhotos(): Promise<PickedFile[]>;
}

export interface FilePicker {
  /** Returns an empty array if the user cancels. */
  pickFiles(options: {
    mimeTypes: readonly string[];
    allowMultiple: boolean;
  }): Promise<PickedFile[]>;
}
