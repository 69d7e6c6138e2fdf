import { connect } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { listenForMacro, WorkerExitError } from '../src/office/macroChannel';

test.each([
  ['before the command', (socket) => socket.destroy()],
  ['after reading the command', (socket) => socket.once('data', () => socket.destroy())],
])('every command rejects once the macro disconnects %s', async (_moment, disconnect) => {
  const listener = await listenForMacro();
  onTestFinished(() => void listener.close());
  const macroSocket = connect(listener.socketPath);
  const runCommand = await listener.connection;

  disconnect(macroSocket);

  const errors = [
    await runCommand('describeSheets').catch((error) => error),
    await runCommand('closeDocument').catch((error) => error),
  ];
  expect(errors).toEqual([expect.any(WorkerExitError), expect.any(WorkerExitError)]);
});
