import fc from 'fast-check';
import { afterAll, vi } from 'vitest';

// The files of a worker share the modules in node_modules, which take most of the import time.
// Each file gets its own instances of the project's modules, and no earlier file's settings.
afterAll(() => {
  fc.resetConfigureGlobal();
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
  vi.resetModules();
});
