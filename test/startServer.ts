import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const START_TIMEOUT_MS = 90_000;

export interface TestServer {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  /** Runs the server's Python with its environment, for example `-m jobslip.cli set-plan`. */
  runPython(...args: string[]): Promise<string>;
  /** Kills the process and keeps the database. */
  kill(): Promise<void>;
  /** Starts the process again after `kill`. */
  start(): Promise<void>;
  /** Kills the process and deletes the database and the media directory. */
  destroy(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await new Promise((resolve) => listener.close(resolve));
  return port;
}

function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = `/jobslip_test_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  let output = '';
  child.stderr?.on('data', (chunk) => (output = (output + chunk).slice(-4000)));
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(100);
  }
  child.kill('SIGKILL');
  throw new Error(`The server at ${url} did not become healthy:\n${output}`);
}

/** Starts the server's dev entry on a new database and a free loopback port. */
export async function startServer({ hasDemoData = false } = {}): Promise<TestServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const databaseUrl = createDatabaseUrl();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'jobslip-media-'));
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      HOST: '127.0.0.1',
      PORT: String(port),
    },
  };
  let child: ChildProcess;

  const server: TestServer = {
    url,
    databaseUrl,
    mediaDirectory,
    runPython: async (...args) => (await promisify(execFile)(PYTHON, args, options)).stdout,
    async start() {
      const args = ['-m', 'dev.main', ...(hasDemoData ? [] : ['--no-demo-data'])];
      child = spawn(PYTHON, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
      await waitUntilHealthy(url, child);
    },
    async kill() {
      if (!isRunning(child)) return;
      child.kill('SIGKILL');
      await once(child, 'exit');
    },
    async destroy() {
      await server.kill();
      await server.runPython('-m', 'dev.drop_database');
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
  await server.start();
  return server;
}
