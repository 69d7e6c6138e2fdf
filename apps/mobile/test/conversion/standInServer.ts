import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type IncomingHttpHeaders } from 'node:http';

import { getFixturePath } from '@paperdesk/test-support/fixtures';

interface Reply {
  status: number;
  body: string | Buffer;
  headers?: Record<string, string>;
}

export const PDF_REPLY = { status: 200, body: readFileSync(getFixturePath('one-page.pdf')) };
/** The server reads the request and never answers, which exceeds any client timeout. */
export const NO_REPLY = null;

export function createErrorReply(status: number, code: string, headers?: Reply['headers']): Reply {
  return { status, headers, body: JSON.stringify({ code }) };
}

/** Stands in for the conversion server. It sends the queued replies in turn, then `PDF_REPLY`. */
export async function startStandInServer() {
  const replies: (Reply | typeof NO_REPLY)[] = [];
  const requests: {
    url?: string;
    headers: IncomingHttpHeaders;
    body: Buffer;
    isClosed: boolean;
  }[] = [];
  const server = createServer((request, response) => {
    const chunks: Buffer[] = [];
    request.on('data', (chunk) => chunks.push(chunk));
    request.on('end', () => {
      const { url, headers } = request;
      const received = { url, headers, body: Buffer.concat(chunks), isClosed: false };
      requests.push(received);
      response.on('close', () => (received.isClosed = true));
      const [reply = PDF_REPLY] = replies.splice(0, 1);
      if (reply !== NO_REPLY) response.writeHead(reply.status, reply.headers).end(reply.body);
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    queueReply: (reply: Reply | typeof NO_REPLY) => void replies.push(reply),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
