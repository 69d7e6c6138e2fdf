import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { createInterface } from 'node:readline';

import { AppError } from '@paperdesk/contracts';
import { z } from 'zod';

const LENGTH_DIGIT_COUNT = 8;

const replySchema = z.union([z.object({ errorLine: z.int() }), z.object({ result: z.unknown() })]);

/** The commands of Worker.bas. */
type Command =
  | [name: 'listLocales' | 'describeSheets' | 'closeDocument']
  | [name: 'acceptChanges' | 'keepShapeAnchorsOnPage']
  | [name: 'deleteCroppedAreas', pixelsPerInch: number, namePrefix: string, hasSvgCrops: boolean]
  | [name: 'hasOnlyImagesWithin', pixelsPerInch: number]
  | [name: 'widenColumns', cellType: 'numbers' | 'all']
  | [name: 'loadDocument', url: string, filterName: string, filterOptions: string]
  | [name: 'hasManualColumnBreak', sheetIndex: number]
  | [name: 'fitSheet', sheetIndex: number, width: number, height: number, pageCount: number]
  | [name: 'exportText', url: string, shouldReduceImages: boolean]
  | [name: 'exportSheets', url: string, sheetIndexes: number[]];

/** Runs one command and returns its result. Calls must not overlap. */
export type RunCommand = (...command: Command) => Promise<unknown>;

export class WorkerExitError extends AppError {
  constructor(phase: string) {
    super('conversion_failed', `LibreOffice exited during ${phase}`);
  }
}

interface MacroListener {
  pipeName: string;
  socketPath: string;
  /** Resolves when the macro connects. */
  connection: Promise<RunCommand>;
  /** Deletes the socket file. An established connection stays open. */
  close(): void;
}

function createCommandRunner(socket: Socket): RunCommand {
  const lines = createInterface({ input: socket });
  // A killed process resets the connection, which is equivalent to closing it.
  socket.on('error', () => lines.close());
  lines.on('error', () => lines.close());
  const replies = lines[Symbol.asyncIterator]();

  return async (...command) => {
    const request = command.join('\t');
    socket.write(String(request.length).padStart(LENGTH_DIGIT_COUNT, '0') + request);
    const line = await replies.next().catch(() => null);
    if (line === null || line.done) throw new WorkerExitError(command[0]);
    const reply = replySchema.parse(JSON.parse(line.value));
    if ('errorLine' in reply) {
      throw new AppError(
        'conversion_failed',
        `${command[0]} failed at macro line ${reply.errorLine}`,
      );
    }
    return reply.result;
  };
}

export async function listenForMacro(): Promise<MacroListener> {
  const pipeName = `paperdesk-${randomUUID()}`;
  // LibreOffice derives this path from the pipe name, regardless of TMPDIR.
  const socketPath = `/tmp/OSL_PIPE_${process.getuid?.()}_${pipeName}`;
  const server = createServer().listen(socketPath);
  await once(server, 'listening');
  const socket = new Promise<Socket>((resolve) => server.once('connection', resolve));
  return {
    pipeName,
    socketPath,
    connection: socket.then(createCommandRunner),
    close: () => server.close(),
  };
}
