import type { Database } from '../../src/platform/database';
import type { Platform } from '../../src/platform/platform';

/**
 * Simulates one process of the app. After `terminate`, calls through the returned platform have no
 * effect and never settle, so unfinished work cannot reach the storage of the next process.
 */
export function startAppProcess(platform: Platform) {
  const pendingCalls = new Set<Promise<unknown>>();
  const openDatabases = new Set<Database>();
  const termination = new AbortController();

  function guardMethods<Adapter extends object>(adapter: Adapter): Adapter {
    const entries = Object.keys(adapter).map((methodName) => [
      methodName,
      (...args) => {
        if (termination.signal.aborted) return new Promise(() => {});
        const result = adapter[methodName](...args);
        if (!(result instanceof Promise)) return result;
        // A test's spy may never settle, so only real calls delay the termination.
        if (!jest.isMockFunction(adapter[methodName])) pendingCalls.add(result);
        return result.finally(() => {
          pendingCalls.delete(result);
          if (termination.signal.aborted) return new Promise(() => {});
        });
      },
    ]);
    return Object.fromEntries(entries);
  }

  async function openDatabase(path: string) {
    const database = await platform.openDatabase(path);
    openDatabases.add(database);
    return guardMethods(database);
  }

  return {
    platform: {
      ...platform,
      ...guardMethods({ openDatabase }),
      archiver: guardMethods(platform.archiver),
      engineTransport: guardMethods(platform.engineTransport),
      fileExporter: guardMethods(platform.fileExporter),
      fileSystem: guardMethods(platform.fileSystem),
      imageConverter: guardMethods(platform.imageConverter),
      network: guardMethods({
        isConnected: () => platform.network.isConnected(),
        uploadFile: (request, { signal, onProgress }) =>
          platform.network.uploadFile(request, {
            signal: AbortSignal.any([signal, termination.signal]),
            onProgress,
          }),
      }),
    },
    hasPendingCalls: () => pendingCalls.size > 0,
    async terminate() {
      termination.abort();
      await Promise.allSettled(pendingCalls);
      await Promise.all([...openDatabases].map((database) => database.close()));
    },
  };
}
