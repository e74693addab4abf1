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

/** Resolves, once the process is ready, to the function that stops it. */
export async function startProcess(options: ProcessOptions): Promise<() => Promise<void>> {
  const { command, commandArguments, cwd, env, readyUrl } = options;
  const child = spawn(command, commandArguments, { cwd, env, stdio: 'inherit' });
  const exitController = new AbortController();
  const exited = once(child, 'exit').then(() => exitController.abort(`${command} exited`));

  async function stopProcess(): Promise<void> {
    child.kill();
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
