import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import path from 'node:path';
import { getBasePort } from '../emulatorSettings';

/** Runs the Expo CLI on the dev entry, without a network. */
export function spawnExpo(expoArguments: string[], stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(__dirname, '..'),
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_BASE_PORT: String(getBasePort()),
    },
  });
}
