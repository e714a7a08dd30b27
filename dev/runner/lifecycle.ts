import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const cleanupTasks: (() => unknown)[] = [];
let isExiting = false;

/** Registers a task for exitProgram, which runs the tasks in reverse order. */
export function addCleanupTask(task: () => unknown): void {
  cleanupTasks.unshift(task);
}

export async function exitProgram(exitCode: number, message?: string): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  if (message) console.error(message);
  for (const task of cleanupTasks) await task();
  process.exit(exitCode);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill('SIGINT');
  await once(child, 'exit');
}

/** Runs `main`, and cleans up on Ctrl-C or on an error, which it prints as one line. */
export function runProgram(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitProgram(130));
  }
  main().catch((error: Error) => exitProgram(1, error.message));
}
