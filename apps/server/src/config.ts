import { availableParallelism } from 'node:os';

import { CLIENT_TIMEOUT_SECONDS } from '@paperdesk/contracts';
import { z } from 'zod';

function defineInteger(minimum: number): z.ZodCoercedNumber {
  return z.coerce.number().int().min(minimum);
}

const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'expected an IP address or a CIDR range',
});

const configSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: defineInteger(0).max(65_535).default(8787),
  WORKER_COUNT: defineInteger(1).default(availableParallelism()),
  SPARE_WORKER_COUNT: defineInteger(0).default(4),
  QUEUE_SIZE: defineInteger(0).default(32),
  JOB_TIMEOUT_SECONDS: defineInteger(1).lt(CLIENT_TIMEOUT_SECONDS).default(60),
  RATE_LIMIT_PER_INSTALL: defineInteger(1).default(30),
  RATE_LIMIT_PER_IP: defineInteger(1).default(600),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(addressSchema))
    .default([]),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  SOFFICE_PATH: z.string().default('soffice'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
