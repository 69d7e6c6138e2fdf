/** The passwords of unlocked documents, by document id. They exist only in memory. */
export class PasswordStore {
  private readonly passwords = new Map<string, string>();
  private readonly listeners = new Set<() => void>();

  listDocumentIds(): string[] {
    return [...this.passwords.keys()];
  }

  getPassword(documentId: string): string | undefined {
    return this.passwords.get(documentId);
  }

  setPassword(documentId: string, password: string): void {
    this.passwords.set(documentId, password);
    this.notifyListeners();
  }

  deletePassword(documentId: string): void {
    if (this.passwords.delete(documentId)) this.notifyListeners();
  }

  /** Returns the function that removes `listener`. */
  addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
