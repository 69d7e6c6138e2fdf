import which from 'which';

import { parseConfig } from '../config';
import { createSandboxLauncher } from '../office/sandboxLauncher';
import { runServer } from '../runServer';

try {
  const config = parseConfig(process.env);
  const sofficePath = await which(config.SOFFICE_PATH, { nothrow: true });
  if (sofficePath === null) {
    throw new Error(`LibreOffice is missing: SOFFICE_PATH "${config.SOFFICE_PATH}" was not found.`);
  }
  await runServer(config, await createSandboxLauncher(sofficePath));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
