import { createListenerSet } from '../platform/listenerSet';

/** The passwords of unlocked documents, by document id. They exist only in memory. */
export class PasswordStore {
  private readonly passwords = new Map<string, string>();
  private readonly listeners = createListenerSet();
  readonly addListener = this.listeners.addListener;

  listDocumentIds(): string[] {
    return [...this.passwords.keys()];
  }

  getPassword(documentId: string): string | undefined {
    return this.passwords.get(documentId);
  }

  setPassword(documentId: string, password: string): void {
    this.passwords.set(documentId, password);
    this.listeners.notifyListeners();
  }

  deletePassword(documentId: string): void {
    if (this.passwords.delete(documentId)) this.listeners.notifyListeners();
  }
}
