/** The subdirectories of a worker's directory. LibreOffice writes nowhere else. */
export const WORKER_SUBDIRECTORIES = {
  profile: 'profile',
  temporary: 'temporary',
  documents: 'documents',
};

interface LaunchCommand {
  executablePath: string;
  /** LibreOffice's own arguments follow these. */
  args: string[];
  /** The path at which the process sees `workerDirectory`. */
  mountDirectory: string;
}

/** Returns the command that runs `soffice` with access to `workerDirectory` and `socketPath`. */
export type Launcher = (workerDirectory: string, socketPath: string) => Promise<LaunchCommand>;
