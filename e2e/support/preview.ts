import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Environment, PROJECT_ROOT } from '../../dev/server/environment';
import { probePort } from '../../dev/server/network';
import { startProcess } from '../../dev/server/startProcess';

const VITE = path.join(PROJECT_ROOT, 'node_modules/.bin/vite');

interface Preview {
  url: string;
  stop: () => Promise<void>;
}

/**
 * Serves a bundle of the preview on a free port. A bundle loads faster than the development
 * server's modules, and an edit during the run does not change it.
 */
export async function startPreview(env: Environment): Promise<Preview> {
  const directory = mkdtempSync(path.join(tmpdir(), 'corsia-preview-'));
  const options = ['--config=dev/preview/vite.config.mjs', `--outDir=${directory}/bundle`];
  // Vite allows one build and one preview for each cache directory, so each run has its own.
  const viteEnv = { ...env, PREVIEW_CACHE_DIRECTORY: `${directory}/cache` };
  // React's development build, because the tests check for its warnings.
  const buildEnv = { ...viteEnv, NODE_ENV: 'development' };
  execFileSync(VITE, ['build', ...options], { cwd: PROJECT_ROOT, env: buildEnv, stdio: 'inherit' });

  const port = await probePort(0);
  const url = `http://localhost:${port}`;
  const stopVite = await startProcess({
    command: VITE,
    // Silent, because the proxy logs an error whenever a test closes a page with an open socket.
    commandArguments: ['preview', ...options, `--port=${port}`, '--logLevel=silent'],
    cwd: PROJECT_ROOT,
    env: viteEnv,
    readyUrl: url,
  });
  return { url, stop: () => stopVite().then(() => rmSync(directory, { recursive: true })) };
}
