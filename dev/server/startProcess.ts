import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { waitUntilResponding } from './network';

interface ProcessOptions {
  command: string;
  commandArguments: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
  /** Answers with a 2xx status once the process is ready. */
  readyUrl: string;
}

type StopProcess = (signal?: NodeJS.Signals) => Promise<void>;

/** Resolves, once the process is ready, to the function that stops it. */
export async function startProcess(options: ProcessOptions): Promise<StopProcess> {
  const { command, commandArguments, cwd, env, readyUrl } = options;
  const child = spawn(command, commandArguments, { cwd, env, stdio: 'inherit' });
  // Rejects when `command` is not installed.
  await once(child, 'spawn');
  const exitController = new AbortController();
  const exited = once(child, 'exit').then(() => exitController.abort(`${command} exited`));

  async function stopProcess(signal?: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exited;
  }

  try {
    await waitUntilResponding(readyUrl, exitController.signal);
  } catch (error) {
    await stopProcess();
    throw error;
  }
  return stopProcess;
}
