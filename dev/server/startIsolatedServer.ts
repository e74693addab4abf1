import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEMO_ROAD_FILE } from '../demo-data/demoRoad';
import { BACKEND_DIRECTORY, type Environment, loadEnvironment } from './environment';
import { probePort } from './network';
import { dropDatabase, prepareDatabase, PYTHON, UVICORN_ARGUMENTS } from './python';
import { startProcess } from './startProcess';

interface IsolatedServerOptions {
  /** `npm run dev` uses 0 and pytest 15. Servers on one index receive each other's broadcasts. */
  redisIndex: number;
  roadFile?: string;
  workerCount?: number;
}

export interface IsolatedServer {
  baseUrl: string;
  /** The server's environment, with the test credentials. */
  env: Environment;
  /** Stops the server, and deletes its database and media directory. */
  stop: () => Promise<void>;
}

function replacePath(url: string, pathname: string): string {
  return Object.assign(new URL(url), { pathname }).href;
}

/** The real server under uvicorn, with its own database, media directory and port. */
export async function startIsolatedServer({
  redisIndex,
  roadFile = DEMO_ROAD_FILE,
  workerCount = 1,
}: IsolatedServerOptions): Promise<IsolatedServer> {
  const defaults = loadEnvironment();
  const port = await probePort(0);
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'corsia-media-'));
  const env: Environment = {
    ...defaults,
    DATABASE_URL: replacePath(defaults.DATABASE_URL, `/corsia_isolated_${port}`),
    REDIS_URL: replacePath(defaults.REDIS_URL, `/${redisIndex}`),
    MEDIA_ROOT: mediaDirectory,
    SERVER_PORT: String(port),
    DEBUG: 'false',
  };
  const baseUrl = `http://127.0.0.1:${port}`;

  function deleteData(): void {
    rmSync(mediaDirectory, { recursive: true });
    dropDatabase(env);
  }

  try {
    prepareDatabase(env, roadFile);
    const stopUvicorn = await startProcess({
      command: PYTHON,
      commandArguments: [...UVICORN_ARGUMENTS, `--port=${port}`, `--workers=${workerCount}`],
      cwd: BACKEND_DIRECTORY,
      env,
      readyUrl: `${baseUrl}/health`,
    });
    return { baseUrl, env, stop: () => stopUvicorn().then(deleteData) };
  } catch (error) {
    deleteData();
    throw error;
  }
}
