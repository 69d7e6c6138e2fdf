import type { FastifyInstance } from 'fastify';

import type { JobQueue } from '../jobQueue';
import type { Metrics } from '../metrics';
import type { Converter } from '../office/converter';

interface MonitoringRouteOptions {
  converter: Converter;
  jobQueue: JobQueue;
  metrics: Metrics;
}

export async function registerMonitoringRoutes(
  app: FastifyInstance,
  { converter, jobQueue, metrics }: MonitoringRouteOptions,
): Promise<void> {
  app.get('/health', async () => ({ status: 'ok' }));

  app.get('/ready', async (_request, reply) => {
    if (converter.getWorkerCount() > 0) return { status: 'ok' };
    return reply.status(503).send({ status: 'unavailable' });
  });

  app.get('/metrics', async (_request, reply) => {
    metrics.workers.set(converter.getWorkerCount());
    metrics.jobs.set({ state: 'waiting' }, jobQueue.getWaitingCount());
    metrics.jobs.set({ state: 'running' }, jobQueue.getRunningCount());
    reply.type(metrics.registry.contentType);
    return metrics.registry.metrics();
  });
}
