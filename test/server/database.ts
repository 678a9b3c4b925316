import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { TestServer } from '../startServer';

export const runCommand = promisify(execFile);

/** Sets the plan as `set-plan` does, without the seconds that starting Python takes. */
export async function setPlan(server: TestServer, workspaceId: string, plan: 'free' | 'pro') {
  const statement = `
    UPDATE workspaces
    SET plan = '${plan}', seat_limit = ${plan === 'pro' ? 25 : 1},
      latest_version = latest_version + 1, version = latest_version + 1
    WHERE id = '${workspaceId}'`;
  await runCommand('psql', ['--no-psqlrc', '--command', statement, server.databaseUrl]);
}
