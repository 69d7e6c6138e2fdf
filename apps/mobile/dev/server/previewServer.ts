import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PassThrough } from 'node:stream';

import fastifyProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import { AppError } from '@paperdesk/contracts';
import { getEnginePageDirectory } from '@paperdesk/node-host/enginePage';
import Fastify, { type FastifyInstance } from 'fastify';

import type { CallEvent, PreviewConfig } from '../protocol';
import { createNodeAdapters, type NodeAdapters } from './nodeAdapters';
import { rejectOtherOrigins } from './sameOriginGuard';

const MAX_CALL_BYTES = 2 ** 26;

interface PreviewOptions {
  port: number;
  storageDirectory: string;
  metroUrl: string;
  /** The conversion server's address. */
  serverUrl: string;
}

interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

function addCallRoute(app: FastifyInstance, adapters: NodeAdapters): void {
  type Route = { Params: { methodName: string }; Body: unknown[] };
  app.post<Route>('/api/calls/:methodName', ({ params, body }, reply) => {
    const events = new PassThrough();
    const sendEvent = (event: CallEvent): void => void events.write(`${JSON.stringify(event)}\n`);
    const controller = new AbortController();
    reply.raw.once('close', () => controller.abort());
    void adapters
      .callMethod(params.methodName, body, {
        signal: controller.signal,
        onProgress: (...progress) => sendEvent({ progress }),
      })
      .then(
        (result) => sendEvent({ result }),
        (error) => {
          const code = error instanceof AppError ? error.code : undefined;
          sendEvent({ error: { code, message: String(error) } });
        },
      )
      .finally(() => events.end());
    return reply.type('application/x-ndjson').send(events);
  });
}

function addPickedFileRoute(app: FastifyInstance, cacheDirectory: string): void {
  app.addContentTypeParser('application/octet-stream', (_request, _payload, done) => done(null));
  app.post('/api/picked-files', async (request) => {
    const fileName = randomUUID();
    await writeFile(path.join(cacheDirectory, fileName), request.raw);
    return fileName;
  });
}

function addStaticRoutes(app: FastifyInstance, documentDirectory: string): void {
  const canvasKitPath = createRequire(import.meta.url).resolve('canvaskit-wasm/full');
  app.register(fastifyStatic, { prefix: '/files/', root: documentDirectory });
  for (const [prefix, root] of Object.entries({
    '/engine/': getEnginePageDirectory(),
    '/canvaskit/': path.dirname(canvasKitPath),
  })) {
    app.register(fastifyStatic, { prefix, root, decorateReply: false });
  }
  app.get('/', (_request, reply) => reply.sendFile('index.html', import.meta.dirname));
}

/** Serves the preview page, the engine, the Node adapters and Metro from one loopback origin. */
export async function startPreviewServer(options: PreviewOptions): Promise<PreviewServer> {
  const documentDirectory = path.join(options.storageDirectory, 'documents');
  const cacheDirectory = path.join(options.storageDirectory, 'cache');
  await rm(cacheDirectory, { recursive: true, force: true });
  await mkdir(cacheDirectory, { recursive: true });
  await mkdir(documentDirectory, { recursive: true });
  const adapters = createNodeAdapters(documentDirectory, cacheDirectory);

  const app = Fastify({ bodyLimit: MAX_CALL_BYTES, forceCloseConnections: true });
  app.addHook('onRequest', rejectOtherOrigins);
  app.addHook('onClose', () => adapters.closeDatabases());
  app.post('/api/sessions', async (): Promise<PreviewConfig> => {
    await adapters.closeDatabases();
    return { serverUrl: options.serverUrl };
  });
  addCallRoute(app, adapters);
  addPickedFileRoute(app, cacheDirectory);
  addStaticRoutes(app, documentDirectory);
  app.register(fastifyProxy, {
    upstream: options.metroUrl,
    routes: ['/*'],
    websocket: true,
    // The first bundle can take minutes.
    undici: { headersTimeout: 0 },
  });

  const url = await app.listen({ host: '127.0.0.1', port: options.port });
  return { url, stop: () => app.close() };
}
