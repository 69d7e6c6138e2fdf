import { lstat, mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FastifyBaseLogger } from 'fastify';

const DIRECTORY_NAME_PATTERN = /^paperdesk-(upload|worker)-/;
const MAX_AGE_MS = 5 * 60_000;
const CLEANUP_INTERVAL_MS = 30_000;

/** Creates a directory in TMPDIR that only the server's user can read. */
export function createTemporaryDirectory(purpose: 'upload' | 'worker'): Promise<string> {
  return mkdtemp(path.resolve(tmpdir(), `paperdesk-${purpose}-`));
}

export function deletePath(targetPath: string): Promise<void> {
  return rm(targetPath, { recursive: true, force: true, maxRetries: 3 });
}

export async function clearDirectory(directory: string): Promise<void> {
  const names = await readdir(directory);
  await Promise.all(names.map((name) => deletePath(path.join(directory, name))));
}

/**
 * Renews the modification time of `directory`, so that no server that shares TMPDIR deletes it.
 * Returns the function that stops the renewal.
 */
export function scheduleRenewal(directory: string, onError: () => void): () => void {
  const timer = setInterval(() => {
    utimes(directory, new Date(), new Date()).catch(onError);
  }, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}

async function deleteIfExpired(directory: string): Promise<void> {
  // A request can delete its directory after the listing.
  const stats = await lstat(directory).catch(() => null);
  if (stats !== null && Date.now() - stats.mtimeMs > MAX_AGE_MS) await deletePath(directory);
}

async function deleteExpiredDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => DIRECTORY_NAME_PATTERN.test(name));
  await Promise.all(names.map((name) => deleteIfExpired(path.join(tmpdir(), name))));
}

/** Deletes what a killed server left, now and periodically. Returns the function that stops it. */
export function scheduleCleanup(logger: FastifyBaseLogger): () => void {
  function runCleanup(): void {
    deleteExpiredDirectories().catch((error) => {
      logger.error({ err: error }, 'cleanup of temporary files failed');
    });
  }
  runCleanup();
  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}
