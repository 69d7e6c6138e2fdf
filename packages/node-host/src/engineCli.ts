/** Serves one engine request for each line of stdin, and prints one response line for each. */
import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import {
  AppError,
  type EngineMethod,
  type EngineParams,
  serializeError,
} from '@paperdesk/contracts';
import { z } from 'zod';

import { type EngineHost, startEngine } from './engineHost';

const USAGE_EXIT_CODE = 2;

/** The engine itself validates the method name and its parameters. */
const requestSchema = z.object({
  method: z.string().pipe(z.custom<EngineMethod>()),
  params: z.unknown().default({}).pipe(z.custom<EngineParams<EngineMethod>>()),
});

function parseRequest(line: string): z.infer<typeof requestSchema> {
  try {
    return requestSchema.parse(JSON.parse(line));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new AppError('invalid_request', `expected {"method", "params"}: ${reason}`);
  }
}

async function serveLine(engine: EngineHost, line: string): Promise<object> {
  try {
    const { method, params } = parseRequest(line);
    return { result: await engine.call(method, params) };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

function getRootDirectory(): string {
  const [argument] = process.argv.slice(2);
  // npm runs scripts in the package directory and passes the caller's directory as INIT_CWD.
  const rootDirectory = argument && path.resolve(process.env.INIT_CWD ?? '.', argument);
  if (rootDirectory && statSync(rootDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    return rootDirectory;
  }
  console.error('Usage: npm run -s engine -- <rootDirectory>\nrootDirectory must exist.');
  return process.exit(USAGE_EXIT_CODE);
}

const rootDirectory = getRootDirectory();
execSync('npm run --silent build --workspace packages/engine', {
  stdio: ['ignore', process.stderr, process.stderr],
});
const engine = await startEngine(rootDirectory);
try {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim() !== '') console.log(JSON.stringify(await serveLine(engine, line.trim())));
  }
} finally {
  await engine.close();
}
