import { setTimeout } from 'node:timers/promises';

import { CLIENT_TIMEOUT_SECONDS, RetryLaterError } from '@paperdesk/contracts';
import type { FastifyInstance } from 'fastify';

/**
 * On SIGTERM or SIGINT, refuses new requests and closes `app` once the accepted ones are answered.
 * Node's own `close` would also wait for every connection that has not sent a request yet.
 */
export function enableGracefulShutdown(app: FastifyInstance): void {
  const pendingResponses = new Set<Promise<unknown>>();
  let isClosing = false;

  app.addHook('onRequest', async (_request, reply) => {
    if (isClosing) throw new RetryLaterError('server_busy', 1);
    const response = new Promise((resolve) => reply.raw.once('close', resolve));
    pendingResponses.add(response);
    void response.then(() => pendingResponses.delete(response));
  });

  async function closeApp(): Promise<void> {
    if (isClosing) return;
    isClosing = true;
    const deadline = setTimeout(CLIENT_TIMEOUT_SECONDS * 1_000, undefined, { ref: false });
    await Promise.race([Promise.all(pendingResponses), deadline]);
    await app.close();
  }

  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void closeApp());
}
