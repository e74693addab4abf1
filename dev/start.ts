/** `npm run dev`: prepares the database, then runs every development process until Ctrl-C. */
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { DEMO_ROAD_FILE } from './demo-data/demoRoad';
import {
  BACKEND_DIRECTORY,
  DATA_DIRECTORY,
  type Environment,
  loadEnvironment,
  MEDIA_DIRECTORY,
  PROJECT_ROOT,
} from './server/environment';
import { probePort, waitUntilResponding } from './server/network';
import {
  addDemoHistory,
  prepareDatabase,
  PrerequisiteError,
  UVICORN_ARGUMENTS,
} from './server/python';

const PORT_VARIABLES = [
  'SERVER_PORT',
  'METRO_PORT',
  'PREVIEW_PORT',
  'FEED_SIMULATOR_PORT',
] as const;

async function checkPorts(env: Environment): Promise<void> {
  for (const name of PORT_VARIABLES) {
    await probePort(Number(env[name])).catch((error: Error) => {
      throw new PrerequisiteError(
        `Cannot use port ${env[name]}. Stop what uses it, or set ${name} (${error.message}).`,
      );
    });
  }
}

function getCommands(env: Environment): ConcurrentlyCommandInput[] {
  const uvicorn = `.venv/bin/python ${UVICORN_ARGUMENTS.join(' ')}`;
  const celery = '.venv/bin/python -m celery --app config --quiet';
  const beatSchedule = path.join(DATA_DIRECTORY, 'celery-beat');
  return [
    {
      name: 'server',
      command: `${uvicorn} --reload --host ${env.SERVER_HOST} --port ${env.SERVER_PORT}`,
      cwd: BACKEND_DIRECTORY,
    },
    {
      name: 'celery',
      command: `${celery} worker --pool threads --beat --schedule "${beatSchedule}"`,
      cwd: BACKEND_DIRECTORY,
    },
    { name: 'feed', command: 'tsx dev/feed-simulator/main.ts' },
    { name: 'metro', command: `react-native start --no-interactive --port ${env.METRO_PORT}` },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mjs --port ${env.PREVIEW_PORT}`,
    },
  ].map(command => ({ ...command, env }));
}

async function printAddressesWhenReady(env: Environment, signal: AbortSignal): Promise<void> {
  const previewUrl = `http://localhost:${env.PREVIEW_PORT}`;
  const serverUrl = `http://localhost:${env.SERVER_PORT}`;
  const metroUrl = `http://localhost:${env.METRO_PORT}`;
  // The simulator listens only after it has published its first data to the server.
  const simulatorUrl = `http://127.0.0.1:${env.FEED_SIMULATOR_PORT}/feed-simulator/health`;
  const urls = [previewUrl, `${metroUrl}/status`, simulatorUrl];
  await Promise.all(urls.map(url => waitUntilResponding(url, signal)));

  console.log(`
Corsia is running. Ctrl-C stops everything.

  App preview    ${previewUrl}
  Operator desk  ${serverUrl}/desk/  (user: ${env.DEV_DESK_USERNAME}, password: ${env.DEV_DESK_PASSWORD})
  API            ${serverUrl}
  Metro          ${metroUrl}  (for npm run android and npm run ios)
`);
}

async function runProcesses(env: Environment): Promise<void> {
  const { result } = concurrently(getCommands(env), {
    cwd: PROJECT_ROOT,
    killOthersOn: ['failure', 'success'],
    prefixColors: ['cyan', 'green', 'yellow', 'magenta', 'blue'],
    padPrefix: true,
  });
  const exitController = new AbortController();
  printAddressesWhenReady(env, exitController.signal).catch((error: Error) => {
    if (!exitController.signal.aborted) {
      console.error(error.message);
    }
  });
  // concurrently has already printed which process failed.
  process.exitCode = await result.then(
    () => 0,
    () => 1,
  );
  exitController.abort();
}

async function main(): Promise<void> {
  const defaults = loadEnvironment();
  const env: Environment = {
    MEDIA_ROOT: MEDIA_DIRECTORY,
    PUBLIC_URL: `http://localhost:${defaults.SERVER_PORT}`,
    ...defaults,
  };
  // npm changes to the project's root, and keeps the caller's directory in INIT_CWD.
  const roadFile = path.resolve(env.INIT_CWD ?? '.', env.ROAD_FILE || DEMO_ROAD_FILE);

  await checkPorts(env);
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  console.log(prepareDatabase(env, roadFile));
  console.log(addDemoHistory(env));
  await runProcesses(env);
}

main().catch((error: unknown) => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exitCode = 1;
});
