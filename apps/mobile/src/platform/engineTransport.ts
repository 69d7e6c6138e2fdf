export interface EngineListener {
  onMessage(message: string): void;
  /** The page's process ended, or the page failed to load. An AppError `cause` is passed to callers. */
  onTerminated(cause?: unknown): void;
}

/** Carries strings to and from the page that runs the engine bundle. */
export interface EngineTransport {
  /** Loads the page, replacing any earlier page and its listener. */
  loadPage(listener: EngineListener): void;
  sendMessage(message: string): void;
}
