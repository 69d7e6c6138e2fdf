/** Hermes provides this class, but React Native's types do not declare it. */
declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}
