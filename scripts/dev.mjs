/** Prepares the development database, then runs the API, the worker, the scheduler and Expo. */
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

const API_PORT = 8000;

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' }, 'no-simulation': { type: 'boolean' } },
});
const host = options.lan ? '0.0.0.0' : '127.0.0.1';
const env = { ...process.env, SIMULATE_MARKET: String(!options['no-simulation']) };

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function isPortFree(port) {
  return new Promise((resolve) => {
    const server = createServer().on('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

if (!existsSync('backend/.venv')) {
  exitWithError('The server’s packages are missing. Run `poetry -C backend install` with Poetry 2.');
}
if (!(await isPortFree(API_PORT))) {
  exitWithError(`Port ${API_PORT} is in use. Stop the process that listens on it.`);
}
const preparation = spawnSync('.venv/bin/python', ['-m', 'dev.prepare'], {
  cwd: 'backend',
  env,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

const celery = '.venv/bin/celery --quiet --app dev.worker';
const server = concurrently(
  [
    {
      name: 'api',
      command: `.venv/bin/uvicorn dev.main:api --host ${host} --port ${API_PORT} --no-access-log --reload --reload-dir app --reload-dir dev`,
    },
    // Reports have their own worker, so that a long import or sync cannot delay them.
    { name: 'reports', command: `${celery} worker --hostname reports --queues reports --concurrency 1` },
    { name: 'worker', command: `${celery} worker --hostname worker --queues default,syncs --concurrency 3` },
    { name: 'scheduler', command: `${celery} beat` },
  ].map((command) => ({ ...command, cwd: 'backend', env })),
  { killOthersOn: ['failure'], prefixColors: 'auto' },
);

// Expo keeps the terminal, which its QR code and keyboard commands need.
const expo = spawn('expo', ['start', 'dev', '--go', options.lan ? '--lan' : '--localhost'], {
  cwd: 'frontend',
  stdio: 'inherit',
});
expo.on('exit', () => server.commands.forEach((command) => command.kill()));
await server.result.catch(() => (process.exitCode = 1));
expo.kill();
