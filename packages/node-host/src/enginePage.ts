import path from 'node:path';

import { nodeRequire } from './nodeRequire';

/** Returns the directory with the built engine's `index.html`. Throws if there is no build. */
export function getEnginePageDirectory(): string {
  return path.dirname(nodeRequire.resolve('@paperdesk/engine/page/index.html'));
}
