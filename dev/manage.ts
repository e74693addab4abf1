/** `npm run manage -- COMMAND`: runs manage.py on the database of `npm run dev`. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { BACKEND_DIRECTORY, loadEnvironment, MEDIA_DIRECTORY } from './server/environment';
import { PYTHON } from './server/python';

const script = path.join(BACKEND_DIRECTORY, 'manage.py');
const { error, status } = spawnSync(PYTHON, [script, ...process.argv.slice(2)], {
  // npm changes to the project's root, and keeps the caller's directory in INIT_CWD.
  cwd: process.env.INIT_CWD,
  env: { MEDIA_ROOT: MEDIA_DIRECTORY, ...loadEnvironment() },
  stdio: 'inherit',
});
if (error) {
  console.error(`${error.message}. Run: poetry -C backend install`);
}
process.exitCode = status ?? 1;
