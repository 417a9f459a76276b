// Prepares the development database, then runs the API, the jobs, Metro and the preview until Ctrl-C.
import concurrently from 'concurrently';
import path from 'node:path';

import {
  DATABASE_URL,
  ROOT_DIRECTORY,
  runServerCommand,
  SERVER_DIRECTORY,
} from './serverEnvironment';

const API_PORT = 5001;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
// The dev server shows sent codes and mail to anyone, so only `--lan` exposes it to other devices.
const isOpenToLan = process.argv.includes('--lan');
const apiHost = isOpenToLan ? '0.0.0.0' : '127.0.0.1';
const metroHostOption = isOpenToLan ? '--lan' : '--localhost';

runServerCommand('flask', ['--app', 'dev.wsgi', 'prepare-database'], {
  DATABASE_URL,
});

console.log(`
  Preview  http://localhost:${PREVIEW_PORT}  (test logins are in its control panel)
  API      http://localhost:${API_PORT}
  Metro    http://localhost:${METRO_PORT}  (for a development build; a phone needs: npm run dev -- --lan)
`);

const server = { cwd: SERVER_DIRECTORY, env: { DATABASE_URL } };
const { result } = concurrently(
  [
    {
      ...server,
      name: 'api',
      command: `.venv/bin/gunicorn --bind ${apiHost}:${API_PORT} --workers 1 --reload --graceful-timeout 1 dev.wsgi:app`,
    },
    {
      ...server,
      name: 'jobs',
      command: '.venv/bin/flask --app dev.wsgi run-jobs',
    },
    {
      name: 'metro',
      command: `expo start --dev-client ${metroHostOption} --port ${METRO_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'dev', 'phone'),
    },
    {
      name: 'preview',
      command: `expo start --localhost --port ${PREVIEW_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'dev', 'preview'),
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => {
  process.exitCode = 1;
});
