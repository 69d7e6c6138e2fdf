import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'route' | 'status'>;
  workerStarts: Counter;
  workers: Gauge;
  jobs: Gauge<'state'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  return {
    registry,
    requestDuration: new Histogram({
      name: 'paperdesk_request_duration_seconds',
      help: 'Duration of answered requests',
      labelNames: ['route', 'status'],
      buckets: [0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 90],
      registers,
    }),
    workerStarts: new Counter({
      name: 'paperdesk_worker_starts_total',
      help: 'LibreOffice processes started',
      registers,
    }),
    workers: new Gauge({ name: 'paperdesk_workers', help: 'LibreOffice processes', registers }),
    jobs: new Gauge({
      name: 'paperdesk_jobs',
      help: 'Jobs that are waiting or running',
      labelNames: ['state'],
      registers,
    }),
  };
}
