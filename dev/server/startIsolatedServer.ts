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

/** A new database with the road and the test accounts, a media directory and a free port. */
export async function prepareIsolatedData({
  redisIndex,
  roadFile = DEMO_ROAD_FILE,
}: IsolatedServerOptions): Promise<{ env: Environment; deleteData: () => void }> {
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

  function deleteData(): void {
    rmSync(mediaDirectory, { recursive: true });
    dropDatabase(env);
  }

  try {
    prepareDatabase(env, roadFile);
  } catch (error) {
    deleteData();
    throw error;
  }
  return { env, deleteData };
}

/** The real server under uvicorn, on isolated data. */
export async function startIsolatedServer(options: IsolatedServerOptions): Promise<IsolatedServer> {
  const { env, deleteData } = await prepareIsolatedData(options);
  const baseUrl = `http://127.0.0.1:${env.SERVER_PORT}`;
  try {
    const stopUvicorn = await startProcess({
      command: PYTHON,
      commandArguments: [...UVICORN_ARGUMENTS, `--port=${env.SERVER_PORT}`],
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
