import type { FastifyReply, FastifyRequest } from 'fastify';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

function isSameOrigin({ headers, hostname, method, url }: FastifyRequest): boolean {
  // Any other name that resolves to loopback is DNS rebinding.
  if (!LOOPBACK_HOSTNAMES.includes(hostname)) return false;
  if (headers.origin !== undefined) return headers.origin === `http://${headers.host}`;
  // Browsers omit Origin only from GET and HEAD requests.
  if (method !== 'GET' && method !== 'HEAD') return false;
  if (url === '/' && headers['sec-fetch-dest'] === 'document') return true;
  return ['same-origin', 'none', undefined].includes(headers['sec-fetch-site']?.toString());
}

/** An `onRequest` hook that keeps pages of other origins away from the preview's documents. */
export async function rejectOtherOrigins(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  if (!isSameOrigin(request)) await reply.code(403).send('Cross-origin request');
}
