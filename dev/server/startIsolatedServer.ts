import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEMO_ROAD_FILE } from '../demo-data/demoRoad';
import { BACKEND_DIRECTORY, type Environment, loadEnvironment } from './environment';
import { probePort } from './network';
import { dropDatabase, prepareDatabase, PYTHON, UVICORN_ARGUMENTS } from './python';
import { startProcess } from './startProcess';

/** `npm run dev` uses 0, the benchmarks 12 and pytest 15. */
const TEST_REDIS_INDEX = 14;

interface IsolatedDataOptions {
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
}: IsolatedDataOptions): Promise<{ env: Environment; deleteData: () => void }> {
  const defaults = loadEnvironment();
  const databaseName = `corsia_isolated_${randomBytes(4).toString('hex')}`;
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'corsia-media-'));
  const env: Environment = {
    ...defaults,
    DATABASE_URL: replacePath(defaults.DATABASE_URL, `/${databaseName}`),
    REDIS_URL: replacePath(defaults.REDIS_URL, `/${redisIndex}`),
    MEDIA_ROOT: mediaDirectory,
    SERVER_PORT: String(await probePort(0)),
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

/** The real server under uvicorn, on isolated data. Any number can run at once. */
export async function startIsolatedServer(roadFile?: string): Promise<IsolatedServer> {
  const { env, deleteData } = await prepareIsolatedData({ redisIndex: TEST_REDIS_INDEX, roadFile });
  const baseUrl = `http://127.0.0.1:${env.SERVER_PORT}`;
  try {
    const stopUvicorn = await startProcess({
      command: PYTHON,
      commandArguments: [...UVICORN_ARGUMENTS, `--port=${env.SERVER_PORT}`],
      cwd: BACKEND_DIRECTORY,
      env: {
        ...env,
        DJANGO_SETTINGS_MODULE: 'isolated_settings',
        PYTHONPATH: [env.PYTHONPATH, __dirname].join(path.delimiter),
      },
      readyUrl: `${baseUrl}/health`,
    });
    return { baseUrl, env, stop: () => stopUvicorn().then(deleteData) };
  } catch (error) {
    deleteData();
    throw error;
  }
}
