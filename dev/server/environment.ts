import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const PROJECT_ROOT = path.join(__dirname, '../..');
export const BACKEND_DIRECTORY = path.join(PROJECT_ROOT, 'backend');
export const DATA_DIRECTORY = path.join(PROJECT_ROOT, '.dev-data');
export const MEDIA_DIRECTORY = path.join(DATA_DIRECTORY, 'media');

type VariableName =
  | 'DATABASE_URL'
  | 'REDIS_URL'
  | 'DEV_DESK_USERNAME'
  | 'DEV_DESK_PASSWORD'
  | 'DEV_OPERATOR_TOKEN'
  | 'SERVER_HOST'
  | 'SERVER_PORT'
  | 'METRO_PORT'
  | 'PREVIEW_PORT'
  | 'FEED_SIMULATOR_PORT';

export type Environment = NodeJS.ProcessEnv & Record<VariableName, string>;

/** The process's environment, with the defaults of dev/development.env. */
export function loadEnvironment(): Environment {
  const defaults = parseEnv(readFileSync(path.join(PROJECT_ROOT, 'dev/development.env'), 'utf8'));
  return {
    ...(defaults as Environment),
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'config.settings',
    PYTHONPATH: BACKEND_DIRECTORY,
    PYTHONUNBUFFERED: '1',
  };
}
