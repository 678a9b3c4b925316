import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const PYTHON = 'server/.venv/bin/python';
const apiPort = process.env.PORT ?? '8000';
const expoPort = process.env.EXPO_PORT ?? '8081';

function findLocalAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

if (!existsSync(PYTHON)) {
  console.error(
    'The server’s packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
  );
  process.exit(1);
}

console.log(`Browser: http://localhost:${expoPort}`);
console.log(`Phone:   http://${findLocalAddress()}:${expoPort} (in a development build)`);
console.log(`API:     http://localhost:${apiPort}/docs`);

const { commands, result } = concurrently(
  [
    {
      name: 'api',
      command: '.venv/bin/python -m dev.main',
      cwd: 'server',
      env: { HOST: process.env.HOST ?? '0.0.0.0' },
    },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${expoPort}`,
      env: { EXPO_NO_METRO_LAZY: '1', EXPO_PUBLIC_API_PORT: apiPort },
    },
  ],
  {
    killOthersOn: ['failure', 'success'],
    // Detached, the processes get signals from this script only.
    spawn: (command, options) => spawn(command, { ...options, shell: true, detached: true }),
  },
);
result.catch(() => process.exit(1));

// By default Ctrl-C is forwarded as SIGINT, which aborts a shutdown that the API has already begun.
process.removeAllListeners('SIGINT');
process.on('SIGINT', () => commands.forEach((command) => command.kill('SIGTERM')));
