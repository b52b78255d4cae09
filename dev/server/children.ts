import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const running = new Set<ChildProcess>();
let stopping = false;

async function stopAll(exitCode: number) {
  if (stopping) return;
  stopping = true;
  await Promise.all([...running].map((child) => child.kill() && once(child, 'exit')));
  process.exit(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAll(0));
process.on('exit', () => running.forEach((child) => child.kill()));

/** Runs a Node program for as long as this one runs. When either ends, so does everything else. */
export function runAlongside(
  name: string,
  nodeArguments: string[],
  env: Record<string, string>,
  cwd = '.',
): void {
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  running.add(child);
  child.on('exit', (code) => {
    running.delete(child);
    if (code && !stopping) console.error(`${name} stopped with code ${code}.`);
    void stopAll(code ?? 0);
  });
}
