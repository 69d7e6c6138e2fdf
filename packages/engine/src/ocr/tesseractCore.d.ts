/** The part of tesseract.js-core, which has no types, that the worker uses. */
declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  /** Tesseract's C++ class of the same name. A method that returns a number returns 0 on success. */
  interface TessBaseAPI {
    Init(dataPath: string, language: string): number;
    SetVariable(name: string, value: string): boolean;
    /** Reads the file `/input`. */
    SetImageFile(exifOrientation: number, angle: number): number;
    Recognize(monitor: null): number;
    GetJSONText(): string;
  }

  export default function createTesseractCore(options: {
    wasmBinary: Uint8Array;
    TesseractProgress(percentage: number): void;
  }): Promise<{
    FS: {
      /** With `canOwn`, the file refers to `content` instead of a copy. */
      writeFile(path: string, content: Uint8Array, options: { canOwn: boolean }): void;
      unlink(path: string): void;
    };
    TessBaseAPI: new () => TessBaseAPI;
  }>;
}
