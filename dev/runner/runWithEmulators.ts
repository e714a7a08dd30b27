// Starts empty emulators, runs the command in the arguments and exits with its exit code.
// Without a command, the emulators run until Ctrl-C.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from './emulators';
import { addCleanupTask, exitProgram, runProgram, stopProcess } from './lifecycle';

runProgram(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  await startEmulators();
  if (!command) {
    console.log('The emulators are ready. Run tests with "npx jest <path>"; stop with Ctrl-C.');
    return;
  }
  const child = spawn(command, commandArguments, { stdio: 'inherit' });
  addCleanupTask(() => stopProcess(child));
  const [exitCode] = await once(child, 'exit');
  await exitProgram(exitCode ?? 1);
});
