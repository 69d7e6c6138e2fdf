import { RetryLaterError } from '@paperdesk/contracts';
import type { FastifyBaseLogger } from 'fastify';
import { Redis } from 'ioredis';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

import type { Config } from '../config';

const WINDOW_SECONDS = 3_600;
const REDIS_TIMEOUT_MS = 1_000;

export interface RateLimiter {
  /** Counts one request. Throws `rate_limited` if it exceeds either limit. */
  countRequest(installId: string, ipAddress: string): Promise<void>;
  close(): void;
}

/** An IPv6 client controls a whole /64 network. */
export function getAddressKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

async function connectRedis(url: string, logger: FastifyBaseLogger): Promise<Redis> {
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    commandTimeout: REDIS_TIMEOUT_MS,
  });
  redis.on('error', (error) => logger.warn({ err: error }, 'Redis is unavailable'));
  // The listener above logs a failure, and the client keeps reconnecting.
  await redis.connect().catch(() => undefined);
  return redis;
}

export async function createRateLimiter(
  config: Config,
  logger: FastifyBaseLogger,
): Promise<RateLimiter> {
  const redis = config.REDIS_URL ? await connectRedis(config.REDIS_URL, logger) : null;

  function createCounter(name: string, points: number): RateLimiterMemory | RateLimiterRedis {
    const options = { keyPrefix: `paperdesk:${name}`, points, duration: WINDOW_SECONDS };
    const localCounter = new RateLimiterMemory(options);
    if (redis === null) return localCounter;
    return new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: localCounter });
  }

  const ipCounter = createCounter('ip', config.RATE_LIMIT_PER_IP);
  const installCounter = createCounter('install', config.RATE_LIMIT_PER_INSTALL);
  return {
    async countRequest(installId, ipAddress) {
      try {
        // The address is counted first, which bounds the number of ids that it can create.
        await ipCounter.consume(getAddressKey(ipAddress));
        await installCounter.consume(installId);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RetryLaterError('rate_limited', Math.ceil(rejection.msBeforeNext / 1_000));
      }
    },
    close: () => redis?.disconnect(),
  };
}
