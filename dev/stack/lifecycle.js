import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const KILL_TIMEOUT_MS = 30_000;
const KEPT_LINE_COUNT = 30;

const cleanups = [];
let isShuttingDown = false;

/** Registers `cleanup` to run at shutdown, in reverse order of registration. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function shutDown(exitCode) {
  if (isShuttingDown) return;
  isShuttingDown = true;
  while (cleanups.length > 0) await cleanups.pop()();
  process.exit(exitCode);
}

/** Runs `main`, and stops everything that it started on Ctrl-C or when it throws. */
export function runWithCleanup(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(130));
  main().catch((error) => {
    if (!isShuttingDown) console.error(error.message);
    return shutDown(1);
  });
}

/**
 * Starts a long-running process and resolves when a line of its output matches `readyPattern`. It gets its
 * own process group, so Ctrl-C reaches it once: a second SIGINT makes the Firebase CLI skip its export.
 */
export function startProcess({ command, args, cwd, readyPattern, onLine }) {
  const child = spawn(command, args, { cwd, detached: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');
  const recentLines = [];

  addCleanup(async () => {
    child.kill('SIGINT');
    const timeoutId = setTimeout(() => process.kill(-child.pid, 'SIGKILL'), KILL_TIMEOUT_MS);
    await exited;
    clearTimeout(timeoutId);
  });

  exited.then(([exitCode]) => {
    if (isShuttingDown) return;
    console.error(`${recentLines.join('\n')}\n${command} stopped with exit code ${exitCode}.`);
    shutDown(1);
  });

  return new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (recentLines.push(line) > KEPT_LINE_COUNT) recentLines.shift();
        onLine(line);
        if (readyPattern.test(line)) resolve();
      });
    }
  });
}

/** Runs a command to its end with this process's standard streams, and returns its exit code. */
export async function runCommand(command, args, options) {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  addCleanup(() => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
