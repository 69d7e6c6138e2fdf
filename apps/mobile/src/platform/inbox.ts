import type { PickedFile } from './pickers';

export interface IncomingFile extends PickedFile {
  /** The type that the sender declared. */
  mimeType: string | null;
}

/** The files that other apps open in or share with this one. */
export interface Inbox {
  /**
   * Calls `listener` if files are waiting, and whenever more arrive. Returns the function that
   * removes it.
   */
  addArrivalListener(listener: () => void): () => void;
  /** Returns each waiting file once, as a temporary copy. The sender's original is not changed. */
  takeFiles(): Promise<IncomingFile[]>;
}
