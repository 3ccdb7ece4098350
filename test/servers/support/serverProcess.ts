import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { get } from 'node:http';
import { type AddressInfo, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as waitForDuration } from 'node:timers/promises';

import { findProgram } from '../../support/findProgram';

export const LOOPBACK_HOST = '127.0.0.1';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** Runs the server, and kills its process group when standard input closes, so it never outlives this process. */
const WATCHDOG_SCRIPT = 'exec 3<&0; (read line <&3; kill -KILL -$$) & exec "$@"';

interface ServerCommand {
  program: string;
  args: string[];
  env?: Record<string, string>;
  /** From `createServerDirectory`. Deleted when the server stops. */
  directory: string;
  /** Responds with a status below 500 once the server is ready. */
  readyUrl: string;
  /** Runs once, after the first start. */
  setUp?: () => Promise<void>;
}

/** Resolves to the port that the system chose. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** A `host:port` that nothing listens on. */
export async function findFreeAddress() {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return `${LOOPBACK_HOST}:${port}`;
}

/** Its `data` and `state` are writable by anyone, because Apache and nginx drop root's privileges. */
export async function createServerDirectory(serverName: string) {
  const directory = await mkdtemp(path.join(tmpdir(), `bifold-${serverName}-`));
  await chmod(directory, 0o755);
  for (const name of ['data', 'state']) {
    await mkdir(path.join(directory, name));
    await chmod(path.join(directory, name), 0o777);
  }
  return directory;
}

export async function startServerProcess(command: ServerCommand) {
  let child: ChildProcess | undefined;

  async function killServer() {
    if (!isRunning(child)) return;
    // The negative pid addresses the server's own process group, which includes its workers.
    process.kill(-child.pid, 'SIGKILL');
    await once(child, 'close');
  }

  async function restartServer() {
    await killServer();
    // The server gets no inherited settings, such as a proxy or the developer's own credentials.
    const env = { PATH: process.env.PATH, HOME: command.directory, ...command.env };
    const args = ['-c', WATCHDOG_SCRIPT, 'sh', findProgram(command.program), ...command.args];
    child = spawn('sh', args, { cwd: command.directory, env, detached: true });
    await waitUntilReady(child, command);
  }

  async function stopServer() {
    await killServer();
    await rm(command.directory, { recursive: true, force: true });
  }

  try {
    await restartServer();
    await command.setUp?.();
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { kill: killServer, restart: restartServer, stop: stopServer };
}

function isRunning(child: ChildProcess | undefined) {
  return child?.exitCode === null && child.signalCode === null;
}

async function waitUntilReady(child: ChildProcess, { program, readyUrl }: ServerCommand) {
  let recentOutput = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (recentOutput = (recentOutput + text).slice(-2000)));
  }
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(readyUrl))) {
    if (!isRunning(child) || Date.now() > deadline)
      throw new Error(`${program} did not start:\n${recentOutput}`);
    await waitForDuration(POLL_INTERVAL_MS);
  }
}

function isResponding(url: string) {
  return new Promise<boolean>((resolve) => {
    get(url, { agent: false }, (response) => resolve(response.resume().statusCode < 500)).on('error', () =>
      resolve(false),
    );
  });
}
