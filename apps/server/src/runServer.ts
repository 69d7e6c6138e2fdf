import { CLIENT_TIMEOUT_SECONDS, type ErrorResponse } from '@paperdesk/contracts';
import fastify, { type FastifyInstance } from 'fastify';

import type { Config } from './config';
import type { ProtectRequest } from './entryPoints/protectThread';
import { registerDocumentRoutes } from './http/documentRoutes';
import { sendError, serializeError } from './http/errors';
import { enableGracefulShutdown } from './http/gracefulShutdown';
import { registerMonitoringRoutes } from './http/monitoringRoutes';
import { createRateLimiter } from './http/rateLimiter';
import { createJobQueue } from './jobQueue';
import { createMetrics } from './metrics';
import { startConverter } from './office/converter';
import type { Launcher } from './office/launcher';
import { scheduleCleanup } from './temporaryFiles';
import { createThreadPool } from './threads/threadPool';

function createApp(config: Config): FastifyInstance {
  const app = fastify({
    logger: {
      level: config.LOG_LEVEL,
      serializers: {
        err: serializeError,
        // The default would log the client's address and a URL of its choice.
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      },
    },
    trustProxy: config.TRUSTED_PROXIES,
    requestTimeout: CLIENT_TIMEOUT_SECONDS * 1_000,
    // Frees the PDF of a client that has stopped reading.
    connectionTimeout: CLIENT_TIMEOUT_SECONDS * 1_000,
    return503OnClosing: false,
    forceCloseConnections: true,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_request, reply) => {
    reply.status(404).send({ code: 'failed' } satisfies ErrorResponse);
  });
  return app;
}

/** Starts the workers, then listens. */
export async function runServer(config: Config, launcher: Launcher): Promise<void> {
  const app = createApp(config);
  const logger = app.log;
  const metrics = createMetrics();
  const jobQueue = createJobQueue(config);
  const stopCleanup = scheduleCleanup(logger);
  const rateLimiter = await createRateLimiter(config, logger);
  const onWorkerStart = (): void => metrics.workerStarts.inc();
  const converter = await startConverter({ config, launcher, logger, onWorkerStart });
  const protectThreads = createThreadPool<ProtectRequest, Uint8Array>('protectThread', {
    minThreads: 0,
    maxThreads: config.WORKER_COUNT,
  });

  enableGracefulShutdown(app);
  app.addHook('onResponse', async (request, reply) => {
    const labels = { route: request.routeOptions.url ?? 'unknown', status: reply.statusCode };
    metrics.requestDuration.observe(labels, reply.elapsedTime / 1_000);
  });
  app.addHook('onClose', async () => {
    stopCleanup();
    rateLimiter.close();
    await Promise.all([converter.close(), protectThreads.close()]);
  });
  await app.register(registerDocumentRoutes, { converter, jobQueue, protectThreads, rateLimiter });
  await app.register(registerMonitoringRoutes, { converter, jobQueue, metrics, logLevel: 'error' });
  await app.listen({ host: config.HOST, port: config.PORT });
}
