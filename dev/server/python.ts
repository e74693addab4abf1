import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { BACKEND_DIRECTORY, type Environment } from './environment';

export const PYTHON = path.join(BACKEND_DIRECTORY, '.venv/bin/python');

export const UVICORN_ARGUMENTS = [
  '-m',
  'uvicorn',
  'config.asgi:application',
  '--log-level=warning',
];

/** Its message tells the developer what to install, start or change. */
export class PrerequisiteError extends Error {}

function runDatabaseScript(scriptArguments: string[], env: Environment): string {
  if (!existsSync(PYTHON)) {
    throw new PrerequisiteError(
      "The server's packages are missing. Run: poetry -C backend install",
    );
  }
  const script = path.join(__dirname, 'database.py');
  const result = spawnSync(PYTHON, [script, ...scriptArguments], { env, encoding: 'utf8' });
  if (result.status !== 0) {
    throw new PrerequisiteError(result.error?.message ?? result.stderr.trim());
  }
  return result.stdout.trim();
}

/** Creates and migrates the database, imports the road and adds the test accounts. */
export function prepareDatabase(env: Environment, roadFile: string): string {
  return runDatabaseScript(['prepare', roadFile], env);
}

/** Imports synthetic travel times, so that the app has usual times from the first run. */
export function addDemoHistory(env: Environment): string {
  return runDatabaseScript(['demo-history'], env);
}

export function dropDatabase(env: Environment): void {
  runDatabaseScript(['drop'], env);
}
