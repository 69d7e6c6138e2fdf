export interface ImageConverter {
  /** Writes the HEIC image at `inputPath` as an upright JPEG. `jpgQuality` is 1 to 100. */
  convertToJpeg(inputPath: string, outputPath: string, jpgQuality: number): Promise<void>;
}
