import { spawn, spawnSync, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { ROOT_DIRECTORY, SetupError } from './project';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

type CommandOptions = Pick<SpawnOptions, 'cwd' | 'stdio'> & { env?: Record<string, string> };

const services = new Set<ChildProcess>();
let isStopping = false;

function getSpawnOptions(options: CommandOptions): SpawnOptions {
  return {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  };
}

/** Runs a command to its end, and throws if it fails. */
export function runCommand(file: string, args: string[], options: CommandOptions = {}): void {
  const { status, error } = spawnSync(file, args, getSpawnOptions(options));
  if (error) throw error;
  if (status !== 0) throw new SetupError(`Failed: ${path.basename(file)} ${args.join(' ')}`);
}

function terminateServices(): void {
  for (const service of services) service.kill();
}

async function stopServices(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  terminateServices();
  await Promise.all([...services].map((service) => once(service, 'exit')));
  process.exit(exitCode);
}

/** Starts a long-running command. When it or this script ends, so does every other service. */
export function startService(file: string, args: string[], options: CommandOptions = {}): void {
  if (services.size === 0) {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => void stopServices(0));
    }
    process.on('exit', terminateServices);
  }
  const service = spawn(file, args, getSpawnOptions(options));
  services.add(service);
  service.on('exit', (exitCode) => {
    services.delete(service);
    void stopServices(exitCode ?? 1);
  });
}

export async function assertPortIsFree(port: number, host: string, purpose: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    throw new SetupError(
      `Port ${port}, for ${purpose}, is in use. Stop the process that holds it.`,
    );
  }
  await once(server.close(), 'close');
}

export async function waitUntilAvailable(url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new SetupError(`${url} did not answer within ${START_TIMEOUT_MS / 1000} s`);
}
