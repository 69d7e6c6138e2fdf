import {
  AppError,
  getErrorCode,
  HTTP_FAILURES,
  RetryLaterError,
  type ErrorResponse,
} from '@paperdesk/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Only an AppError's message is logged: a library's can quote a file name or content. */
export function serializeError(error: FastifyError): {
  type: string;
  code: string;
  message: string;
  stack: string;
} {
  const { name: type, code, message, stack = '' } = error;
  if (error instanceof AppError) return { type, code, message, stack: '' };
  const frames = stack.replace(message, '').match(/^ +at .+/gm) ?? [];
  return { type, code, message: '', stack: frames.join('\n') };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  // Fastify sets `statusCode` when it refuses a request before the route runs.
  const errorCode = (error.statusCode ?? 500) < 500 ? 'invalid_request' : getErrorCode(error);
  const failure = HTTP_FAILURES.find((candidate) => candidate.errorCode === errorCode);
  const status = failure?.status ?? 500;
  const body: ErrorResponse = { code: failure?.code ?? 'failed' };

  const logLevel = status >= 500 && errorCode !== 'cancelled' ? 'error' : 'info';
  request.log[logLevel]({ err: error }, 'request failed');
  if (error instanceof RetryLaterError) reply.header('Retry-After', error.retryAfterSeconds);
  // Phones read the response only after sending the whole body, so the rest is discarded.
  request.raw.unpipe().resume();
  reply.status(status).send(body);
}
