// Node built-ins only, and no import.meta: jest and Playwright load this file too.
import { execFile, spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

export const ROOT = resolve(__dirname, '../../..');
const START_TRIES = 1200;

export interface BackendOptions {
  /** The default, unless there is a `gtfsSource`. */
  sample?: boolean;
  /** Also serve dist/web, which must be built already. */
  web?: boolean;
  gtfsSource?: string;
  /** A DATA_DIR given here is kept after `stop`. */
  env?: Record<string, string>;
}

export interface Backend {
  url: string;
  dataDir: string;
  /** Runs an admin command and gives what it printed, or rejects with its error. */
  admin(...args: string[]): Promise<string>;
  /** All that the server has printed. */
  output(): string;
  /** Sends a signal and gives the exit code. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
  stop(): Promise<void>;
}

/** Settings that keep a backend on this machine and its limits out of the way. */
export function localSettings(dataDir: string): Record<string, string> {
  const noFeed = join(dataDir, 'no-feed');
  return {
    PORT: '0',
    HOST: '127.0.0.1',
    DATA_DIR: dataDir,
    GTFS_SOURCE: noFeed,
    TRIP_UPDATES_URL: noFeed,
    ALERTS_URL: noFeed,
    BEACON_PILOT: '',
    RATE_LIMIT_PER_MINUTE: '100000000',
    SIGN_IN_LIMIT_PER_MINUTE: '100000000',
  };
}

const isHealthy = (url: string): Promise<boolean> =>
  new Promise((answer) => {
    get(`${url}/health`, { agent: false }, (response) => answer(response.resume().statusCode === 200)).on(
      'error',
      () => answer(false),
    );
  });

/** Starts the real backend in a child process, on a free port and a temporary data folder. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const { gtfsSource, sample = !gtfsSource, web } = options;
  const dataDir = options.env?.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'navigator-'));
  const settings = {
    ...localSettings(dataDir),
    ...(gtfsSource && { GTFS_SOURCE: gtfsSource }),
    ...options.env,
  };
  const run = { cwd: ROOT, env: { ...process.env, ...settings } };
  const flags = [...(sample ? ['--sample'] : []), ...(web ? ['--web'] : [])];
  const child = spawn(process.execPath, ['-r', 'tsx/cjs', 'server/main.ts', ...flags], run);

  let output = '';
  let exited = false;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exitCode = new Promise<number | null>((answer) => child.on('close', answer)).finally(
    () => (exited = true),
  );
  const kill = (signal: NodeJS.Signals) => (child.kill(signal), exitCode);
  const stop = async () => {
    await kill('SIGTERM');
    if (!options.env?.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
  };
  const admin = async (...args: string[]) =>
    (await promisify(execFile)(process.execPath, ['-r', 'tsx/cjs', 'server/admin.ts', ...args], run)).stdout;

  for (let tries = 0; tries < START_TRIES && !exited; tries++) {
    const url = / at (http:\/\/127\.0\.0\.1:\d+)\n/.exec(output.replace(/^\{.*\n/gm, ''))?.[1];
    if (url && (await isHealthy(url))) return { url, dataDir, admin, output: () => output, kill, stop };
    if (output.includes('The import failed')) break;
    await sleep(100);
  }
  await stop();
  throw new Error(`The backend did not start:\n${output}`);
}
